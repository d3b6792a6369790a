@font-face {
  font-family: 'Barlow-Regular';
  src: url('fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Medium';
  src: url('fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'Ionicons';
  src: url('fonts/Ionicons.ttf');
}
