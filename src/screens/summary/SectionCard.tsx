import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconHeading } from '../../components/IconHeading';
import { Text } from '../../components/Text';
import type { SummarySection } from '../../lib/summary/types';
import type { Tone } from '../../themes/tones';
import { VITAL_ICONS } from '../vitals/vitalIcons';
import { FigureGrid } from './FigureGrid';
import { SectionChart } from './SectionChart';
import { TableRow } from './TableRow';

const SECTION_ICONS: Record<SummarySection['kind'], { icon: IconComponent; tone: Tone }> = {
  medications: { icon: Pill, tone: 'success' },
  asNeeded: { icon: Tablets, tone: 'success' },
  medicationChanges: { icon: ArrowRightLeft, tone: 'success' },
  bloodPressure: VITAL_ICONS.bpSys_bpDia,
  weight: VITAL_ICONS.weight,
  checks: { icon: ClipboardCheck, tone: 'accent' },
  tests: { icon: FlaskConical, tone: 'accent' },
  prescriptions: { icon: Hospital, tone: 'accent' },
  careWishes: { icon: HandHeart, tone: 'accent' },
};

export function SectionCard({ section }: { section: SummarySection }): ReactElement {
  const { kind, title, figures, chart, table, notes } = section;
  return (
    <Card className="gap-3">
      <IconHeading {...SECTION_ICONS[kind]} title={title} />
      {figures.length > 0 && <FigureGrid figures={figures} />}
      {chart && <SectionChart chart={chart} />}
      {table?.rows.map((row, index) => (
        <TableRow key={index} columns={table.columns} row={row} />
      ))}
      {notes.map((note) => (
        <Text key={note} variant="caption" color="muted">
          {note}
        </Text>
      ))}
    </Card>
  );
}
