import { createTestPlant, createTestState } from '@test/factories'
import { pressButton, pressTwice } from '@test/press-button'
import { renderApp } from '@test/render-app'
import { screen } from '@testing-library/react-native'
import { getRescueOffer } from '@/domain/rescue'
import rescueText from '@/i18n/locales/en/rescue.json'
import voiceText from '@/i18n/locales/en/voice.json'

const url = '/rescue'
const OFFER_STATE = createTestState({ progress: { playDayCount: 3 } })

test('an offer shows its plea, health, cure and reward', async () => {
  const offer = getRescueOffer(OFFER_STATE)
  if (!offer) throw new Error('OFFER_STATE has no rescue offer')
  await renderApp({ state: OFFER_STATE, url })

  for (const text of [
    voiceText[offer.personality].rescuePlea,
    `Health: ${offer.health}`,
    rescueText.ailments[offer.ailment].cure,
    '50 coins as a thank-you',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('a double tap on accept adds one plant and opens it', async () => {
  const app = await renderApp({ state: OFFER_STATE, url })
  await pressTwice('Take it in')

  expect(app.getPathname()).toMatch(/^\/plant\/./)
  expect(screen.getByText('Healed days: 0 of 3')).toBeOnTheScreen()
  expect(app.services.database.query('SELECT id FROM plants')).toHaveLength(1)
})

test('declining returns to the Shelf, and leaves the empty state for the day', async () => {
  const app = await renderApp({ state: OFFER_STATE, url })
  await pressButton(app, 'Not today')
  expect(app.getPathname()).toBe('/')

  await app.restart({ url })
  expect(screen.getByText('Nobody needs rescuing')).toBeOnTheScreen()
})

test('an active rescue shows its healed days and links to its plant', async () => {
  const plant = createTestPlant({
    isRescue: true,
    health: 90,
    healedHours: 30,
    rescueHealedDays: 1,
  })
  const app = await renderApp({ state: createTestState({ plants: [plant] }), url })
  expect(screen.getByText('Healed days: 1 of 3')).toBeOnTheScreen()

  await pressButton(app, 'Go to Fern')
  expect(app.getPathname()).toBe('/plant/plant-1')
})
