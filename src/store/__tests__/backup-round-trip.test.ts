import { createTestPlant, createTestState } from '@test/factories'
import { createTestStore, type TestStore } from '@test/test-store'
import fc from 'fast-check'
import { ACHIEVEMENTS } from '@/content/achievements'
import { getItemsOfKind, ITEMS } from '@/content/items'
import { DECOR_SLOT_IDS, PLACEMENTS, PLANT_SLOT_IDS } from '@/content/room-slots'
import { SPECIES_IDS } from '@/content/species'
import { claimAchievement } from '@/domain/achievements'
import { adoptPlant } from '@/domain/adoption'
import { DAY_MS, HOUR_MS } from '@/domain/calendar'
import type { Care } from '@/domain/care'
import { careForAllPlants, careForPlant } from '@/domain/care-actions'
import { takeCutting } from '@/domain/cutting'
import { PURCHASE_STATUSES } from '@/domain/game-state'
import { collectGift, enterNightGarden } from '@/domain/night-garden'
import { endPause, PAUSED_INDEFINITELY, startPause } from '@/domain/pause'
import { PESTS } from '@/domain/plant'
import { deletePlant } from '@/domain/plant-edits'
import { settlePurchase, startPurchase } from '@/domain/purchases'
import { answerQuiz, getTodaysQuestion } from '@/domain/quiz'
import { pickOption } from '@/domain/random'
import { acceptRescue } from '@/domain/rescue'
import { choosePet, moveDecorToSlot, movePlantToSlot } from '@/domain/room'
import { updateSettings } from '@/domain/settings'
import { buyItem } from '@/domain/shop'
import { exportBackup, importBackup, pickBackup } from '../backup'
import type { GameStore } from '../game-store'

const CARES: Care[] = [
  ...(['water', 'mist', 'feed', 'wipe', 'repot'] as const).map((type) => ({ type })),
  ...PESTS.map((pest) => ({ type: 'treat' as const, pest })),
  ...PLACEMENTS.map((placement) => ({ type: 'move' as const, placement })),
]

const fractionArbitrary = fc.nat(999).map((value) => value / 1000)
const stepArbitrary = fc.record({
  actionDraw: fractionArbitrary,
  targetDraw: fractionArbitrary,
  optionDraw: fractionArbitrary,
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
  delayMs: fc.oneof(fc.nat(1000), fc.nat(10 * HOUR_MS), fc.nat(20 * HOUR_MS)),
})
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function playStep({ store, services }: TestStore, step: Step): void {
  const { name, targetDraw, optionDraw } = step
  const { dispatch } = store
  services.clock.advance(step.delayMs)
  store.tick()
  const { game } = store.getState()
  const plantId = pickOption([...game.plants.keys()], targetDraw)
  const pick = <Option>(options: readonly Option[]) => pickOption(options, optionDraw)
  const productId = 'coins-handful'
  const actions = [
    () => dispatch(careForAllPlants, undefined),
    () => dispatch(careForAllPlants, undefined),
    () => dispatch(careForPlant, { plantId, care: pick(CARES) }),
    () =>
      dispatch(adoptPlant, {
        plantId: services.random.createId(),
        speciesId: pick(SPECIES_IDS),
        name,
      }),
    () => dispatch(takeCutting, { plantId, name }),
    () => dispatch(acceptRescue, { name }),
    () => dispatch(deletePlant, { plantId }),
    () => dispatch(buyItem, { itemId: pick(ITEMS).id }),
    () =>
      dispatch(movePlantToSlot, { plantId, slotId: pick(PLANT_SLOT_IDS), isRiskAccepted: true }),
    () =>
      dispatch(moveDecorToSlot, {
        decorId: pickOption(getItemsOfKind('decor'), targetDraw).id,
        slotId: pick(DECOR_SLOT_IDS),
      }),
    () => dispatch(choosePet, { petId: pick(['cat', null] as const), isRiskAccepted: true }),
    () =>
      dispatch(answerQuiz, {
        questionId: getTodaysQuestion(game).id,
        chosenIndex: pick([0, 1, 2, 3]),
      }),
    () => {
      services.random.enqueue(0)
      dispatch(enterNightGarden, undefined)
    },
    () => dispatch(collectGift, { visitId: pick(game.visits)?.id }),
    () => dispatch(claimAchievement, { achievementId: pick(ACHIEVEMENTS).id }),
    () => dispatch(startPurchase, { productId }),
    () => dispatch(settlePurchase, { productId, storeTxId: name, status: pick(PURCHASE_STATUSES) }),
    () => dispatch(startPause, { until: pick([game.clock.now + DAY_MS, PAUSED_INDEFINITELY]) }),
    () => dispatch(endPause, undefined),
    () => dispatch(updateSettings, { hemisphere: pick(['north', 'south'] as const) }),
  ]
  pickOption(actions, step.actionDraw)()
}

function readSave(store: GameStore) {
  const { game } = store.getState()
  return { ...game, plants: [...game.plants], journal: store.readJournal() }
}

test('export followed by import restores the save exactly, on this device and on another', async () => {
  const state = createTestState({
    plants: [createTestPlant({ stage: 3, moisture: 80, humidity: 70, nutrients: 70 })],
    coins: 2000,
    ownedItemIds: ['cat', 'grow-lamp'],
  })
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 80, size: 'max' })

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const source = await createTestStore({ state })
      for (const step of steps) playStep(source, step)
      await exportBackup(source.store, source.services)
      const expectedSave = readSave(source.store)
      const target = await createTestStore({ state: createTestState({}, expectedSave.clock.now) })

      for (const { store, services, restart } of [source, target]) {
        services.backupFiles.pickedBytes = source.services.backupFiles.sharedFiles[0]?.bytes ?? null
        const result = await pickBackup(services)
        expect(result).toMatchObject({ ok: true })
        if (result?.ok) expect(importBackup(store, services, result.backup)).toBe(true)
        expect(readSave(store)).toEqual(expectedSave)
        expect(readSave(await restart())).toEqual(expectedSave)
      }
    }),
    { seed: 20_270_414, numRuns: 25 },
  )
}, 60_000)
