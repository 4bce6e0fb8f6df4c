@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

body {
  background: #05000a;
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bar gutters nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A browser ignores a field's `selectionColor`. */
::selection {
  background: #b366ff66;
}

/* In a browser, React Navigation's theme names the desktop's font. */
[role='tablist'] * {
  font-family: Roboto, sans-serif !important;
}

/* A browser scrolls an `overflow: hidden` sheet container to its focused field. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* The system bars fill the safe-area insets, so they are hidden when the insets are zero. */
.status-bar,
.home-indicator {
  position: fixed;
  inset-inline: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: white;
  pointer-events: none;
}

.status-bar {
  top: 0;
  height: env(safe-area-inset-top);
  justify-content: space-between;
  padding-inline: calc(env(safe-area-inset-top) * 0.65);
  font-size: 14px;
  font-weight: 600;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  bottom: 0;
  height: calc(env(safe-area-inset-bottom) * 0.65);
  justify-content: center;
}

.home-indicator::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
