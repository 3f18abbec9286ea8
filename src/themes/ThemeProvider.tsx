import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions, View } from 'react-native';

import { usePreferences } from '../hooks/usePreferences';
import { getPalette, type Palette } from './palettes';
import { MAX_TEXT_SCALE } from './typography';

/** Below this width in points per unit of text scale, side-by-side content no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 290;

interface Theme extends Palette {
  isDark: boolean;
  /** The system's text scale times the app's own setting. */
  textScale: number;
  /** True when text is large for the screen: rows become columns. */
  isStacked: boolean;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeProvider');
  return theme;
}

/** Defines the color variables of class names. A `Modal` needs its own, as it has its own root. */
export function ThemeVariables({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);
    return vars(Object.fromEntries(entries));
  }, [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { accent, colorScheme, textScale: appTextScale } = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const { fontScale, width } = useWindowDimensions();
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const textScale = Math.min(Math.max(fontScale, 1) * appTextScale, MAX_TEXT_SCALE);
  const isStacked = width / textScale < MIN_ROW_LAYOUT_WIDTH;
  const theme = useMemo(
    () => ({ ...getPalette(accent, isDark ? 'dark' : 'light'), isDark, textScale, isStacked }),
    [accent, isDark, textScale, isStacked],
  );
  return (
    <ThemeContext.Provider value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeVariables>{children}</ThemeVariables>
    </ThemeContext.Provider>
  );
}
