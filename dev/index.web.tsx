import '@expo/metro-runtime'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { LAUNCH_OPTION_NAMES, type LaunchOptions } from './launch-options'

/** Removes the options from the URL, so that the router and a reload do not see them. */
function extractLaunchOptions(): LaunchOptions {
  const url = new URL(window.location.href)
  const entries = LAUNCH_OPTION_NAMES.map((name) => [name, url.searchParams.get(name) ?? undefined])
  for (const name of LAUNCH_OPTION_NAMES) url.searchParams.delete(name)
  window.history.replaceState(null, '', url)
  return Object.fromEntries(entries)
}

const launchOptions = extractLaunchOptions()

// Skia reads the CanvasKit global at import time, so the app is required only after it loads.
LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') }).then(() =>
  require('./start-browser-preview').startBrowserPreview(launchOptions),
)
