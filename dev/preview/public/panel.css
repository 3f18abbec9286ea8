:root {
  color-scheme: light dark;
  --page: light-dark(#e8eef2, #101519);
  --card: light-dark(#fff, #1c242b);
  --text: light-dark(#14202b, #f5f8fa);
  --muted: light-dark(#4f5b66, #b4bec7);
  --border: light-dark(#d9e2e8, #3a4147);
  --accent: light-dark(#0066bf, #6cc0ff);
  --tint: light-dark(#dff2ff, #26394a);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 Rubik-Regular,
    BIZUDPGothic-Regular,
    system-ui;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
  padding: 16px 24px;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 54px;
  background: #0d1114;
  box-shadow:
    0 0 0 2px #59636c,
    0 24px 60px #0b2a4247;
}
.phone iframe {
  display: block;
  width: var(--screen-width);
  height: min(var(--screen-height), max(568px, 100dvh - 54px));
  border: 0;
  border-radius: 43px;
  background: var(--card);
}
.camera {
  position: absolute;
  top: 21px;
  left: calc(50% - 52px);
  width: 104px;
  border-radius: 15px;
  background: #0d1114;
  color: transparent;
  line-height: 29px;
  text-align: center;
  text-decoration: none;
}

aside {
  flex: 1 1 300px;
  max-width: 680px;
}
aside header {
  margin: 8px 4px 16px;
}
h1 {
  font: 24px Rubik-Medium;
}
h2 {
  font: 16px Rubik-Medium;
}
.cards {
  columns: 300px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.muted {
  color: var(--muted);
}
.code {
  color: var(--accent);
  font: 36px Rubik-Medium;
  letter-spacing: 4px;
}
summary {
  color: var(--muted);
  cursor: pointer;
}
details p {
  padding: 8px 0;
  white-space: pre-wrap;
}
button,
select,
input[type='number'] {
  flex: none;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  border-color: transparent;
  background: var(--tint);
  color: var(--accent);
  font-family: Rubik-Medium;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
input[type='number'] {
  width: 96px;
}
input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

@media (min-width: 840px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

/* In a phone-sized window the app fills the window, and the camera links to the panel below it. */
@media (max-width: 500px) {
  html {
    scrollbar-width: none;
  }
  main {
    padding: 0;
  }
  .phone {
    padding: 0;
    box-shadow: none;
  }
  .phone iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
  .camera {
    top: 10px;
    color: #fff;
  }
  aside {
    padding: 0 12px;
  }
}
