import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import type { VitalType } from '../../../server/src/domain/records';
import type { IconComponent } from '../../components/Icon';
import type { Tone } from '../../themes/tones';

export const VITAL_ICONS: Record<VitalType, { icon: IconComponent; tone: Tone }> = {
  bpSys_bpDia: { icon: HeartPulse, tone: 'danger' },
  weight: { icon: Weight, tone: 'accent' },
  bodyTemp: { icon: Thermometer, tone: 'warning' },
  heartRate: { icon: Activity, tone: 'danger' },
  glucose: { icon: Droplet, tone: 'warning' },
  spo2: { icon: Gauge, tone: 'success' },
  respRate: { icon: Wind, tone: 'success' },
  water: { icon: GlassWater, tone: 'accent' },
  steps: { icon: Footprints, tone: 'accent' },
};
