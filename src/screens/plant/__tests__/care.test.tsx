import { createTestInfestation } from '@test/factories'
import { getMeterValue, renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

const OVERSHOOT_HINT = { text: 'Would be too much right now' }

function getButton(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name })
}

test.each([
  ['Water', 'water', 'moisture', 80, 'Watered. Moisture is now 80.'],
  ['Mist', 'mist', 'humidity', 75, 'Misted. Humidity is now 75.'],
  ['Feed', 'feed', 'nutrients', 85, 'Fed. Nutrients are now 85.'],
  ['Wipe', 'wipe', 'dust', 0, 'Wiped. The dust is gone.'],
] as const)(
  '%s applies at once, with a haptic, a sound and an announcement',
  async (name, event, meter, expectedValue, announcement) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility')
    const app = await renderPlantScreen()

    await pressButton(app, name)

    expect(getMeterValue(meter)).toBe(expectedValue)
    expect(app.services.haptics.playedEvents).toEqual([event])
    expect(app.services.sound.playedEvents).toEqual([event])
    expect(announce).toHaveBeenLastCalledWith(announcement)
    expect(screen.queryByText('Undo')).toBeNull()
  },
)

test('a suggested misting stays suggested, with no Undo, until its tap count reaches zero', async () => {
  const app = await renderPlantScreen({ humidity: 28 })
  expect(getButton('Mist')).toHaveAccessibilityValue({ text: 'Suggested, 2 taps' })
  expect(screen.getByText('×2')).toBeOnTheScreen()

  await pressButton(app, 'Mist')
  expect(getButton('Mist')).toHaveAccessibilityValue({ text: 'Suggested, 1 tap' })
  await pressButton(app, 'Mist')

  expect(screen.queryByText('Undo')).toBeNull()
  expect(getButton('Mist')).toHaveAccessibilityValue(OVERSHOOT_HINT)
})

test('Water is suggested for a soaked plant only after its repot', async () => {
  const app = await renderPlantScreen({ moisture: 100 })
  expect(getButton('Water')).toHaveAccessibilityValue(OVERSHOOT_HINT)

  await pressButton(app, 'Repot')

  expect(getMeterValue('moisture')).toBe(35)
  expect(getButton('Water')).toHaveAccessibilityValue({ text: 'Suggested, 1 tap' })
  expect(screen.queryByRole('button', { name: 'Repot' })).toBeNull()
})

test('Undo restores the meter that an overshoot raised', async () => {
  const app = await renderPlantScreen({ moisture: 70 })

  await pressButton(app, 'Water')
  expect(getMeterValue('moisture')).toBe(100)
  await pressButton(app, 'Undo')

  expect(getMeterValue('moisture')).toBe(70)
})

test('Undo reverts repeated overshoots together', async () => {
  const app = await renderPlantScreen({ moisture: 60 })

  await pressButton(app, 'Water')
  await pressButton(app, 'Water')
  await pressButton(app, 'Undo')

  expect(getMeterValue('moisture')).toBe(60)
})

test('Undo revives a plant that the overfeeding killed', async () => {
  const app = await renderPlantScreen({ nutrients: 95, health: 4 })

  await pressButton(app, 'Feed')
  expect(screen.getByText('Fern has wilted')).toBeOnTheScreen()
  await pressButton(app, 'Undo')

  expect(getMeterValue('health')).toBe(4)
})

test('the Undo offer ends after 5 seconds', async () => {
  const app = await renderPlantScreen({ moisture: 70 })
  await pressButton(app, 'Water')

  await app.advanceTimers(4000)
  expect(screen.getByText('Undo')).toBeOnTheScreen()
  await app.advanceTimers(1500)

  expect(screen.queryByText('Undo')).toBeNull()
})

test.each(['Wipe', 'More options'])('pressing %s withdraws the Undo offer', async (name) => {
  const app = await renderPlantScreen({ moisture: 70 })
  await pressButton(app, 'Water')

  await pressButton(app, name)
  await app.advanceTimers(500)

  expect(screen.queryByText('Undo')).toBeNull()
})

test('care whose write fails changes nothing until Retry', async () => {
  const app = await renderPlantScreen()
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined)
  app.services.database.failWrite(1)

  await pressButton(app, 'Water')
  expect(app.services.haptics.playedEvents).toEqual([])
  await pressButton(app, 'Retry')
  await app.advanceTimers(500)

  expect(getMeterValue('moisture')).toBe(80)
  expect(app.services.haptics.playedEvents).toEqual(['water'])
  warn.mockRestore()
})

test('each pest has its own Treat button', async () => {
  const app = await renderPlantScreen({
    infestations: [createTestInfestation('fungusGnat', 2), createTestInfestation('mealybug', 4)],
  })

  await pressButton(app, /^Treat: Fungus gnats/)

  expect(screen.queryByText('Fungus gnats')).toBeNull()
  expect(getButton('Treat: Mealybugs, severity 4 of 5')).toBeOnTheScreen()
})

test('the Move sheet shows each placement’s fit and moves the plant', async () => {
  const app = await renderPlantScreen({ speciesId: 'pilea', placement: 'shelf' })

  await pressButton(app, 'Move')
  expect(await screen.findByText('Light 40 · Too dark')).toBeOnTheScreen()
  expect(screen.getByText('Light 80 · Just right')).toBeOnTheScreen()
  await app.user.press(screen.getByRole('radio', { name: 'Window' }))
  await app.advanceTimers(500)

  expect(getMeterValue('light')).toBe(80)
})

test('choosing the unlit lamp that a plant is already under switches it on', async () => {
  const app = await renderPlantScreen(
    { speciesId: 'hoya', placement: 'lamp', light: 40 },
    { ownedItemIds: ['grow-lamp'] },
  )

  await pressButton(app, 'Move')
  await app.user.press(await screen.findByRole('radio', { name: 'Grow lamp' }))
  await app.advanceTimers(500)

  expect(getMeterValue('light')).toBe(90)
})

test('a lamp that is not owned leads to the Shop', async () => {
  const app = await renderPlantScreen()

  await pressButton(app, 'Move')
  await pressButton(app, 'Grow lamp')
  await app.advanceTimers(500)
  await app.advanceTimers(500)

  expect(app.getPathname()).toBe('/shop')
})

test('a double tap on Take cutting makes one cutting', async () => {
  const app = await renderPlantScreen({ stage: 3 })
  const button = getButton('Take cutting')

  await act(async () => {
    await fireEvent.press(button)
    await fireEvent.press(button)
  })

  expect(app.services.database.query('SELECT id FROM plants')).toHaveLength(2)
  expect(app.services.haptics.playedEvents).toEqual(['cutting'])
})

test.each([
  [{ stage: 2 }, 'Cuttings come from fully grown plants.'],
  [{ stage: 3, health: 79 }, 'It needs health 80 or more to spare a stem.'],
] as const)('Take cutting is disabled, with its reason, for %j', async (overrides, reason) => {
  await renderPlantScreen(overrides)

  expect(getButton('Take cutting')).toBeDisabled()
  expect(screen.getByText(reason)).toBeOnTheScreen()
})
