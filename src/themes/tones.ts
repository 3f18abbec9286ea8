import type { ColorToken } from './palettes';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

/** The foreground and the tinted background of badges, banners and icon tiles. */
export const TONES: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'muted', background: 'background' },
};
