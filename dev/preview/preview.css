@font-face {
  font-family: 'DMSerifDisplay-Italic';
  src: url('../../src/assets/bundled/fonts/DMSerifDisplay-Italic.ttf');
}

@font-face {
  font-family: 'DMSerifDisplay-Regular';
  src: url('../../src/assets/bundled/fonts/DMSerifDisplay-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-Italic';
  src: url('../../src/assets/bundled/fonts/Poppins-Italic.ttf');
}

@font-face {
  font-family: 'Poppins-Medium';
  src: url('../../src/assets/bundled/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-Regular';
  src: url('../../src/assets/bundled/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('../../src/assets/bundled/fonts/Poppins-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: clip;
}

body,
#root {
  display: flex;
  flex: 1;
  min-width: 0;
}

body:has(iframe) {
  background: #8c8c8c;
}

iframe {
  width: 390px;
  height: min(844px, 100%);
  margin: auto;
  border-radius: 32px;
}

/* Phones draw neither scroll bars that take up space nor a focus ring on text fields. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

::selection {
  background: rgb(140 140 140 / 40%);
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}
