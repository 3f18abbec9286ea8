import Apple from 'lucide-react-native/icons/apple';
import Brain from 'lucide-react-native/icons/brain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MoveRight from 'lucide-react-native/icons/move-right';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Smile from 'lucide-react-native/icons/smile';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';

import type { CheckBand, CheckKind } from '../../../server/src/domain/records';
import type { IconComponent } from '../../components/Icon';
import type { AdviceTopic } from '../../lib/checks/assessment';
import type { Trend } from '../../lib/checks/history';
import type { Tone } from '../../themes/tones';

export const KIND_ICONS: Record<CheckKind, IconComponent> = {
  frailty: Sprout,
  basicChecklist: ClipboardList,
  lateElderly: Stethoscope,
};

export const TOPIC_ICONS: Record<AdviceTopic, IconComponent> = {
  overall: ClipboardList,
  dailyLife: House,
  mobility: PersonStanding,
  nutrition: Apple,
  oral: Smile,
  goingOut: DoorOpen,
  memory: Brain,
  mood: Heart,
  health: Stethoscope,
  social: Users,
};

export const BAND_TONES: Record<CheckBand, Tone> = {
  robust: 'success',
  prefrail: 'warning',
  frail: 'danger',
};

export const TREND_ICONS: Record<Trend, { icon: IconComponent; tone: Tone }> = {
  rising: { icon: TrendingUp, tone: 'warning' },
  steady: { icon: MoveRight, tone: 'accent' },
  falling: { icon: TrendingDown, tone: 'success' },
};
