import { writeFileSync } from 'node:fs'
import { type Page, test } from '@playwright/test'
import { editSample, encodeText, SAMPLE_BYTES } from '../../../test/backup-samples'
import type { Shot } from '../shot'

const SETTINGS = { scenario: 'showcase', route: '/settings' } as const

const REFUSED_FILES = {
  empty: encodeText(''),
  truncated: SAMPLE_BYTES.subarray(0, 500),
  foreign: encodeText('[]'),
  'not-utf8': encodeText('\uFEFF{}', 'utf16le'),
  'newer-version': editSample('version', 2),
  'invalid-field': editSample('plants.2.infestations.0.severity', 9),
  'too-large': new Uint8Array(50_000_001),
}

async function pickFile(page: Page, bytes: Uint8Array, resultTestId: string): Promise<void> {
  // Playwright times out when it transfers 50 MB as a buffer.
  const filePath = test.info().outputPath('backup.json')
  writeFileSync(filePath, bytes)
  const chooserPromise = page.waitForEvent('filechooser')
  await page.getByTestId('backup-import-row').click()
  await (await chooserPromise).setFiles(filePath)
  await page.getByTestId(resultTestId).waitFor()
}

export const shots: Shot[] = [
  {
    ...SETTINGS,
    name: 'section',
    prepare: (page) =>
      page
        .getByTestId('backup-import-row')
        .evaluate((row) => row.scrollIntoView({ block: 'center' })),
  },
  { ...SETTINGS, name: 'preview', prepare: (page) => pickFile(page, SAMPLE_BYTES, 'sheet') },
  {
    ...SETTINGS,
    scenario: 'empty-shelf',
    name: 'preview-new-phone',
    prepare: (page) => pickFile(page, SAMPLE_BYTES, 'sheet'),
  },
  {
    ...SETTINGS,
    name: 'restored',
    async prepare(page: Page): Promise<void> {
      await pickFile(page, editSample('celebrations', []), 'sheet')
      await page.getByTestId('backup-confirm').click()
      await page.getByTestId('sheet').waitFor({ state: 'detached' })
    },
  },
  ...Object.entries(REFUSED_FILES).map(
    ([name, bytes]): Shot => ({
      ...SETTINGS,
      name,
      prepare: (page) => pickFile(page, bytes, 'dialog'),
    }),
  ),
]
