import { createTestPlant, createTestState, TEST_NOW } from '@test/factories'
import { createFakeRandom } from '@test/fakes/random'
import { SPECIES_IDS, type SpeciesId } from '@/content/species'
import { adoptPlant, getAdoptionPrice } from '../adoption'
import { DAY_MS } from '../calendar'
import { getDiscomforts } from '../comfort'
import { getCuttingStatus, takeCutting } from '../cutting'
import type { GameState } from '../game-state'
import { deletePlant } from '../plant-edits'
import { expectAccepted, getPlant, WINTER } from './helpers'

const adopt = (state: GameState, speciesId: SpeciesId) =>
  adoptPlant(state, { plantId: 'adopted', speciesId, name: 'Fern' }, createFakeRandom())

describe('adoption', () => {
  const plants = [createTestPlant()]

  test('is free for the first plant of any unlocked species', () => {
    expect(getAdoptionPrice(createTestState(), 'monstera')).toBe(0)
  })

  test('is free for only the starter once no plant is active', () => {
    const state = createTestState({ plants: [createTestPlant({ status: 'dead' })] })
    expect([getAdoptionPrice(state, 'pothos'), getAdoptionPrice(state, 'monstera')]).toEqual([
      0, 45,
    ])
  })

  test('debits the price', () => {
    expect(
      expectAccepted(adopt(createTestState({ plants, coins: 50 }), 'monstera')).state.coins,
    ).toBe(5)
  })

  test('is refused without enough coins', () => {
    expect(adopt(createTestState({ plants, coins: 44 }), 'monstera')).toEqual({
      ok: false,
      reason: 'insufficientCoins',
    })
  })

  test('is refused for a locked species', () => {
    expect(adopt(createTestState(), 'moth-orchid')).toEqual({ ok: false, reason: 'speciesLocked' })
  })

  test('is refused when the same form is submitted again', () => {
    const { state } = expectAccepted(adopt(createTestState({ coins: 100 }), 'pothos'))
    expect(adopt(state, 'pothos')).toEqual({ ok: false, reason: 'alreadyDone' })
  })

  test.each(SPECIES_IDS)('starts a %s inside every band, in winter too', (speciesId) => {
    const ownedItemIds = [
      'grow-lamp',
      'hoya',
      'string-of-pearls',
      'fiddle-leaf-fig',
      'moth-orchid',
    ] as const
    const { state } = expectAccepted(adopt(createTestState({ ownedItemIds }, WINTER), speciesId))
    expect(getDiscomforts(getPlant(state, 'adopted'))).toEqual([])
  })

  test('keeps a toxic plant off the windowsill while there is a cat', () => {
    const { state } = expectAccepted(adopt(createTestState({ room: { petId: 'cat' } }), 'monstera'))
    expect(state.room.plantSlots).toEqual({ 'hook-1': 'adopted' })
  })
})

describe('cuttings', () => {
  const parent = createTestPlant({ stage: 3, health: 80 })
  const cutState = expectAccepted(
    takeCutting(
      createTestState({ plants: [parent] }),
      { plantId: parent.id, name: 'Fern Jr.' },
      createFakeRandom(),
    ),
  ).state

  test('are seedlings of the same species', () => {
    expect([...cutState.plants.values()][1]).toMatchObject({
      speciesId: 'pothos',
      stage: 0,
      parentId: parent.id,
    })
  })

  test.each([
    [{ stage: 2 }, 'tooYoung'],
    [{ health: 79 }, 'tooWeak'],
    [{ lastCuttingAt: TEST_NOW - 7 * DAY_MS + 1 }, 'coolingDown'],
    [{ lastCuttingAt: TEST_NOW - 7 * DAY_MS }, 'ready'],
  ] as const)('from a plant with %j are %s', (overrides, status) => {
    expect(getCuttingStatus({ ...parent, ...overrides }, TEST_NOW).status).toBe(status)
  })

  test('outlive a deleted parent', () => {
    const { state } = expectAccepted(deletePlant(cutState, { plantId: parent.id }))
    expect([...state.plants.values()]).toMatchObject([{ name: 'Fern Jr.', parentId: null }])
  })
})
