import { createTestPlant, createTestState } from '@test/factories'
import type { PlantSlotId } from '@/content/room-slots'
import type { GameState, Room } from '../game-state'
import { choosePet, moveDecorToSlot, movePlantToSlot, switchLamp } from '../room'
import { advanceHours, expectAccepted, getPlant } from './helpers'

const toxicPlant = createTestPlant({ moisture: 80 })
const safePlant = createTestPlant({ id: 'safe', speciesId: 'pilea' })

function createRoomState(room: Partial<Room>) {
  const ownedItemIds = ['cat', 'dog', 'grow-lamp', 'humidifier', 'candle', 'radio'] as const
  return createTestState({ plants: [toxicPlant, safePlant], ownedItemIds, room })
}

function moveToxicPlant(state: GameState, slotId: PlantSlotId) {
  return expectAccepted(
    movePlantToSlot(state, { plantId: toxicPlant.id, slotId, isRiskAccepted: true }),
  ).state
}

describe('the toxic warning', () => {
  const warning = { ok: false, reason: 'toxicPlantInReach', plants: [{ id: toxicPlant.id }] }

  test('precedes a move into reach', () => {
    const state = createRoomState({ petId: 'cat' })
    expect(movePlantToSlot(state, { plantId: toxicPlant.id, slotId: 'sill-1' })).toMatchObject(
      warning,
    )
  })

  test('precedes a swap that puts the other plant in reach', () => {
    const state = createRoomState({
      petId: 'cat',
      plantSlots: { 'shelf-1': toxicPlant.id, 'sill-1': 'safe' },
    })
    expect(movePlantToSlot(state, { plantId: 'safe', slotId: 'shelf-1' })).toMatchObject(warning)
  })

  test('precedes choosing a pet that reaches a toxic plant', () => {
    const state = createRoomState({ petId: 'dog', plantSlots: { 'floor-2': toxicPlant.id } })
    expect(choosePet(state, { petId: 'cat' })).toMatchObject(warning)
  })

  test('is not given for the windowsill with a dog', () => {
    const state = createRoomState({ petId: 'dog' })
    expect(movePlantToSlot(state, { plantId: toxicPlant.id, slotId: 'sill-1' }).ok).toBe(true)
  })
})

describe('a toxic plant in reach', () => {
  const state = createRoomState({ petId: 'cat', plantSlots: { 'floor-2': toxicPlant.id } })
  const nibbledState = advanceHours(state, 6).state

  test('is unharmed after 5 hours', () => {
    expect(getPlant(advanceHours(state, 5).state).health).toBe(100)
  })

  test('loses 20 health after 6 hours', () => {
    expect(getPlant(nibbledState).health).toBe(80)
  })

  test('is nibbled once in one stay', () => {
    expect(advanceHours(state, 48).events.filter(({ type }) => type === 'nibbled')).toHaveLength(1)
  })

  test('is nibbled again in a new stay', () => {
    const returned = moveToxicPlant(moveToxicPlant(nibbledState, 'shelf-1'), 'floor-2')
    expect(advanceHours(returned, 6).events).toMatchObject([{ type: 'nibbled' }])
  })

  test('is nibbled again by another pet', () => {
    const { state: dogState } = expectAccepted(
      choosePet(nibbledState, { petId: 'dog', isRiskAccepted: true }),
    )
    expect(advanceHours(dogState, 6).events).toMatchObject([{ type: 'nibbled' }])
  })

  test('makes the pet sad until it is moved away', () => {
    expect([
      nibbledState.room.isPetSad,
      moveToxicPlant(nibbledState, 'shelf-1').room.isPetSad,
    ]).toEqual([true, false])
  })
})

test('swapped plants take the placement of their new slots', () => {
  const state = moveToxicPlant(
    createRoomState({ plantSlots: { 'shelf-1': toxicPlant.id, 'hook-1': 'safe' } }),
    'hook-1',
  )
  expect([getPlant(state).light, getPlant(state, 'safe').light]).toEqual([80, 40])
})

test('switching the lamp off dims the plants under it', () => {
  const state = moveToxicPlant(createRoomState({ lampOn: true }), 'lamp-1')
  expect(getPlant(expectAccepted(switchLamp(state, { lampOn: false })).state).light).toBe(40)
})

test('decor swaps with the occupant of its new slot', () => {
  const state = createRoomState({
    decorSlots: { 'decor-surface-1': 'candle', 'decor-surface-2': 'radio' },
  })
  const { room } = expectAccepted(
    moveDecorToSlot(state, { decorId: 'candle', slotId: 'decor-surface-2' }),
  ).state
  expect(room.decorSlots).toEqual({ 'decor-surface-1': 'radio', 'decor-surface-2': 'candle' })
})

test('decor is refused outside its zone', () => {
  expect(
    moveDecorToSlot(createRoomState({}), { decorId: 'candle', slotId: 'decor-wall-1' }).ok,
  ).toBe(false)
})
