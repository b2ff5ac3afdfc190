import { Group } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import type { DecorId } from '@/content/items'
import {
  DECOR_SLOT_IDS,
  type DecorSlotId,
  PLANT_SLOT_IDS,
  type PlantSlotId,
} from '@/content/room-slots'
import type { PlantAppearance } from '@/domain/appearance'
import type { WindowSide } from '@/domain/game-state'
import { POT_BASE_Y } from '../plant/geometry'
import { PlantLayer } from '../plant/PlantLayer'
import { DecorLayer } from '../sprites/DecorLayer'
import { HumidifierLayer } from '../sprites/HumidifierLayer'
import { ContactShadow } from './ContactShadow'
import { ImageLayer } from './ImageLayer'
import { getDecorFrame, getPlantFrame, mirrorRect } from './room-geometry'
import { SLOT_FILLER_IMAGES } from './room-images'
import { HUMIDIFIER_FRAME, PLANT_ANCHORS } from './room-layout'

const FILLERS_BY_SLOT: Partial<Record<PlantSlotId, number>> = SLOT_FILLER_IMAGES

const BACK_TO_FRONT_SLOT_IDS = [...PLANT_SLOT_IDS].sort(
  (first, second) => PLANT_ANCHORS[first].y - PLANT_ANCHORS[second].y,
)

export interface RoomItemsProps {
  windowSide: WindowSide
  plants: Readonly<Partial<Record<PlantSlotId, PlantAppearance>>>
  decor: Readonly<Partial<Record<DecorSlotId, DecorId>>>
  hasHumidifier: boolean
  /** Closes the plants' eyes; `RoomScene` also turns the room's lights out. */
  isNightMode?: boolean
  time: SharedValue<number>
}

/** Decor and plants at their slots. Positions follow `windowSide`; sprites are never flipped. */
export function RoomItems({
  windowSide,
  plants,
  decor,
  hasHumidifier,
  isNightMode = false,
  time,
}: RoomItemsProps): ReactNode {
  const humidifierFrame = mirrorRect(HUMIDIFIER_FRAME, windowSide)
  return (
    <>
      {hasHumidifier && <HumidifierLayer x={humidifierFrame.x} y={humidifierFrame.y} time={time} />}
      {DECOR_SLOT_IDS.map((slotId) => {
        const decorId = decor[slotId]
        const { x, y } = getDecorFrame(slotId, windowSide)
        return decorId && <DecorLayer key={slotId} decorId={decorId} x={x} y={y} time={time} />
      })}
      {BACK_TO_FRONT_SLOT_IDS.map((slotId) => {
        const appearance = plants[slotId]
        const { x, y, width } = getPlantFrame(slotId, windowSide)
        const filler = FILLERS_BY_SLOT[slotId]
        if (!appearance)
          return filler !== undefined && <ImageLayer key={slotId} source={filler} x={x} y={y} />
        return (
          <Group key={slotId}>
            <ContactShadow centerX={x + width / 2} baselineY={y + POT_BASE_Y} />
            <PlantLayer x={x} y={y} appearance={appearance} isAsleep={isNightMode} time={time} />
          </Group>
        )
      })}
    </>
  )
}
