import { html, type Html } from './html.ts';

// The paths are from Lucide (https://lucide.dev, ISC License), the icon set of the app.

function renderIcon(className: string, paths: string[]): Html {
  return html`<svg
    class="${className}"
    aria-hidden="true"
    width="28"
    height="28"
    viewBox="0 0 24 24"
    fill="none"
    stroke="currentColor"
    stroke-width="2"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${paths.map((path) => html`<path d="${path}" />`)}
  </svg>`;
}

export const LOGO_ICON = renderIcon('', [
  'M4 16v-2.38C4 11.5 2.97 10.5 3 8c.03-2.72 1.49-6 4.5-6C9.37 2 10 3.8 10 5.5c0 3.11-2 5.66-2 8.68V16a2 2 0 1 1-4 0',
  'M20 20v-2.38c0-2.12 1.03-3.12 1-5.62-.03-2.72-1.49-6-4.5-6C14.63 6 14 7.8 14 9.5c0 3.11 2 5.66 2 8.68V20a2 2 0 1 0 4 0',
  'M16 17h4',
  'M4 13h4',
]);
export const SUCCESS_ICON = renderIcon('success', ['M20 6 9 17l-5-5']);
export const NOT_FOUND_ICON = renderIcon('', [
  'm21 21-4.34-4.34',
  'M3 11a8 8 0 1 0 16 0a8 8 0 1 0-16 0',
]);
