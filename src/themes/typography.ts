export const MAX_TEXT_SCALE = 2;

export type FontWeight = 'regular' | 'medium' | 'bold';

interface TextVariantMetrics {
  fontSize: number;
  lineHeightRatio: number;
  weight: FontWeight;
  /** Large text grows less, as in the system's own text styles. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  tabLabel: { fontSize: 14, lineHeightRatio: 1.25, weight: 'regular', maxScale: 1.05 },
  caption: { fontSize: 14, lineHeightRatio: 1.45, weight: 'regular', maxScale: 2 },
  body: { fontSize: 17, lineHeightRatio: 1.45, weight: 'regular', maxScale: 2 },
  heading: { fontSize: 19, lineHeightRatio: 1.35, weight: 'medium', maxScale: 1.85 },
  title: { fontSize: 24, lineHeightRatio: 1.3, weight: 'medium', maxScale: 1.5 },
  question: { fontSize: 27, lineHeightRatio: 1.45, weight: 'medium', maxScale: 1.4 },
  value: { fontSize: 28, lineHeightRatio: 1.2, weight: 'bold', maxScale: 1.5 },
  valueLarge: { fontSize: 38, lineHeightRatio: 1.2, weight: 'bold', maxScale: 1.25 },
  display: { fontSize: 48, lineHeightRatio: 1.2, weight: 'bold', maxScale: 1.15 },
} satisfies Record<string, TextVariantMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const LATIN_FONTS = { regular: 'Rubik-Regular', medium: 'Rubik-Medium', bold: 'Rubik-Bold' };
const JAPANESE_FONTS = {
  regular: 'BIZUDPGothic-Regular',
  medium: 'BIZUDPGothic-Bold',
  bold: 'BIZUDPGothic-Bold',
};

// CJK symbols, kana, ideographs and full-width forms, plus the math and unit signs that Rubik lacks.
const JAPANESE_PATTERN = /[\u2100-\u22ff\u3000-\u9fff\uf900-\ufaff\uff00-\uffef]/;

/** The font follows the text and not the language, as names and clinic data are in either script. */
export function getFontFamily(text: string, weight: FontWeight): string {
  return (JAPANESE_PATTERN.test(text) ? JAPANESE_FONTS : LATIN_FONTS)[weight];
}

export function getTextMetrics(
  variant: TextVariant,
  textScale: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeightRatio, maxScale } = TEXT_VARIANTS[variant];
  const scaledSize = Math.round(fontSize * Math.min(textScale, maxScale));
  return { fontSize: scaledSize, lineHeight: Math.round(scaledSize * lineHeightRatio) };
}
