@font-face {
  font-family: Rubik-Regular;
  src: url(/assets/src/assets/fonts/Rubik-Regular.ttf);
}
@font-face {
  font-family: Rubik-Medium;
  src: url(/assets/src/assets/fonts/Rubik-Medium.ttf);
}
@font-face {
  font-family: Rubik-Bold;
  src: url(/assets/src/assets/fonts/Rubik-Bold.ttf);
}
@font-face {
  font-family: BIZUDPGothic-Regular;
  src: url(/assets/src/assets/fonts/BIZUDPGothic-Regular.ttf);
}
@font-face {
  font-family: BIZUDPGothic-Bold;
  src: url(/assets/src/assets/fonts/BIZUDPGothic-Bold.ttf);
}
