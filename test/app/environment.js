const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's test environment, with the CanvasKit global that Skia's Jest set-up reads. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
  }
};
