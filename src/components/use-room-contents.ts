import { useMemo } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { PLANT_SLOT_IDS } from '@/content/room-slots'
import { getAppearance } from '@/domain/appearance'
import { isItemOwned } from '@/domain/inventory'
import type { RoomContents } from '@/graphics/room/RoomScene'
import { useGame } from '@/store/game-context'
import { useRoomAmbience } from './use-room-ambience'

/** The player's room, as props for `RoomScene`. */
export function useRoomContents(): RoomContents {
  const ambience = useRoomAmbience()
  const { windowSide, petId, isPetSad, decorSlots } = useGame((game) => game.room)
  const hasHumidifier = useGame((game) => isItemOwned(game, 'humidifier'))
  const occupants = useGame(
    useShallow((game) =>
      PLANT_SLOT_IDS.map((slotId) => game.plants.get(game.room.plantSlots[slotId] ?? '')),
    ),
  )
  const plants = useMemo(
    () =>
      Object.fromEntries(
        PLANT_SLOT_IDS.flatMap((slotId, index) => {
          const plant = occupants[index]
          return plant ? [[slotId, getAppearance(plant)]] : []
        }),
      ),
    [occupants],
  )
  return { ...ambience, windowSide, petId, isPetSad, hasHumidifier, plants, decor: decorSlots }
}
