const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit')
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment')

/** The React Native environment in UTC, with the CanvasKit global that Skia's jest set-up uses. */
module.exports = class SkiaEnvironment extends NativeEnvironment {
  async setup() {
    process.env.TZ = 'UTC'
    await super.setup()
    this.global.CanvasKit = await initializeCanvasKit()
  }
}
