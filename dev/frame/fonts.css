@font-face {
  font-family: Inter-ExtraLight;
  src: url('/fonts/Inter-ExtraLight.ttf');
}
@font-face {
  font-family: Inter-Light;
  src: url('/fonts/Inter-Light.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
