import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';

import type { PointReason } from '../../../server/src/domain/records';
import type { IconComponent } from '../../components/Icon';
import type { Tone } from '../../themes/tones';
import { VITAL_ICONS } from '../vitals/vitalIcons';

export const REASON_ICONS: Record<PointReason, { icon: IconComponent; tone: Tone }> = {
  steps5000: VITAL_ICONS.steps,
  steps8000: VITAL_ICONS.steps,
  bpMeasured: VITAL_ICONS.bpSys_bpDia,
  medAllTaken: { icon: Pill, tone: 'success' },
  checkDone: { icon: ClipboardCheck, tone: 'accent' },
  mealLogged: { icon: Utensils, tone: 'warning' },
};
