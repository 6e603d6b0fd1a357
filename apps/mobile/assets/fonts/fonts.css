@font-face {
  font-family: 'SpaceGrotesk-Medium';
  src: url('./SpaceGrotesk-Medium.ttf') format('truetype');
  font-display: block;
}

@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('./SpaceGrotesk-SemiBold.ttf') format('truetype');
  font-display: block;
}

@font-face {
  font-family: 'Geist-Regular';
  src: url('./Geist-Regular.ttf') format('truetype');
  font-display: block;
}

@font-face {
  font-family: 'Geist-Medium';
  src: url('./Geist-Medium.ttf') format('truetype');
  font-display: block;
}

@font-face {
  font-family: 'Geist-SemiBold';
  src: url('./Geist-SemiBold.ttf') format('truetype');
  font-display: block;
}

@font-face {
  font-family: 'GeistMono-Medium';
  src: url('./GeistMono-Medium.ttf') format('truetype');
  font-display: block;
}
