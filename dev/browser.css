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

/* The transform confines modals, which have a fixed position, to the phone-width frame. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  transform: translate(0);
}

#root {
  display: flex;
  height: 100%;
}
