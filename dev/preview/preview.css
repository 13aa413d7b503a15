@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: hidden;
  /* As on a phone, only text that is marked selectable can be selected. */
  user-select: none;
}
#tools {
  display: flex;
  align-items: center;
  gap: 16px;
  height: 28px;
  padding: 0 12px;
  background: #1f2937;
}
#tools > * {
  border: 0;
  background: #1f2937;
  color: #fff;
  font: 12px Inter-Medium;
}
#opened {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#tools select {
  min-width: 0;
}
