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

// Each of these declares CSS variables on every element of the preview, whether it is used or not.
const unusedPlugins = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(unusedPlugins.map((name) => [name, false])),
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
