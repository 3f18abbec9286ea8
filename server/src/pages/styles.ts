import type { Html } from './html.ts';

/** The app's light and dark palettes. Sizes are in rem, so the browser's text size applies. */
export const STYLE_ELEMENT: Html = {
  markup: `<style>
:root {
  color-scheme: light dark;
  --background: #ecf1f3; --surface: #fff; --input-border: #7c8893;
  --text: #14202b; --muted: #4f5b66;
  --accent: #0066bf; --on-accent: #fff; --accent-tint: #dff2ff;
  --success: #0b7038; --success-tint: #ddf7e7; --danger: #b91c2c; --danger-tint: #ffe5e7;
  --gradient: #abebeb 8%, #78d0ff 24%, #c8faf2 60%, #c2ebf2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #171717; --surface: #252525;
    --text: #f5f8fa; --muted: #b4bec7;
    --accent: #6cc0ff; --on-accent: #0b1620; --accent-tint: #26394a;
    --success: #6be09a; --success-tint: #1f3a2a; --danger: #ff9a9f; --danger-tint: #46262a;
    --gradient: #146b70 8%, #0f5a85 24%, #101418 60%, #0f1717;
  }
}
* { box-sizing: border-box; margin: 0; }
html { min-height: 100%; background: var(--background) linear-gradient(160deg, var(--gradient)); }
body {
  max-width: 42rem; margin: auto; padding: 14px; color: var(--text); overflow-wrap: anywhere;
  font: 1.0625rem/1.7 "BIZ UDPGothic", "Hiragino Sans", "Noto Sans JP", system-ui, sans-serif;
  line-break: strict;
}
body:lang(en) { font-family: Rubik, system-ui, sans-serif; line-height: 1.55; }
h1 { font-size: 1.5rem; line-height: 1.35; }
h2 { font-size: 1.1875rem; line-height: 1.4; }
h1, h2, button { word-break: auto-phrase; }
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 10px; }
header { justify-content: space-between; margin: 6px 0 18px; }
footer { justify-content: center; margin: 18px 0; }
main, form, .card, .field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; }
form { gap: 16px; }
.field { gap: 6px; }
.brand { display: flex; align-items: center; gap: 10px; font-size: 1.375rem; font-weight: 700; }
.logo { display: grid; place-items: center; width: 48px; height: 48px; border-radius: 14px;
  background: linear-gradient(135deg, #0091ff, #40e0d0 110%); color: #fff; }
.pill { display: flex; align-items: center; min-height: 48px; padding: 6px 18px; border-radius: 24px;
  background: var(--surface); font-weight: 700; text-decoration: none; }
.card { padding: 20px 16px; border-radius: 20px; background: var(--surface); }
.muted, dt { color: var(--muted); font-size: 0.9375rem; }
.step { justify-self: start; padding: 2px 12px; border-radius: 1rem; font-size: 0.875rem;
  background: var(--accent-tint); color: var(--accent); font-weight: 700; }
ul { padding-left: 1.3em; }
li::marker { color: var(--accent); }
dl { padding: 14px; border-radius: 16px; background: var(--accent-tint); }
dd, label, .error { font-weight: 700; }
dd + dt { margin-top: 8px; }
input, button { font: inherit; }
.field input { width: 100%; min-height: 56px; padding: 8px 14px; border: 1.5px solid var(--input-border);
  border-radius: 16px; background: var(--surface); color: inherit; font-size: 1.1875rem; }
.field input[aria-invalid="true"] { border: 2px solid var(--danger); }
#code { font-size: 1.75rem; font-weight: 700; letter-spacing: 0.2em; text-align: center; }
.error { color: var(--danger); }
.alert, .confirmation { padding: 14px; border-radius: 16px; background: var(--danger-tint); }
.confirmation { display: flex; gap: 12px; font-weight: 400; cursor: pointer; }
.confirmation input { flex: none; width: 28px; height: 28px; accent-color: var(--danger); }
button { width: 100%; min-height: 56px; padding: 10px 16px; border: 0; border-radius: 16px; line-height: 1.4;
  background: var(--accent); color: var(--on-accent); font-weight: 700; cursor: pointer; }
button.danger { background: var(--danger); }
button.secondary { background: var(--accent-tint); color: var(--accent); }
button:active, .pill:active { opacity: 0.75; }
.link { justify-self: center; padding: 10px; }
.outcome { justify-items: center; padding-block: 36px; text-align: center; }
.outcome svg { width: 72px; height: 72px; padding: 18px; border-radius: 50%;
  background: var(--accent-tint); color: var(--accent); }
.outcome .success { background: var(--success-tint); color: var(--success); }
</style>`,
};
