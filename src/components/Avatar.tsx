import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { Text } from './Text';

const AVATAR_COLORS = ['accent', 'secondary', 'success', 'warning', 'muted'] as const;

interface AvatarProps {
  name: string;
  /** The profile's position in the list of profiles. */
  colorIndex: number;
  size?: number;
}

export function Avatar({ name, colorIndex, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = colors[AVATAR_COLORS[colorIndex % AVATAR_COLORS.length] ?? 'accent'];
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text variant={size > 56 ? 'value' : 'heading'} color="onAccent" maxScale={1}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
