import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { GradientFill } from './Gradient';
import { Icon } from './Icon';

export function AppLogo({ size }: { size: number }): ReactElement {
  const { progressGradient } = useTheme();
  return (
    <View
      className="items-center justify-center self-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <GradientFill colors={progressGradient} end={{ x: 1.1, y: 1.1 }} />
      <Icon icon={Footprints} color="onGradientMark" size={size * 0.58} />
    </View>
  );
}
