/* The family names are those that the phones resolve. */
@font-face {
  font-family: 'NotoSans-Regular';
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: 'NotoSans-Bold';
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Regular';
  src: url('../../assets/fonts/Vazirmatn-Regular.ttf');
}
@font-face {
  font-family: 'Vazirmatn-Bold';
  src: url('../../assets/fonts/Vazirmatn-Bold.ttf');
}
@font-face {
  font-family: 'NotoSansEthiopic-Regular';
  src: url('../../assets/fonts/NotoSansEthiopic-Regular.ttf');
}
@font-face {
  font-family: 'NotoSansEthiopic-Bold';
  src: url('../../assets/fonts/NotoSansEthiopic-Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#d9deda, #060c0c);
}
#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
}

/* The stand-in for the system share sheet. */
dialog[open] {
  display: grid;
  gap: 12px;
  width: min(340px, 80vw);
  border: 0;
  border-radius: 16px;
}
dialog > * {
  padding: 12px;
  border: 1px solid #7a8a8b;
  border-radius: 12px;
  font:
    16px 'NotoSans-Regular',
    'Vazirmatn-Regular',
    'NotoSansEthiopic-Regular';
}
dialog textarea {
  resize: none;
  unicode-bidi: plaintext;
}
dialog button {
  color: #fff;
  background: #0b5351;
}
