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

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
[style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}

/* react-native-web's switch (track, thumb, input), with the size and shape of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    margin-left: 2px !important;
    background-color: white !important;
  }
  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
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
  mask: var(--status-bar-image, linear-gradient(transparent 0 0)) center / contain no-repeat;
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
