/**
 * Captures every list in `shots/` to `screenshots/<area>/`, once for each viewport and background.
 *
 *   npm run screenshots -- --grep shelf/empty
 *   SHOT_VIEWPORTS=phone,small SHOT_BACKGROUNDS=dark SHOT_LANGUAGES=de,ja npm run screenshots
 */
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { expect, type Page } from '@playwright/test'
import { LANGUAGES, type Language } from '@/content/languages'
import { SWATCHES } from '@/theme/swatches'
import { FAULTS, type Fault } from '../../dev/faults'
import { openApp, waitForStableFrame } from '../../test/e2e/app-driver'
import { VIEWPORTS } from '../../test/e2e/browser'
import { test } from '../../test/e2e/fixtures'
import type { Shot } from './shot'

const SHOTS_DIRECTORY = path.join(__dirname, 'shots')
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const LOCALES_DIRECTORY = path.join(__dirname, '../../src/i18n/locales')
const BACKGROUNDS = { light: SWATCHES.meadow, dark: SWATCHES.forest }

/** Returns the comma-separated values of the environment variable `variableName`. */
function readFilter<Value extends string>(
  variableName: string,
  allowedValues: readonly Value[],
  defaultValues = allowedValues,
): readonly Value[] {
  const values = (process.env[variableName]?.split(',') ?? defaultValues) as readonly Value[]
  if (values.every((value) => allowedValues.includes(value))) return values
  throw new Error(`${variableName} accepts ${allowedValues.join(', ')}; got ${values.join(', ')}`)
}

function getKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[]
}

/** Asserts that `page` shows the error state of `expectedFault`, and no other error state. */
async function expectErrorState(
  page: Page,
  language: Language,
  expectedFault?: Fault,
): Promise<void> {
  const { errors } = require(path.join(LOCALES_DIRECTORY, language, 'common.json'))
  for (const fault of FAULTS) {
    const heading = page.getByText(errors[fault].title, { exact: true })
    await expect(heading, `title of the ${fault} error`).toHaveCount(
      fault === expectedFault ? 1 : 0,
    )
  }
}

const variants = readFilter('SHOT_VIEWPORTS', getKeys(VIEWPORTS)).flatMap((viewport) =>
  readFilter('SHOT_BACKGROUNDS', getKeys(BACKGROUNDS)).flatMap((background) =>
    readFilter('SHOT_LANGUAGES', LANGUAGES, ['en']).map((language) => ({
      viewport,
      background,
      language,
    })),
  ),
)

for (const fileName of readdirSync(SHOTS_DIRECTORY)) {
  const shots: Shot[] = require(path.join(SHOTS_DIRECTORY, fileName)).shots
  for (const { name, prepare, ...options } of shots) {
    for (const { viewport, background, language } of variants) {
      const title = `${path.parse(fileName).name}/${name}.${viewport}.${background}.${language}`
      test.describe(() => {
        // Without a readable save, the app uses the device language.
        test.use({ locale: language })
        test(title, async ({ page }) => {
          await page.setViewportSize(VIEWPORTS[viewport])
          await openApp(page, { ...options, language, background: BACKGROUNDS[background] })
          await prepare?.(page)
          await waitForStableFrame(page)
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${title}.png`) })
          await expectErrorState(page, language, options.fault)
        })
      })
    }
  }
}
