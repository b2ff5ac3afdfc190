import { existsSync } from 'node:fs'
import path from 'node:path'
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: VIEWPORTS.phone,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync)
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(', ')}: set CHROMIUM_PATH`)
  }
  return executablePath
}

export function getBrowserLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Skia needs WebGL, which a machine with no GPU provides through SwiftShader.
    args: ['--enable-unsafe-swiftshader'],
  }
}
