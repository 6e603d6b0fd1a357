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
