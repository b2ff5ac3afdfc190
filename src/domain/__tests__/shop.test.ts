import { createTestState, TEST_NOW } from '@test/factories'
import { ITEMS, type ItemId } from '@/content/items'
import type { GameState } from '../game-state'
import { buyItem, getItemStatus, getMissingCoins } from '../shop'

function getStateAfterPurchase(state: GameState, itemId: ItemId): GameState {
  const result = buyItem(state, { itemId })
  if (!result.ok) throw new Error(`buyItem refused ${itemId}: ${result.reason}`)
  return result.state
}

test.each(ITEMS.filter(({ priceCoins }) => priceCoins > 0))(
  '$id costs exactly $priceCoins coins',
  ({ id, kind, priceCoins }) => {
    const ownedItemIds: ItemId[] = kind === 'species' ? ['grow-lamp'] : []
    const state = getStateAfterPurchase(createTestState({ coins: priceCoins, ownedItemIds }), id)
    expect(state.coins).toBe(0)
    expect(state.ownedItems).toContainEqual({ itemId: id, kind, acquiredAt: TEST_NOW })
  },
)

test('a balance one coin below the price is refused', () => {
  const state = createTestState({ coins: 49 })
  expect(getMissingCoins(state, 'teacup')).toBe(1)
  expect(buyItem(state, { itemId: 'teacup' })).toEqual({ ok: false, reason: 'insufficientCoins' })
})

test.each(['teacup', 'terracotta'] as const)('the owned item %s is not sold again', (itemId) => {
  const state = createTestState({ coins: 500, ownedItemIds: ['teacup'] })
  expect(buyItem(state, { itemId })).toEqual({ ok: false, reason: 'alreadyDone' })
})

test('a bright species is locked until the lamp is owned', () => {
  const state = createTestState({ coins: 500 })
  expect(buyItem(state, { itemId: 'fiddle-leaf-fig' })).toEqual({
    ok: false,
    reason: 'lampRequired',
  })
  expect(getItemStatus(getStateAfterPurchase(state, 'grow-lamp'), 'fiddle-leaf-fig')).toBe(
    'available',
  )
})

test('a bought wallpaper is applied', () => {
  const state = getStateAfterPurchase(createTestState({ coins: 500 }), 'jungle')
  expect(state.room.wallpaperId).toBe('jungle')
})

test('a bought lamp is switched on', () => {
  expect(getStateAfterPurchase(createTestState({ coins: 500 }), 'grow-lamp').room.lampOn).toBe(true)
})

test('bought decor fills the free slots of its zone and replaces nothing', () => {
  const itemIds: ItemId[] = ['candle', 'teapot', 'radio']
  const state = itemIds.reduce(getStateAfterPurchase, createTestState({ coins: 500 }))
  expect(state.room.decorSlots).toEqual({
    'decor-surface-1': 'candle',
    'decor-surface-2': 'teapot',
  })
  expect(getItemStatus(state, 'radio')).toBe('owned')
})

test('a bought pet stays out of the room until it is chosen', () => {
  expect(getStateAfterPurchase(createTestState({ coins: 500 }), 'cat').room.petId).toBeNull()
})
