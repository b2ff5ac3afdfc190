import { PLANT_SLOT_IDS } from '@/content/room-slots'
import { getLightFit, getPetReach, type LightFit, type PetReach } from '@/domain/slot-fit'
import { useGame } from '@/store/game-context'
import { useEnvironment } from '@/store/use-environment'
import type { RoomItem, SlotId } from './room-item'

export interface SlotFit {
  light: LightFit
  /** Null when there is no pet. */
  reach: PetReach | null
}

/** How each plant slot suits `item`. Empty unless `item` is a plant. */
export function useSlotFits(item: RoomItem | null): ReadonlyMap<SlotId, SlotFit> {
  const environment = useEnvironment()
  const petId = useGame((game) => game.room.petId)
  const speciesId = useGame((game) =>
    item?.kind === 'plant' ? game.plants.get(item.id)?.speciesId : undefined,
  )
  if (!speciesId) return new Map()
  return new Map(
    PLANT_SLOT_IDS.map((slotId) => [
      slotId,
      {
        light: getLightFit(speciesId, slotId, environment),
        reach: petId && getPetReach(speciesId, slotId, petId),
      },
    ]),
  )
}
