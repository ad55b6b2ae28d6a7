@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #6b7280;
}

body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}

/* Modals span the window, so a bottom sheet needs the width of the frame too. */
[data-testid='AnimatedView'] {
  max-width: 430px;
  align-self: center;
}

#root {
  display: flex;
  height: 100%;
}
