import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type Heart from 'lucide-react-native/icons/heart';

import type { ColorToken } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';

/** Any icon of `lucide-react-native/icons/*`. */
export type IconComponent = typeof Heart;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the text or the label beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
