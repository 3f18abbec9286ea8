import Cookie from 'lucide-react-native/icons/cookie';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { MealType } from '../../../server/src/domain/records';
import type { IconComponent } from '../../components/Icon';

export const MEAL_ICONS: Record<MealType, IconComponent> = {
  breakfast: Sunrise,
  lunch: Sun,
  dinner: Moon,
  snack: Cookie,
};
