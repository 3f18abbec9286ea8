import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';
import {
  getFontFamily,
  getTextMetrics,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../themes/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
  /** A lower limit of the text scale, for text inside a shape of fixed size. */
  maxScale?: number;
  ref?: Ref<NativeText>;
}

function joinStrings(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  maxScale = Infinity,
  'aria-live': liveRegion,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors, textScale } = useTheme();
  const textStyle = {
    ...getTextMetrics(variant, Math.min(textScale, maxScale)),
    fontFamily: getFontFamily(joinStrings(children), weight),
    color: colors[color],
  };
  return (
    // textScale already includes the system's setting.
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="standard"
      // On a phone, only View and Pressable read aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[textStyle, style]}
      {...props}
    >
      {children}
    </NativeText>
  );
}
