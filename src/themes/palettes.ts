export const ACCENTS = ['blue', 'purple', 'green', 'red'] as const;

export type Accent = (typeof ACCENTS)[number];
type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    background: '#ECF1F3',
    surface: '#FFFFFF',
    border: '#D9E2E8',
    inputBorder: '#7C8893',
    text: '#14202B',
    muted: '#4F5B66',
    scrim: '#0B162099',
    onAccent: '#FFFFFF',
    onGradientMark: '#FFFFFF',
    success: '#0B7038',
    successTint: '#DDF7E7',
    warning: '#8A4B00',
    warningTint: '#FFECD1',
    warningFill: '#D98A0B',
    danger: '#B91C2C',
    dangerTint: '#FFE5E7',
  },
  dark: {
    background: '#171717',
    surface: '#252525',
    border: '#3A4147',
    inputBorder: '#7C8893',
    text: '#F5F8FA',
    muted: '#B4BEC7',
    scrim: '#000000B3',
    onAccent: '#0B1620',
    onGradientMark: '#FFFFFF',
    success: '#6BE09A',
    successTint: '#1F3A2A',
    warning: '#FFC266',
    warningTint: '#43351F',
    warningFill: '#E8A33D',
    danger: '#FF9A9F',
    dangerTint: '#46262A',
  },
};

interface AccentColors {
  accent: string;
  accentTint: string;
  /** The second series of a chart, and the second avatar. */
  secondary: string;
}

interface AccentTheme extends AccentColors {
  screenGradient: readonly string[];
}

const ACCENT_THEMES: Record<Accent, Record<ColorScheme, AccentTheme>> = {
  blue: {
    light: {
      accent: '#0066BF',
      accentTint: '#DFF2FF',
      secondary: '#9B3D8F',
      screenGradient: ['#ABEBEB', '#78D0FF', '#C8FAF2', '#C2EBF2'],
    },
    dark: {
      accent: '#6CC0FF',
      accentTint: '#26394A',
      secondary: '#EBA6E0',
      screenGradient: ['#146B70', '#0F5A85', '#101418', '#0F1717'],
    },
  },
  purple: {
    light: {
      accent: '#6B2FC9',
      accentTint: '#F0E6FF',
      secondary: '#00707A',
      screenGradient: ['#EBD8EE', '#CDAEF4', '#F9E4F5', '#E2D6F0'],
    },
    dark: {
      accent: '#CBAAFF',
      accentTint: '#39304D',
      secondary: '#6FD8E0',
      screenGradient: ['#6E3A68', '#4C2F7A', '#151219', '#18131B'],
    },
  },
  green: {
    light: {
      accent: '#1D6E23',
      accentTint: '#E4F6DA',
      secondary: '#9B3D8F',
      screenGradient: ['#E3F6C2', '#92E8AE', '#EEFAD6', '#D2EEDD'],
    },
    dark: {
      accent: '#94DF7E',
      accentTint: '#293B24',
      secondary: '#EBA6E0',
      screenGradient: ['#48601F', '#1B6134', '#111613', '#101A14'],
    },
  },
  red: {
    light: {
      accent: '#B5214F',
      accentTint: '#FFE8EE',
      secondary: '#0066BF',
      screenGradient: ['#F8E3CB', '#F8AEB2', '#FDEBD6', '#F2D8DB'],
    },
    dark: {
      accent: '#FFA3BC',
      accentTint: '#472A33',
      secondary: '#6CC0FF',
      screenGradient: ['#7F4322', '#812630', '#191212', '#1B1213'],
    },
  },
};

/** For rings, bars and the logo. Never behind text. */
const PROGRESS_GRADIENTS: Record<Accent, readonly string[]> = {
  blue: ['#0091FF', '#40E0D0'],
  purple: ['#7F3DFF', '#E454B4'],
  green: ['#12B548', '#A6E22E'],
  red: ['#EE2A55', '#F8892E'],
};

export type Colors = (typeof BASE_COLORS)['light'] & AccentColors;
export type ColorToken = keyof Colors;

export interface Palette {
  colors: Colors;
  /** Only the `text` color has enough contrast on it. */
  screenGradient: readonly string[];
  progressGradient: readonly string[];
}

export function getPalette(accent: Accent, colorScheme: ColorScheme): Palette {
  const { screenGradient, ...accentColors } = ACCENT_THEMES[accent][colorScheme];
  return {
    colors: { ...BASE_COLORS[colorScheme], ...accentColors },
    screenGradient,
    progressGradient: PROGRESS_GRADIENTS[accent],
  };
}
