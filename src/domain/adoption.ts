import { DEFAULT_POT_ID, getItemsOfKind, type ItemOfKind } from '@/content/items'
import type { Placement } from '@/content/room-slots'
import { getSpecies, type SpeciesId, STARTER_SPECIES_ID } from '@/content/species'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { createEnvironment, findComfortablePlacement, getLight } from './environment'
import { type GameState, setPlants } from './game-state'
import { isItemOwned } from './inventory'
import { PERSONALITIES, type Plant } from './plant'
import { parsePlantName } from './plant-name'
import { pickOption, type RandomSource } from './random'
import { assignPlantSlot, setRoom } from './room-layout'

export type PlantIdentity = Pick<Plant, 'id' | 'speciesId' | 'name' | 'personality'>

interface NewPlantOptions extends PlantIdentity {
  placement: Placement
  light: number
  now: number
}

/** A seedling whose meters make the first tap of each care action right. */
export function createPlant({ now, ...options }: NewPlantOptions): Plant {
  return {
    id: options.id,
    speciesId: options.speciesId,
    name: options.name,
    personality: options.personality,
    status: 'active',
    stage: 0,
    stageProgress: 0,
    moisture: 40,
    humidity: getSpecies(options.speciesId).humidityNeed - 10,
    nutrients: 35,
    dust: 20,
    light: options.light,
    health: 100,
    rootRot: false,
    blooming: false,
    isRescue: false,
    rescueHealedDays: 0,
    placement: options.placement,
    potId: DEFAULT_POT_ID,
    infestations: [],
    parentId: null,
    createdAt: now,
    lastTickAt: now,
    lastCuttingAt: null,
    endedAt: null,
    ageHours: 0,
    hourRemainderMs: 0,
    rootRotHours: 0,
    bloomHours: 0,
    healedHours: 0,
    petReachHours: 0,
    damage: {},
    healthHistory: [],
  }
}

/** A seedling in a placement of the player's room that is inside its light band. */
export function createPlacedPlant(state: GameState, identity: PlantIdentity): Plant {
  const environment = createEnvironment(state)
  const placement = findComfortablePlacement(identity.speciesId, environment) ?? 'window'
  const light = getLight(placement, environment.season, true)
  return createPlant({ ...identity, placement, light, now: state.clock.now })
}

/** Adds the new `plant` to the game, in a slot out of the pet's reach if one is free. */
export function addPlant(state: GameState, plant: Plant): GameState {
  return setRoom(setPlants(state, [plant]), assignPlantSlot(state.room, plant))
}

/** The Shop item that unlocks `speciesId`, if it is a rare species. */
export function findUnlockItem(speciesId: SpeciesId): ItemOfKind<'species'> | undefined {
  return getItemsOfKind('species').find((item) => item.id === speciesId)
}

export function isSpeciesUnlocked(
  state: Pick<GameState, 'ownedItems'>,
  speciesId: SpeciesId,
): boolean {
  const unlockItem = findUnlockItem(speciesId)
  return !unlockItem || isItemOwned(state, unlockItem.id)
}

export function hasActivePlant(state: Pick<GameState, 'plants'>): boolean {
  for (const plant of state.plants.values()) if (plant.status === 'active') return true
  return false
}

/** The first adoption is free, and so is the starter whenever no plant is active. */
export function getAdoptionPrice(state: GameState, speciesId: SpeciesId): number {
  if (state.progress.counters.adoptions === 0) return 0
  if (speciesId === STARTER_SPECIES_ID && !hasActivePlant(state)) return 0
  return getSpecies(speciesId).priceCoins
}

/** `plantId` is created once for each form, so a repeated submission adopts one plant. */
export function adoptPlant(
  state: GameState,
  { plantId, speciesId, name }: { plantId: string; speciesId: SpeciesId; name: string },
  random: RandomSource,
): ActionResult {
  if (state.plants.has(plantId)) return refuseAction('alreadyDone')
  if (!isSpeciesUnlocked(state, speciesId)) return refuseAction('speciesLocked')
  const parsedName = parsePlantName(name)
  if (!parsedName.ok) return parsedName
  const price = getAdoptionPrice(state, speciesId)
  if (price > state.coins) return refuseAction('insufficientCoins')

  const personality = pickOption(PERSONALITIES, random.getRandom())
  const plant = createPlacedPlant(state, {
    id: plantId,
    speciesId,
    name: parsedName.name,
    personality,
  })
  const nextState = addPlant({ ...state, coins: state.coins - price }, plant)
  return acceptAction(nextState, [{ type: 'adopted', at: state.clock.now, plant }])
}
