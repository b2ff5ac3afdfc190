import { renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { screen, within } from '@testing-library/react-native'
import { HOUR_MS, MINUTE_MS } from '@/domain/calendar'
import voice from '@/i18n/locales/en/voice.json'

function getSpeechText(): string {
  return within(screen.getByTestId('speech-bubble')).getByText(/./).props.children
}

test('a plant that was just adopted says hello', async () => {
  await renderPlantScreen({ personality: 'shy' })

  expect(getSpeechText()).toBe(voice.shy.hello)
})

// The hash of `pilea` is negative, and that of `monstera` is not.
test.each(['pilea', 'monstera'])('plant %s states its worst need in its own voice', async (id) => {
  await renderPlantScreen({ id, personality: 'grumpy', moisture: 2, dust: 62 })

  expect(Object.values(voice.grumpy.mood.thirsty)).toContain(getSpeechText())
})

test('the line stays the same across ticks', async () => {
  const app = await renderPlantScreen({ moisture: 5 })
  const firstText = getSpeechText()

  await app.advanceClock(10 * MINUTE_MS)

  expect(getSpeechText()).toBe(firstText)
})

test('tapping the plant steps through the lines of its mood', async () => {
  const app = await renderPlantScreen({ moisture: 5 })
  const texts = []

  for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
    await pressButton(app, 'Golden pothos. Stage: Seedling. Mood: Thirsty.')
    texts.push(getSpeechText())
  }

  expect(texts.sort()).toEqual(Object.values(voice.cheerful.mood.thirsty).sort())
})

test('the plant thanks the player for care, then returns to its need', async () => {
  const app = await renderPlantScreen({ nutrients: 5 })

  await pressButton(app, 'Water')
  expect(getSpeechText()).toBe(voice.cheerful.thanks.water)
  await app.advanceTimers(5000)

  expect(Object.values(voice.cheerful.mood.hungry)).toContain(getSpeechText())
})

test('excess care shows the tooMuch line', async () => {
  const app = await renderPlantScreen({ personality: 'dramatic', nutrients: 80 })

  await pressButton(app, 'Feed')

  expect(getSpeechText()).toBe(voice.dramatic.tooMuch.feed)
})

test('the plant greets the player after an absence', async () => {
  const app = await renderPlantScreen()

  await app.restart({ url: '/plant/plant-1', afterMs: 13 * HOUR_MS })

  expect(Object.values(voice.cheerful.greeting)).toContain(getSpeechText())
})
