import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Pest } from '@/domain/plant'
import { OVERLAY_SIZE } from '../plant/geometry'
import { SHEET_IMAGES } from '../plant/plant-images'
import { SheetCell } from '../plant/SheetCell'
import { getOverlayCell, OVERLAY_SHEET } from '../plant/sheet-layout'

/** A decorative picture of `pest`, at `scale` points per art pixel. */
export function PestSprite({ pest, scale }: { pest: Pest; scale: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: OVERLAY_SIZE * scale, height: OVERLAY_SIZE * scale }}>
      <SheetCell
        source={SHEET_IMAGES.overlays.enlarged}
        sheetSize={OVERLAY_SHEET}
        cell={getOverlayCell(pest, 0)}
        x={0}
        y={0}
        scale={scale}
      />
    </View>
  )
}
