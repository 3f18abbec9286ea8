import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { TONES, type Tone } from '../themes/tones';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  /** A large circle that heads an empty state or a dialog. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shape = isLarge ? 'size-16 rounded-full' : 'size-11 rounded-[14px]';
  return (
    <View
      className={`items-center justify-center ${shape}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon icon={icon} color={foreground} size={isLarge ? 30 : 24} />
    </View>
  );
}
