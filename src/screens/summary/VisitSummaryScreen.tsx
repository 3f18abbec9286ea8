import HandHeart from 'lucide-react-native/icons/hand-heart';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRow';
import { DetailPanel } from '../../components/DetailPanel';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useSummarySource } from '../../hooks/sharing/useVisitSummary';
import { useLanguage } from '../../i18n/LanguageProvider';
import { createSummary } from '../../lib/summary/createSummary';
import type { ScreenProps } from '../../navigation/stack';
import { SectionCard } from './SectionCard';
import { ShareDialog } from './ShareDialog';

const DAY_COUNTS = [30, 90] as const;

export function VisitSummaryScreen({ route }: ScreenProps<'VisitSummary'>): ReactElement {
  const { profile } = route.params;
  const { t, i18n } = useTranslation('summary');
  const language = useLanguage();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const [includesWishes, setIncludesWishes] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const { source, queries } = useSummarySource(profile, { dayCount, includesWishes });
  const summary = useMemo(
    () => source && createSummary(source, i18n, language),
    [source, i18n, language],
  );
  const header = { title: t('title'), profileName: profile.name };

  if (!source || !summary) {
    return (
      <Screen {...header}>
        <QueryFallback queries={queries} />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button isLarge icon={Share} label={t('share.open')} onPress={() => setIsSharing(true)} />
      }
    >
      <DetailPanel title={summary.personName} details={summary.details} />
      <SegmentedControl
        label={t('periodLabel')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('periodDays', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {Boolean(source.clinicalData?.careWishes.length) && (
        <RowCard>
          <SwitchRow
            icon={HandHeart}
            title={t('includeWishes')}
            isOn={includesWishes}
            onChange={setIncludesWishes}
          />
        </RowCard>
      )}
      {summary.sections.map((section) => (
        <SectionCard key={section.kind} section={section} />
      ))}
      <Text variant="caption" color="muted" className="px-1">
        {summary.footnote}
      </Text>
      {isSharing && <ShareDialog source={source} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
