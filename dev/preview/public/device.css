/* Makes the app's page behave like a phone's screen. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}
#root {
  position: relative;
  display: flex;
  /* Unlike `hidden`, this cannot be scrolled to reveal a parked toast or sheet. */
  overflow: clip;
}
* {
  scrollbar-width: none;
}
/* A phone draws no focus ring of its own around a text field or a dialog's text. */
[role='dialog'] div[tabindex]:not([role]),
input:not(.browser-picker),
textarea {
  outline: none;
}

/* A phone keeps the layout of a covered screen, which the web stack's `display: none` discards. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone does not draw the hidden tabs, which the web navigator paints behind the focused one. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

/*
 * Draws a phone's switch over react-native-web's. Do not select its parent with `:has()`, which
 * makes Chromium restyle the whole document after each change of any element.
 */
input[role='switch'] {
  inset: -5.5px 0 auto auto;
  width: 51px;
  height: 31px;
  border-radius: 16px;
  background: radial-gradient(circle, white 13px, transparent 14px) left / 31px no-repeat
    var(--inputBorder);

  &:checked {
    background-position: right;
    background-color: var(--accent);
  }
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  /* Black over a light screen and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.status-bar {
  inset: 0 0 auto;
  height: 47px;
  mask: linear-gradient(transparent 0 0) center / contain no-repeat;
}
.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}

.browser-picker {
  align-self: center;
  margin: 16px 0;
  padding: 12px 16px;
  border: 1px solid #7c8893;
  border-radius: 16px;
  background: transparent;
  color: fieldtext;
  font: 26px Rubik-Medium;
}

.notice {
  margin: auto;
  padding: 32px;
  font: 16px/1.5 system-ui;
  white-space: pre-wrap;
  user-select: text;
  overflow-wrap: anywhere;
}
