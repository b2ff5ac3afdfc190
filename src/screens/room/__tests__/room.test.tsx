import { createTestPlant, createTestState, type TestStateOverrides } from '@test/factories'
import { pressButtons } from '@test/press-button'
import { type RenderedApp, renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { HOUR_MS } from '@/domain/calendar'

const FERN = createTestPlant()
const PENNY = createTestPlant({ id: 'plant-2', speciesId: 'pilea', name: 'Penny' })
const PLANT_SLOTS = { 'shelf-1': FERN.id, 'sill-1': PENNY.id }
const WITH_CAT: TestStateOverrides = { ownedItemIds: ['cat'], room: { petId: 'cat' } }

function renderRoom({ room, ...overrides }: TestStateOverrides = {}): Promise<RenderedApp> {
  const state = createTestState({
    plants: [FERN, PENNY],
    room: { plantSlots: PLANT_SLOTS, ...room },
    ...overrides,
  })
  return renderApp({ state, url: '/room' })
}

async function expectButton(name: string | RegExp): Promise<void> {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
}

describe('moving plants', () => {
  test('each slot states its light fit and pet reach for the selected plant', async () => {
    await pressButtons(await renderRoom(WITH_CAT), 'Fern, Middle shelf')

    await expectButton('Top shelf 1, empty. Good light. Out of your pet’s reach.')
    await expectButton('Windowsill 1, swap with Penny. Too bright. Toxic, pet can reach.')
    await expectButton('Lamp stand 1, empty. Needs the lamp. Out of your pet’s reach.')
  })

  test('an occupied slot swaps the two plants', async () => {
    await pressButtons(await renderRoom(), 'Fern, Middle shelf', /^Windowsill 1, swap/)

    await expectButton('Fern, Windowsill 1')
    await expectButton('Penny, Middle shelf')
  })

  test('a move out of the light band is saved with a caution', async () => {
    await pressButtons(await renderRoom(), 'Penny, Windowsill 1', /^Top shelf 1/)

    expect(await screen.findByText('It’s too dark there for Penny.')).toBeOnTheScreen()
    await expectButton('Penny, Top shelf 1')
  })

  test('a plant moves to the tray and from it to a slot', async () => {
    const app = await renderRoom()
    await pressButtons(
      app,
      'Fern, Middle shelf',
      'Move to the tray',
      'Fern, in the tray',
      /^Top shelf 2/,
    )

    await expectButton('Fern, Top shelf 2')
  })

  test('moving a plant to its own slot writes nothing', async () => {
    const app = await renderRoom()
    app.services.database.writeStatements.length = 0
    await pressButtons(app, 'Fern, Middle shelf', /^Middle shelf, leave Fern here/)

    await expectButton('Fern, Middle shelf')
    expect(app.services.database.writeStatements).toEqual([])
  })

  test('the lamp stand leads to the Shop when the lamp is not owned', async () => {
    const app = await renderRoom()
    await pressButtons(app, 'Fern, Middle shelf', /^Lamp stand 1/, 'Go to the Shop')
    await app.advanceTimers(1000)

    expect(app.getPathname()).toBe('/shop')
  })

  test('Open shows the selected plant', async () => {
    const app = await renderRoom()
    await pressButtons(app, 'Fern, Middle shelf', 'Open')

    expect(app.getPathname()).toBe('/plant/plant-1')
  })

  test('a room without plants offers adoption', async () => {
    const app = await renderRoom({ plants: [], room: { plantSlots: {} } })
    await pressButtons(app, 'Adopt a plant')

    expect(app.getPathname()).toBe('/adopt')
  })
})

describe('pets', () => {
  test('declining the warning leaves a toxic plant where it was', async () => {
    const app = await renderRoom(WITH_CAT)
    await pressButtons(app, 'Fern, Middle shelf', /^Floor corner 1/, 'Keep my pet safe')
    await app.restart({ url: '/room' })

    await expectButton('Fern, Middle shelf')
  })

  test('a swap that brings the other plant into reach warns about that plant', async () => {
    await pressButtons(await renderRoom(WITH_CAT), 'Penny, Windowsill 1', /^Middle shelf, swap/)

    expect(await screen.findByText('Fern (Golden pothos)')).toBeOnTheScreen()
  })

  test('choosing a pet that reaches a toxic plant needs consent', async () => {
    const app = await renderRoom({
      ownedItemIds: ['dog'],
      room: { plantSlots: { 'floor-2': FERN.id } },
    })
    await pressButtons(app, 'Pet')
    await app.user.press(await screen.findByRole('radio', { name: /dog/i }))

    expect(await screen.findByText('Toxic to your dog')).toBeOnTheScreen()
    expect(screen.queryByTestId('room-pet', { includeHiddenElements: true })).toBeNull()
    await pressButtons(app, 'Do it anyway')
    await expectButton('Stroke the dog')
  })

  test('a nibble makes the pet sad until the plant is out of reach', async () => {
    const app = await renderRoom({
      ...WITH_CAT,
      room: { petId: 'cat', plantSlots: { 'floor-2': FERN.id } },
    })
    await app.advanceClock(6 * HOUR_MS)

    await pressButtons(app, /Your cat feels poorly after a nibble/, /^Top shelf 1/)

    expect(screen.queryByText(/Your cat/)).toBeNull()
  })

  test('stroking the pet plays its sound', async () => {
    const app = await renderRoom(WITH_CAT)
    await pressButtons(app, 'Stroke the cat')

    expect(app.services.sound.playedEvents).toEqual(['pet'])
  })

  test('a pet that is not owned leads to the Shop', async () => {
    const app = await renderRoom()
    await pressButtons(app, 'Pet', /^(.* )?cat$/i)
    await app.advanceTimers(1000)

    expect(app.getPathname()).toBe('/shop')
  })
})

describe('furnishing', () => {
  test('the wallpaper sheet lists only owned wallpapers and applies the choice', async () => {
    const app = await renderRoom({ ownedItemIds: ['gingham'] })
    await pressButtons(app, 'Wallpaper')
    expect(await screen.findAllByRole('radio')).toHaveLength(2)

    await app.user.press(screen.getByRole('radio', { name: /gingham/i }))

    expect(await screen.findByRole('img', { name: /gingham/i })).toBeOnTheScreen()
  })

  test('a chosen pot is saved for that plant', async () => {
    const app = await renderRoom({ ownedItemIds: ['teacup'] })
    await pressButtons(app, 'Fern, Middle shelf', 'Change pot')
    await app.user.press(await screen.findByRole('radio', { name: /teacup/i }))
    await app.restart({ url: '/room' })
    await pressButtons(app, 'Fern, Middle shelf', 'Change pot')

    expect(await screen.findByRole('radio', { name: /teacup/i })).toBeChecked()
  })

  test('decor from its sheet is offered only the slots of its zone', async () => {
    const app = await renderRoom({ ownedItemIds: ['wall-clock'] })
    await pressButtons(app, 'Decor', /clock$/i)
    expect(await screen.findAllByRole('button', { name: /, empty$/ })).toHaveLength(2)

    await pressButtons(app, 'Wall above the window, empty')

    await expectButton(/clock, Wall above the window/i)
  })

  test('the lamp switch and the window side persist', async () => {
    const app = await renderRoom({ ownedItemIds: ['grow-lamp'] })
    await pressButtons(app, 'Lamp off', 'Window left')
    await app.restart({ url: '/room' })

    await expectButton('Lamp on')
    await expectButton('Window right')
  })
})
