@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  font-synthesis: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The transform makes the body the containing block of modals, which are position: fixed. */
body {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}
