import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { TONES, type Tone } from '../themes/tones';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-1 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text variant="caption" weight="medium" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
