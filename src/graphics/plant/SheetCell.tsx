import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import type { Rect } from './sheet-layout'

interface SheetCellProps {
  source: number
  sheetSize: { width: number; height: number }
  cell: Rect
  x: number
  y: number
  /** Points per art pixel. Every other measurement is in art pixels. */
  scale: number
}

/** One cell of a sprite sheet, positioned absolutely in its parent. */
export function SheetCell({ source, sheetSize, cell, x, y, scale }: SheetCellProps): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        overflow: 'hidden',
        left: x * scale,
        top: y * scale,
        width: cell.width * scale,
        height: cell.height * scale,
      }}
    >
      <Image
        source={source}
        fadeDuration={0}
        style={{
          position: 'absolute',
          left: -cell.x * scale,
          top: -cell.y * scale,
          width: sheetSize.width * scale,
          height: sheetSize.height * scale,
        }}
      />
    </View>
  )
}
