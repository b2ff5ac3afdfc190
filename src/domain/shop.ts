import { type DecorZone, getItem, type Item, type ItemId } from '@/content/items'
import { DECOR_SLOT_IDS, DECOR_SLOTS, type DecorSlotId } from '@/content/room-slots'
import { getSpecies } from '@/content/species'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { checkpointPlants } from './checkpoint'
import type { GameState, Room } from './game-state'
import { isItemOwned } from './inventory'
import { setRoom } from './room-layout'

export type ItemStatus = 'owned' | 'lampRequired' | 'insufficientCoins' | 'available'

export function getMissingCoins({ coins }: Pick<GameState, 'coins'>, itemId: ItemId): number {
  return Math.max(0, getItem(itemId).priceCoins - coins)
}

export function findFreeDecorSlot(
  decorSlots: Room['decorSlots'],
  zone: DecorZone,
): DecorSlotId | undefined {
  return DECOR_SLOT_IDS.find((slotId) => DECOR_SLOTS[slotId].zone === zone && !decorSlots[slotId])
}

/** A bright species needs the lamp in winter, so its unlock needs the lamp first. */
export function getItemStatus(
  state: Pick<GameState, 'ownedItems' | 'coins'>,
  itemId: ItemId,
): ItemStatus {
  const item: Item = getItem(itemId)
  if (isItemOwned(state, itemId)) return 'owned'
  const needsLamp = item.kind === 'species' && getSpecies(item.id).lightNeed === 'bright'
  if (needsLamp && !isItemOwned(state, 'grow-lamp')) return 'lampRequired'
  return getMissingCoins(state, itemId) > 0 ? 'insufficientCoins' : 'available'
}

/** Buys an item and puts it to use. A pet waits for `choosePet`, which has the toxic warning. */
export function buyItem(state: GameState, { itemId }: { itemId: ItemId }): ActionResult {
  const status = getItemStatus(state, itemId)
  if (status !== 'available') return refuseAction(status === 'owned' ? 'alreadyDone' : status)

  const item: Item = getItem(itemId)
  const paidState = {
    ...state,
    coins: state.coins - item.priceCoins,
    ownedItems: [...state.ownedItems, { itemId, kind: item.kind, acquiredAt: state.clock.now }],
  }
  return acceptAction(installItem(paidState, item))
}

function installItem(state: GameState, item: Item): GameState {
  const { room } = state
  switch (item.kind) {
    case 'wallpaper':
      return setRoom(state, { ...room, wallpaperId: item.id })
    case 'lamp':
      return setRoom(state, { ...room, lampOn: true })
    case 'humidifier':
      return checkpointPlants(state)
    case 'decor': {
      const slotId = findFreeDecorSlot(room.decorSlots, item.zone)
      if (!slotId) return state
      return setRoom(state, { ...room, decorSlots: { ...room.decorSlots, [slotId]: item.id } })
    }
    default:
      return state
  }
}
