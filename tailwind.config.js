// ThemeProvider sets one CSS variable per color token of src/themes/palettes.ts.
const colorTokens = [
  'background',
  'surface',
  'border',
  'inputBorder',
  'muted',
  'scrim',
  'accent',
  'accentTint',
  'secondary',
  'success',
  'successTint',
  'warning',
  'warningTint',
  'warningFill',
  'danger',
  'dangerTint',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--${token})`])),
    },
    extend: {
      borderRadius: { card: '20px', control: '16px' },
      spacing: { screen: '14px', gap: '10px', touch: '48px' },
    },
  },
};
