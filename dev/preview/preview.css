@font-face {
  font-family: Barlow-Regular;
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: Barlow-Medium;
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: Barlow-Bold;
  src: url('../../assets/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

input,
textarea {
  outline: none;
}
