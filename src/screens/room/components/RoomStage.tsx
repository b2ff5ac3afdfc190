import type { ComponentRef, ReactElement, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useRoomContents } from '@/components/use-room-contents'
import { RoomScene } from '@/graphics/room/RoomScene'
import type { RoomViewport } from '@/graphics/room/room-geometry'
import { useSceneTime } from '@/graphics/use-scene-time'
import { useGame } from '@/store/game-context'
import { findItemSlot, getOccupant, SLOT_IDS, type SlotId } from '../room-item'
import { getSlotRect } from '../slot-targets'
import type { Selection } from '../use-selection'
import { useSlotFits } from '../use-slot-fits'
import { PetButton } from './PetButton'
import { SlotButton } from './SlotButton'

interface RoomStageProps {
  ref: Ref<ComponentRef<typeof View>>
  viewport: RoomViewport
  selection: Selection
}

function omitSlot<Slots extends object>(slots: Slots, slotId: SlotId | null): Slots {
  return slotId ? { ...slots, [slotId]: undefined } : slots
}

/** The scene, with a control over each slot and over the pet. */
export function RoomStage({ ref, viewport, selection }: RoomStageProps): ReactElement {
  const { t } = useTranslation(['room', 'items', 'common'])
  const contents = useRoomContents()
  const room = useGame((game) => game.room)
  const time = useSceneTime()
  const pettedAtMs = useSharedValue(Number.NEGATIVE_INFINITY)
  const { item, isDragging } = selection
  const fits = useSlotFits(item)
  const draggedSlotId = item && isDragging ? findItemSlot(room, item) : null

  return (
    <View ref={ref} collapsable={false}>
      <View
        accessible
        role="img"
        aria-label={t('sceneDescription', {
          wallpaper: t(`items:${room.wallpaperId}.name`),
          season: t(`common:seasons.${contents.season}`),
        })}
        className="overflow-hidden rounded-card bg-inset"
      >
        <RoomScene
          {...contents}
          plants={omitSlot(contents.plants, draggedSlotId)}
          decor={omitSlot(contents.decor, draggedSlotId)}
          viewport={viewport}
          time={time}
          pettedAtMs={pettedAtMs}
        />
      </View>
      {SLOT_IDS.map((slotId) => (
        <SlotButton
          key={slotId}
          slotId={slotId}
          rect={getSlotRect(slotId, room.windowSide, viewport)}
          occupant={getOccupant(room, slotId)}
          fit={fits.get(slotId)}
          selection={selection}
        />
      ))}
      {room.petId && !item && (
        <PetButton
          petId={room.petId}
          isSad={room.isPetSad}
          viewport={viewport}
          time={time}
          pettedAtMs={pettedAtMs}
        />
      )}
    </View>
  )
}
