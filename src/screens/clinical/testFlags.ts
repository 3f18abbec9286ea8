import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { TestFlag } from '../../../server/src/domain/clinical';
import type { IconComponent } from '../../components/Icon';
import type { ColorToken } from '../../themes/palettes';
import type { Tone } from '../../themes/tones';

interface FlagStyle {
  tone: Tone;
  icon?: IconComponent;
  markerColor: ColorToken;
}

// Low is not the accent color, which the user can set to green or red.
export const FLAG_STYLES: Record<TestFlag | 'unknown', FlagStyle> = {
  H: { tone: 'danger', icon: ArrowUp, markerColor: 'danger' },
  L: { tone: 'warning', icon: ArrowDown, markerColor: 'warningFill' },
  N: { tone: 'success', markerColor: 'success' },
  unknown: { tone: 'neutral', markerColor: 'muted' },
};
