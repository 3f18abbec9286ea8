import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { TONES, type Tone } from '../themes/tones';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  /** Further text or buttons, under the message. */
  children?: ReactNode;
}

export function Banner({ icon, message, tone = 'warning', children }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role="alert"
      className="gap-gap rounded-control px-3.5 py-3"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-row items-center gap-gap">
        <Icon icon={icon} color={foreground} />
        <Text variant="caption" weight="medium" color={foreground} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
