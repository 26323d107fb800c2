@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea,
[role='dialog'] {
  outline: none;
}
/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

.system-banner {
  position: fixed;
  z-index: 99999;
  inset: 8px 8px auto;
  padding: 14px 16px;
  border-radius: 20px;
  background: #2d333b;
  color: #fff;
  font: 14px/1.4 Roboto;
  white-space: pre-line;
  cursor: pointer;
  pointer-events: auto;
}
.system-banner::first-line {
  font-weight: 700;
}

/* Focusing a field while a sheet slides in would scroll this wrapper and leave the sheet at the top. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}
