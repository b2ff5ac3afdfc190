import { createTestState } from '@test/factories'
import { ACHIEVEMENTS, type AchievementId } from '@/content/achievements'
import { ALL_SPECIES } from '@/content/species'
import { VISITOR_IDS } from '@/content/visitors'
import tables from '@/i18n/locales/en/achievements.json'
import { type AchievementProgress, claimAchievement, getAchievementProgress } from '../achievements'
import { adoptPlant } from '../adoption'
import { careForAllPlants } from '../care-actions'
import type { GameState } from '../game-state'
import { deletePlant } from '../plant-edits'
import { answerQuiz, getTodaysQuestion } from '../quiz'
import { buyItem } from '../shop'
import { advanceHours, expectAccepted } from './helpers'

function getEntry(state: GameState, id: AchievementId): AchievementProgress | undefined {
  return getAchievementProgress(state).find(({ achievement }) => achievement.id === id)
}

function adoptStarter(): GameState {
  const params = { plantId: 'plant-1', speciesId: 'pothos', name: 'Fern' } as const
  const random = { createId: () => 'unused', getRandom: () => 0 }
  return expectAccepted(adoptPlant(createTestState(), params, random)).state
}

/** Gives the suggested care, answers the quiz incorrectly and claims every reward. */
function playVisit(initialState: GameState): GameState {
  const careResult = careForAllPlants(initialState)
  let state = careResult.ok ? careResult.state : initialState
  const { id, correctIndex } = getTodaysQuestion(state)
  const chosenIndex = correctIndex === 0 ? 1 : 0
  state = expectAccepted(answerQuiz(state, { questionId: id, chosenIndex })).state
  for (const { achievement, status } of getAchievementProgress(state)) {
    if (status !== 'claimable') continue
    state = expectAccepted(claimAchievement(state, { achievementId: achievement.id })).state
  }
  return state
}

test('a new game has at least 20 achievements, all locked', () => {
  const statuses = getAchievementProgress(createTestState()).map(({ status }) => status)

  expect(statuses.length).toBeGreaterThanOrEqual(20)
  expect(new Set(statuses)).toEqual(new Set(['locked']))
})

test('reaching a target makes the achievement claimable and pays nothing', () => {
  const state = adoptStarter()

  expect(getEntry(state, 'first-plant')?.status).toBe('claimable')
  expect(state.coins).toBe(0)
})

test('progress is capped at the target', () => {
  const state = createTestState({ progress: { playDayCount: 12 } })

  expect(getEntry(state, 'three-days')).toMatchObject({ value: 3, status: 'claimable' })
  expect(getEntry(state, 'thirty-days')).toMatchObject({ value: 12, status: 'locked' })
})

test('a claim pays once', () => {
  const { state } = expectAccepted(
    claimAchievement(adoptStarter(), { achievementId: 'first-plant' }),
  )

  expect(state.coins).toBe(10)
  expect(claimAchievement(state, { achievementId: 'first-plant' })).toEqual({
    ok: false,
    reason: 'alreadyDone',
  })
})

test('a locked achievement cannot be claimed', () => {
  expect(claimAchievement(adoptStarter(), { achievementId: 'five-plants' })).toEqual({
    ok: false,
    reason: 'notAvailable',
  })
})

test('progress remains after its plant is deleted', () => {
  const { state } = expectAccepted(deletePlant(adoptStarter(), { plantId: 'plant-1' }))

  expect(getEntry(state, 'first-plant')?.status).toBe('claimable')
  expect(state.progress.collection.pothos).toEqual({ highestStage: 0, hasBloomed: false })
})

test('only species at the last stage count as grown', () => {
  const collection = {
    pothos: { highestStage: 3, hasBloomed: false },
    hoya: { highestStage: 2, hasBloomed: true },
  } as const
  const state = createTestState({ progress: { collection } })

  expect(getEntry(state, 'all-species')?.value).toBe(1)
  expect(getEntry(state, 'all-blooms')?.value).toBe(1)
})

test.each([
  ['all-species', ALL_SPECIES.length],
  ['all-blooms', ALL_SPECIES.filter(({ canBloom }) => canBloom).length],
  ['all-visitors', VISITOR_IDS.length],
] as const)('the target of %s matches the content', (id, expectedTarget) => {
  expect(getEntry(createTestState(), id)?.achievement.target).toBe(expectedTarget)
})

test.each(ACHIEVEMENTS.filter(({ target }) => target > 1))(
  'the description of $id states its target',
  ({ id, target }) => {
    expect(tables.items[id].description).toContain(` ${target} `)
  },
)

test('a daily player who answers every quiz incorrectly affords the humidifier on day 3', () => {
  let state = playVisit(adoptStarter())
  state = playVisit(advanceHours(state, 24).state)
  state = playVisit(advanceHours(state, 24).state)

  expect(state.quizAttempts.map(({ correct }) => correct)).toEqual([false, false, false])
  expect(buyItem(state, { itemId: 'humidifier' }).ok).toBe(true)
})
