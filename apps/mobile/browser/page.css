@import '../assets/fonts/fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

/* As on a phone: in a row, text and icons shrink only if told to, and then even within a long word. */
:where([dir='auto'], svg) {
  flex-shrink: 0;
  min-width: 0;
}
