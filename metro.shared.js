const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

/** Returns the Metro configuration common to the release and the development project roots. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.resolver.sourceExts.push('sql')
  // Babel's module transform gives less bytecode than Expo's default, which adds a getter function
  // for every export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  })
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // The native default of 14 would make every rem-based size differ from the browser preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
}

module.exports = { createMetroConfig }
