import { createTestPlant, createTestState } from '@test/factories'
import { type RenderedApp, renderApp } from '@test/render-app'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { DeviceEventEmitter } from 'react-native'

const emptyState = createTestState({
  plants: [],
  coins: 0,
})

function readNames(app: RenderedApp): unknown[] {
  return app.services.database.query('select name from plants').map(({ name }) => name)
}

async function submitName(name: string): Promise<RenderedApp> {
  const app = await renderApp({ state: emptyState, url: '/adopt/pothos' })
  await app.user.paste(screen.getByLabelText('Name'), name)
  await app.user.press(screen.getByTestId('adopt-submit'))
  return app
}

describe('the species grid', () => {
  test('lists twelve species, with the four rare ones locked', async () => {
    await renderApp({ state: emptyState, url: '/adopt' })

    expect(screen.getAllByRole('button', { name: /Free\.$/ })).toHaveLength(8)
    expect(screen.getAllByRole('button', { name: /Locked\.$/ })).toHaveLength(4)
  })

  test('labels a species with its difficulty, growth, toxicity and price', async () => {
    await renderApp({ state: createTestState({ plants: [createTestPlant()] }), url: '/adopt' })

    expect(screen.getByTestId('species-card-monstera')).toHaveAccessibleName(
      'Monstera. Moderate. Grows steadily. Toxic to cats. Toxic to dogs. 45 coins.',
    )
  })

  test('offers only the starter for free once every plant has wilted', async () => {
    const plants = [createTestPlant({ status: 'dead', health: 0 })]
    await renderApp({ state: createTestState({ plants }), url: '/adopt' })

    expect(screen.getByRole('button', { name: /Free\.$/ })).toHaveAccessibleName(/^Golden pothos/)
  })

  test('explains a lock and leads to the Shop', async () => {
    const app = await renderApp({ state: emptyState, url: '/adopt' })

    await app.user.press(screen.getByTestId('species-card-hoya'))
    const dialog = within(await screen.findByTestId('dialog'))
    expect(dialog.getByText(/80 coins.*grow lamp first/)).toBeOnTheScreen()
    await app.user.press(dialog.getByRole('button', { name: 'See it in the Shop' }))
    await app.advanceTimers(1000)

    expect(app.getPathname()).toBe('/shop')
  })

  test.each(['hoya', 'triffid'])('opens for a link to the species %s', async (speciesId) => {
    const app = await renderApp({ state: emptyState, url: `/adopt/${speciesId}` })

    expect(app.getPathname()).toBe('/adopt')
  })
})

describe('the adoption form', () => {
  test('opens the new plant, and Back returns to the Shelf', async () => {
    const app = await renderApp({ state: emptyState })
    await app.user.press(screen.getByRole('button', { name: 'Adopt' }))
    await app.user.press(screen.getByTestId('species-card-pothos'))
    await app.user.press(screen.getByRole('button', { name: 'How about Goldie?' }))
    await app.user.press(screen.getByTestId('adopt-submit'))
    expect(app.getPathname()).toMatch(/^\/plant\/./)

    await act(async () => router.back())

    expect(app.getPathname()).toBe('/')
    expect(readNames(app)).toEqual(['Goldie'])
  })

  test('adopts and charges once for a double tap', async () => {
    const state = createTestState({ plants: [createTestPlant()], coins: 100 })
    const app = await renderApp({ state, url: '/adopt/monstera' })
    await app.user.paste(screen.getByLabelText('Name'), 'Monty')
    const button = screen.getByRole('button', { name: 'Adopt for 45 coins' })

    await act(async () => {
      await fireEvent.press(button)
      await fireEvent.press(button)
    })
    await app.restart()

    expect(readNames(app).sort()).toEqual(['Fern', 'Monty'])
    expect(screen.getByLabelText('You have 55 coins')).toBeOnTheScreen()
  })

  test('blocks an unaffordable adoption and leads to the quiz', async () => {
    const state = createTestState({ plants: [createTestPlant()], coins: 5 })
    const app = await renderApp({ state, url: '/adopt/monstera' })

    expect(screen.getByText('Not enough coins')).toBeOnTheScreen()
    expect(screen.getByText(/You need 40 more coins/)).toBeOnTheScreen()
    expect(screen.getByTestId('adopt-submit')).toBeDisabled()
    await app.user.press(screen.getByRole('button', { name: 'Go to the quiz' }))
    expect(app.getPathname()).toBe('/quiz')
  })

  test('keeps the typed name across a visit to Species info', async () => {
    const app = await renderApp({ state: emptyState, url: '/adopt/pothos' })
    await app.user.paste(screen.getByLabelText('Name'), 'Fern')

    await app.user.press(screen.getByRole('button', { name: 'Species info' }))
    expect(app.getPathname()).toBe('/species/pothos')
    await act(async () => router.back())

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern')
  })

  test('shrinks the seedling while the keyboard is open', async () => {
    await renderApp({ state: emptyState, url: '/adopt/pothos' })
    expect(screen.getByRole('img', { name: /Seedling/ })).toHaveStyle({ height: 192 })

    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 336 }
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }))

    expect(screen.getByRole('img', { name: /Seedling/ })).toHaveStyle({ height: 128 })
  })
})

describe('names', () => {
  test.each([
    ['19 letters and an emoji sequence', `${'a'.repeat(19)}🧑‍🌾`, `${'a'.repeat(19)}🧑‍🌾`],
    ['markup characters', "O'Leaf & Co", "O'Leaf & Co"],
    ['a placeholder', '{{name}}', '{{name}}'],
    ['line breaks', ' Sir\nLeaf\n', 'Sir Leaf'],
  ])('a name with %s is saved as one clean line', async (_description, input, expectedName) => {
    const app = await submitName(input)

    expect(readNames(app)).toEqual([expectedName])
  })

  test('20 letters and an emoji sequence are refused, and counted as 21', async () => {
    const app = await submitName(`${'a'.repeat(20)}🧑‍🌾`)

    expect(screen.getByText('Keep the name to 20 characters or fewer.')).toBeOnTheScreen()
    expect(screen.getByText('21/20')).toBeOnTheScreen()
    expect(readNames(app)).toEqual([])
  })

  test('only invisible characters give the blank-name error', async () => {
    const app = await submitName('\u200B\u3164')

    expect(screen.getByText('Give your plant a name.')).toBeOnTheScreen()
    expect(readNames(app)).toEqual([])
  })
})
