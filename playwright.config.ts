import { defineConfig } from '@playwright/test'
import { getBrowserLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/e2e/browser'

const PORT = 8090
/** The address of a running `npm run dev`. When unset, Playwright starts a server on `PORT`. */
const externalUrl = process.env.E2E_BASE_URL

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // The first page load of a run waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 10_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    launchOptions: getBrowserLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npx expo start dev --port ${PORT}`,
        cwd: __dirname,
        env: { CI: '1', EXPO_OFFLINE: '1' },
        port: PORT,
        timeout: 120_000,
      },
})
