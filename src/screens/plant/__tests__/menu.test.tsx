import { renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import type { RenderedApp } from '@test/render-app'
import { fireEvent, screen, within } from '@testing-library/react-native'

async function chooseMenuItem(app: RenderedApp, name: string): Promise<void> {
  await pressButton(app, 'More options')
  await pressButton(app, name)
  await waitForModalExit(app)
}

/** A modal's exit, and what follows it, are two timeouts with a render between them. */
async function waitForModalExit(app: RenderedApp): Promise<void> {
  await app.advanceTimers(500)
  await app.advanceTimers(500)
}

async function submitName(app: RenderedApp, name: string): Promise<void> {
  await chooseMenuItem(app, 'Rename')
  await fireEvent.changeText(screen.getByTestId('plant-name-field'), name)
  await pressButton(app, 'Save')
  await waitForModalExit(app)
}

function getSavedNames(app: RenderedApp): unknown {
  return app.services.database.query('SELECT name FROM plants')
}

test.each(["O'Leaf & Co", '{{name}} <b>$t(a)', `${'a'.repeat(19)}🧑‍🌾`])(
  'the name %s is saved and shown as plain text',
  async (name) => {
    const app = await renderPlantScreen()

    await submitName(app, `  ${name} `)
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
    await chooseMenuItem(app, 'Delete')

    expect(screen.getByText(`Delete ${name}?`)).toBeOnTheScreen()
    expect(getSavedNames(app)).toEqual([{ name }])
  },
)

test.each([
  ['  ', /Give your plant a name/],
  [`${'a'.repeat(20)}🧑‍🌾`, /20 characters or fewer/],
])('the name "%s" is refused beside the field', async (name, expectedError) => {
  const app = await renderPlantScreen()

  await submitName(app, name)

  expect(within(screen.getByTestId('sheet')).getByText(expectedError)).toBeOnTheScreen()
  expect(getSavedNames(app)).toEqual([{ name: 'Fern' }])
})

test('a confirmed deletion removes the plant and returns to the Shelf', async () => {
  const app = await renderPlantScreen()
  await chooseMenuItem(app, 'Delete')

  await pressButton(app, 'Delete')
  await waitForModalExit(app)

  expect(getSavedNames(app)).toEqual([])
  expect(app.getPathname()).toBe('/')
})

test('a cancelled deletion keeps the plant', async () => {
  const app = await renderPlantScreen()
  await chooseMenuItem(app, 'Delete')

  await pressButton(app, 'Cancel')
  await waitForModalExit(app)

  expect(getSavedNames(app)).toEqual([{ name: 'Fern' }])
})

test('Change pot opens the pot sheet', async () => {
  const app = await renderPlantScreen()

  await chooseMenuItem(app, 'Change pot')

  expect(within(screen.getByTestId('sheet')).getByText(/Terracotta/i)).toBeOnTheScreen()
})

test('Journal opens the plant’s journal', async () => {
  const app = await renderPlantScreen()

  await chooseMenuItem(app, 'Journal')

  expect(app.getPathname()).toBe('/plant/plant-1/journal')
})
