import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { TestFlag } from '../../../server/src/domain/clinical';
import type { IconComponent } from '../../components/Icon';
import type { Tone } from '../../themes/tones';

export const FLAG_STYLES: Record<TestFlag | 'unknown', { tone: Tone; icon?: IconComponent }> = {
  H: { tone: 'danger', icon: ArrowUp },
  L: { tone: 'warning', icon: ArrowDown },
  N: { tone: 'success' },
  unknown: { tone: 'neutral' },
};
