import { editSample, encodeText, SAMPLE_BYTES } from '@test/backup-samples'
import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { pressModalButton } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { MAX_BACKUP_BYTES } from '@/domain/backup/backup-schema'

const url = '/settings'
const state = createTestState({ plants: [createTestPlant()], coins: 7 })
const BACKUP_BYTES = editSample('celebrations', [])
const TRANSITION_MS = 1000

async function pickFile(app: RenderedApp, bytes: Uint8Array | null): Promise<void> {
  app.services.backupFiles.pickedBytes = bytes
  await pressModalButton(app, 'Restore a backup')
}

function readCoins({ services }: RenderedApp) {
  return services.database.query('select coins from wallet')[0]?.coins
}

test('saving shares one file with a dated name', async () => {
  const app = await renderApp({ url, state })
  await pressModalButton(app, 'Save a backup')
  const names = app.services.backupFiles.sharedFiles.map(({ name }) => name)
  expect(names).toEqual(['potling-backup-2027-04-14.json'])
})

test('saving shows progress and ignores a second tap until the share sheet closes', async () => {
  const app = await renderApp({ url, state })
  const shareFile = jest.spyOn(app.services.backupFiles, 'shareFile')
  shareFile.mockReturnValue(new Promise(() => {}))
  await pressModalButton(app, 'Save a backup')
  await pressModalButton(app, 'Save a backup')
  expect(screen.getByText('Packing up your garden…')).toBeOnTheScreen()
  expect(shareFile).toHaveBeenCalledTimes(1)
})

test('a failed save can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await renderApp({ url, state })
  app.services.backupFiles.isFailing = true
  await pressModalButton(app, 'Save a backup')
  expect(screen.getByText('We couldn’t save the backup')).toBeOnTheScreen()
  app.services.backupFiles.isFailing = false
  await pressModalButton(app, 'Retry')
  await app.advanceTimers(TRANSITION_MS)
  expect(app.services.backupFiles.sharedFiles).toHaveLength(1)
})

test('the preview shows the file beside the device, and closing it changes nothing', async () => {
  const app = await renderApp({ url, state })
  await pickFile(app, BACKUP_BYTES)
  expect(screen.getByText(/^Saved on .*April.*2027/)).toBeOnTheScreen()
  expect(screen.getByTestId('backup-summary')).toHaveTextContent(/4 plants.*240 coins.*4 items/)
  expect(screen.getByTestId('device-summary')).toHaveTextContent(/1 plant.*7 coins.*0 items/)
  await pressModalButton(app, 'Close')
  expect(app.services.database.writeStatements).toEqual([])
})

test('the preview names the purchased coins that are kept', async () => {
  const purchases = [
    { id: 'a', productId: 'coins-handful', coins: 100, storeTxId: 'tx-9', status: 'granted' },
  ] as const
  const app = await renderApp({
    url,
    state: { ...state, purchases: purchases.map((purchase) => ({ ...purchase, at: TEST_NOW })) },
  })
  await pickFile(app, BACKUP_BYTES)
  expect(screen.getByText(/^You also keep 100 coins/)).toBeOnTheScreen()
})

test('a fresh install restores a backup right after first run', async () => {
  const app = await renderApp({ state: null })
  await app.user.press(screen.getByTestId('first-run-continue'))
  await app.user.press(screen.getByTestId('first-run-finish'))
  await app.user.press(await screen.findByTestId('tab-settings'))
  await pickFile(app, BACKUP_BYTES)
  await pressModalButton(app, 'Replace my garden')
  expect(await screen.findByText('Your garden is restored.')).toBeOnTheScreen()

  await app.restart({ url: '/' })
  expect((await screen.findAllByText("O'Leaf & Co")).length).toBeGreaterThan(0)
})

test('a failed write changes nothing, and Retry restores the backup', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await renderApp({ url, state })
  await pickFile(app, BACKUP_BYTES)
  app.services.database.failWrite(10)
  await pressModalButton(app, 'Replace my garden')
  expect(screen.getByText(/^Your garden is just as it was/)).toBeOnTheScreen()
  expect(readCoins(app)).toBe(7)
  await pressModalButton(app, 'Retry')
  expect(readCoins(app)).toBe(240)
})

test('a cancelled picker shows nothing', async () => {
  const app = await renderApp({ url, state })
  await pickFile(app, null)
  expect(screen.queryByTestId(/^(dialog|sheet)$/)).toBeNull()
  expect(screen.queryByText('Reading the file…')).toBeNull()
})

test.each([
  ['That file is empty', () => encodeText('')],
  ['That file is incomplete', () => SAMPLE_BYTES.subarray(0, 500)],
  ['That isn’t a Potling backup', () => encodeText('[]')],
  ['That file isn’t UTF-8 text', () => encodeText('\uFEFF{}', 'utf16le')],
  ['That backup needs a newer Potling', () => editSample('version', 2)],
  ['This value is missing or out of range: plants.0.dust', () => editSample('plants.0.dust', 101)],
  ['A Potling backup is never larger than 50 MB.', () => new Uint8Array(MAX_BACKUP_BYTES + 1)],
])('a refused file changes nothing and shows "%s"', async (text, createBytes) => {
  const app = await renderApp({ url, state })
  await pickFile(app, createBytes())
  expect(screen.getByText(text)).toBeOnTheScreen()
  expect(app.services.database.writeStatements).toEqual([])
})

test('an unreadable file leads back to the picker', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  const app = await renderApp({ url, state })
  app.services.backupFiles.isFailing = true
  await pickFile(app, BACKUP_BYTES)
  expect(screen.getByText('We couldn’t open that file')).toBeOnTheScreen()
  app.services.backupFiles.isFailing = false
  await pressModalButton(app, 'Choose another file')
  expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen()
})
