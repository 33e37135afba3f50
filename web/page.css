@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
}

/* A wide window shows the app as a phone's column. The transform keeps sheets
   and dialogs, which are fixed, inside it. */
body {
  max-width: 520px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  box-shadow: 0 0 0 1px color-mix(in srgb, CanvasText 12%, Canvas);
  word-break: keep-all;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* As on a phone, a long name breaks rather than push its neighbours out. */
body [dir] {
  overflow-wrap: anywhere;
}

/* As on a phone, text in a row shrinks only when its style says so. */
:where(body [dir]) {
  flex-shrink: 0;
  max-width: 100%;
}

/* The frame around a field shows its focus. */
input,
textarea {
  outline: none;
}
