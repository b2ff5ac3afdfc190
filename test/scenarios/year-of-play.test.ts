import { createTestState } from '@test/factories'
import { createTestStore } from '@test/test-store'
import { ITEMS } from '@/content/items'
import { ALL_SPECIES } from '@/content/species'
import { claimAchievement, getAchievementProgress } from '@/domain/achievements'
import { adoptPlant } from '@/domain/adoption'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import { careForAllPlants } from '@/domain/care-actions'
import { takeCutting } from '@/domain/cutting'
import type { GameState } from '@/domain/game-state'
import { isItemOwned } from '@/domain/inventory'
import { collectGift, enterNightGarden } from '@/domain/night-garden'
import type { Plant } from '@/domain/plant'
import { answerQuiz, getTodaysQuestion } from '@/domain/quiz'
import type { RandomSource } from '@/domain/random'
import { acceptRescue } from '@/domain/rescue'
import { buyItem } from '@/domain/shop'
import type { GameStore } from '@/store/game-store'

const FIRST_VISIT = new Date(2027, 0, 10, 19).getTime()
const VISIT_SPREAD_MS = 3 * HOUR_MS
const CORRECT_ANSWER_SHARE = 0.6
const SHELF_SIZE = 30

const getGame = (store: GameStore) => store.getState().game
const getOwnPlants = (game: GameState) =>
  [...game.plants.values()].filter((plant) => !plant.isRescue)

function earnCoins(store: GameStore, random: RandomSource) {
  const { id, correctIndex } = getTodaysQuestion(getGame(store))
  const chosenIndex =
    random.getRandom() < CORRECT_ANSWER_SHARE ? correctIndex : (correctIndex + 1) % 4
  store.dispatch(answerQuiz, { questionId: id, chosenIndex })
  store.dispatch(enterNightGarden, undefined)
  for (const visit of getGame(store).visits) store.dispatch(collectGift, { visitId: visit.id })
  for (const { achievement, status } of getAchievementProgress(getGame(store))) {
    if (status === 'claimable') store.dispatch(claimAchievement, { achievementId: achievement.id })
  }
}

/** Tries every adoption, purchase and cutting. The rules refuse those that are not yet possible. */
function expandShelf(store: GameStore) {
  for (const { id } of ALL_SPECIES)
    store.dispatch(adoptPlant, { plantId: id, speciesId: id, name: id })
  for (const { id, kind } of ITEMS) {
    const hasEverySpecies = ALL_SPECIES.every((species) => getGame(store).plants.has(species.id))
    if (hasEverySpecies || kind === 'lamp' || kind === 'species')
      store.dispatch(buyItem, { itemId: id })
  }
  const cuttingCount = getOwnPlants(getGame(store)).filter((plant) => plant.parentId).length
  if (cuttingCount < SHELF_SIZE - ALL_SPECIES.length) {
    store.dispatch(takeCutting, { plantId: 'pothos', name: 'Cutting' })
  }
  store.dispatch(acceptRescue, { name: 'Rescue' })
}

describe('a year with one visit a day, suggested care only and no coin pack', () => {
  let game: GameState
  let plants: Plant[]
  let saveBytes: number

  beforeAll(async () => {
    const { store, services } = await createTestStore({ state: createTestState({}, FIRST_VISIT) })
    for (let day = 0; day < 365; day++) {
      const delayMs = Math.floor(services.random.getRandom() * VISIT_SPREAD_MS)
      services.clock.setTime(FIRST_VISIT + day * DAY_MS + delayMs)
      store.tick()
      earnCoins(store, services.random)
      expandShelf(store)
      store.dispatch(careForAllPlants, undefined)
    }
    game = getGame(store)
    plants = [...game.plants.values()]
    saveBytes = services.database.exportBytes().length
  })

  test('loses no plant', () => {
    expect(plants.filter((plant) => plant.status === 'dead')).toEqual([])
  })

  test.each(ALL_SPECIES)('grows a $id to the last stage', ({ id }) => {
    expect(game.plants.get(id)).toMatchObject({ status: 'active', stage: 3 })
  })

  test.each(ALL_SPECIES.filter((species) => species.canBloom))(
    'brings a $id into bloom',
    ({ id }) => {
      expect(game.progress.collection[id]?.hasBloomed).toBe(true)
    },
  )

  test('completes rescues', () => {
    expect(plants.filter((plant) => plant.status === 'departed').length).toBeGreaterThan(10)
  })

  test('earns enough coins for every item', () => {
    expect(ITEMS.filter(({ id }) => !isItemOwned(game, id))).toEqual([])
  })

  test('keeps the save under 5 MB with 30 plants', () => {
    expect(getOwnPlants(game)).toHaveLength(SHELF_SIZE)
    expect(saveBytes).toBeLessThan(5_000_000)
  })
})
