import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { PotId } from '@/content/items'
import { FACE_RECT, PLANT_SIZE, POT_RECT } from './geometry'
import { getPotLayers } from './plant-layers'
import { SheetCell } from './SheetCell'
import { FACE_SHEET } from './sheet-layout'

interface PotSpriteProps {
  potId: PotId
  /** The side of the square, in points. */
  size: number
}

/** An empty, smiling pot that fills its box. It is hidden from screen readers. */
export function PotSprite({ potId, size }: PotSpriteProps): ReactElement {
  const layers = getPotLayers({ potId, personality: 'cheerful', mood: 'content' }, false)
  const scale = size / POT_RECT.width

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <SheetCell
        source={layers.potImage}
        sheetSize={{ width: PLANT_SIZE, height: PLANT_SIZE }}
        cell={POT_RECT}
        x={0}
        y={0}
        scale={scale}
      />
      <SheetCell
        source={layers.faceSheet.enlarged}
        sheetSize={FACE_SHEET}
        cell={layers.faceCell}
        x={FACE_RECT.x - POT_RECT.x}
        y={FACE_RECT.y - POT_RECT.y}
        scale={scale}
      />
    </View>
  )
}
