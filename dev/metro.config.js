const path = require('node:path')
const { createMetroConfig } = require('../metro.shared')

// Expo CLI calls this on every rebuild, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  )
  return resolvers
}

/** expo-sqlite's web worker needs SharedArrayBuffer, which needs cross-origin isolation. */
function setIsolationHeaders(_request, response, next) {
  response.setHeader('Cross-Origin-Embedder-Policy', 'credentialless')
  response.setHeader('Cross-Origin-Opener-Policy', 'same-origin')
  next()
}

const config = createMetroConfig(__dirname)
config.watchFolders = [path.resolve(__dirname, '..')]
config.resolver.assetExts.push('wasm')
// `enhanceMiddleware` does not run for the HTML document.
config.server.unstable_priorityMiddleware = [setIsolationHeaders]

module.exports = config
