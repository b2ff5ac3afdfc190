import { type DecorId, getItem, type PetId, type WallpaperId } from '@/content/items'
import {
  DECOR_SLOT_IDS,
  DECOR_SLOTS,
  type DecorSlotId,
  PLANT_SLOTS,
  type PlantSlotId,
} from '@/content/room-slots'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { type GameState, type Room, setPlants, type WindowSide } from './game-state'
import { isItemOwned } from './inventory'
import { getToxicPlantsInReach } from './pet-reach'
import type { Plant } from './plant'
import { findPlantSlot, refreshLight, removePlantFromSlot, setRoom } from './room-layout'

interface ToxicRisk {
  /** Without it, a change that puts a toxic plant in the pet's reach is refused. */
  isRiskAccepted?: boolean
}

/** Accepts `nextState` unless it newly exposes a pet to a toxic plant without consent. */
function acceptIfPetSafe(state: GameState, nextState: GameState, risk: ToxicRisk): ActionResult {
  const isSamePet = state.room.petId === nextState.room.petId
  const knownIds = isSamePet ? getToxicPlantsInReach(state).map((plant) => plant.id) : []
  const plants = getToxicPlantsInReach(nextState).filter((plant) => !knownIds.includes(plant.id))
  if (plants.length > 0 && !risk.isRiskAccepted) {
    return { ok: false, reason: 'toxicPlantInReach', plants }
  }
  return acceptAction(nextState)
}

function moveIntoSlot(state: GameState, plant: Plant, slotId: PlantSlotId): Plant {
  return refreshLight(state, { ...plant, placement: PLANT_SLOTS[slotId].placement })
}

/**
 * Moves a plant to `slotId`, or to the tray when `slotId` is null. The occupant of `slotId` takes
 * the plant's former slot, or goes to the tray. A plant in the tray keeps its placement.
 */
export function movePlantToSlot(
  state: GameState,
  { plantId, slotId, ...risk }: { plantId: string; slotId: PlantSlotId | null } & ToxicRisk,
): ActionResult {
  const plant = state.plants.get(plantId)
  if (!plant || plant.status === 'departed') return refuseAction('plantNotFound')
  const clearedRoom = removePlantFromSlot(state.room, plantId)
  if (slotId === null) return acceptAction(setRoom(state, clearedRoom))
  if (PLANT_SLOTS[slotId].placement === 'lamp' && !isItemOwned(state, 'grow-lamp')) {
    return refuseAction('lampRequired')
  }

  const plantSlots = { ...clearedRoom.plantSlots, [slotId]: plantId }
  const movedPlants = [moveIntoSlot(state, plant, slotId)]
  const formerSlotId = findPlantSlot(state.room, plantId)
  const occupant = state.plants.get(clearedRoom.plantSlots[slotId] ?? '')
  if (occupant && formerSlotId) {
    plantSlots[formerSlotId] = occupant.id
    movedPlants.push(moveIntoSlot(state, occupant, formerSlotId))
  }
  const nextState = setRoom(setPlants(state, movedPlants), { ...clearedRoom, plantSlots })
  return acceptIfPetSafe(state, nextState, risk)
}

/** Moves decor to `slotId`, or out of the room when it is null. Occupants swap as plants do. */
export function moveDecorToSlot(
  state: GameState,
  { decorId, slotId }: { decorId: DecorId; slotId: DecorSlotId | null },
): ActionResult {
  if (!isItemOwned(state, decorId)) return refuseAction('itemNotOwned')
  if (slotId && DECOR_SLOTS[slotId].zone !== getItem(decorId).zone) {
    return refuseAction('notAvailable')
  }

  const decorSlots = { ...state.room.decorSlots }
  const formerSlotId = DECOR_SLOT_IDS.find((id) => decorSlots[id] === decorId)
  if (formerSlotId) delete decorSlots[formerSlotId]
  if (slotId) {
    const occupantId = decorSlots[slotId]
    if (occupantId && formerSlotId) decorSlots[formerSlotId] = occupantId
    decorSlots[slotId] = decorId
  }
  return updateRoom(state, { decorSlots })
}

export function choosePet(
  state: GameState,
  { petId, ...risk }: { petId: PetId | null } & ToxicRisk,
): ActionResult {
  if (petId && !isItemOwned(state, petId)) return refuseAction('itemNotOwned')
  return acceptIfPetSafe(state, setRoom(state, { ...state.room, petId }), risk)
}

export function chooseWallpaper(
  state: GameState,
  { wallpaperId }: { wallpaperId: WallpaperId },
): ActionResult {
  if (!isItemOwned(state, wallpaperId)) return refuseAction('itemNotOwned')
  return updateRoom(state, { wallpaperId })
}

export function switchLamp(state: GameState, { lampOn }: { lampOn: boolean }): ActionResult {
  if (!isItemOwned(state, 'grow-lamp')) return refuseAction('lampRequired')
  return updateRoom(state, { lampOn })
}

export function chooseWindowSide(
  state: GameState,
  { windowSide }: { windowSide: WindowSide },
): ActionResult {
  return updateRoom(state, { windowSide })
}

function updateRoom(state: GameState, changes: Partial<Room>): ActionResult {
  return acceptAction(setRoom(state, { ...state.room, ...changes }))
}
