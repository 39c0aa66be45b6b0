/* One face per file, named as the file, as on Android. */
@font-face {
  font-family: 'Figtree-Regular';
  src: url('../android/app/src/main/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-Medium';
  src: url('../android/app/src/main/assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../android/app/src/main/assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'Figtree-Bold';
  src: url('../android/app/src/main/assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: 'Lucide';
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}
