import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useRoomContents } from '@/components/use-room-contents'
import { RoomScene } from '@/graphics/room/RoomScene'
import { getRoomViewport, getViewportRect } from '@/graphics/room/room-geometry'
import { ROOM_HEIGHT, ROOM_WIDTH } from '@/graphics/room/room-layout'
import { useSceneTime } from '@/graphics/use-scene-time'
import { getRoomPreview, type RoomPreviewItem } from '../room-preview'
import { PreviewFrame } from './PreviewFrame'

const WINDOW_HEIGHT_RATIO = 0.36
/** Points per art pixel. A wallpaper is shown at the scale that fits the whole wall instead. */
const CLOSE_UP_SCALE = 2
const MAX_SCALE = 2.5
/** Points between an item and the outline that marks it. */
const MARKER_PADDING = 6

interface RoomPreviewProps {
  item: RoomPreviewItem
  label: string
}

/** The offset that centres `center` in `visibleSize` without passing either end of `totalSize`. */
function getCropOffset(center: number, visibleSize: number, totalSize: number): number {
  return Math.max(0, Math.min(Math.round(center - visibleSize / 2), totalSize - visibleSize))
}

/** The player's room with `item` in it, cropped to the area around the item. */
export function RoomPreview({ item, label }: RoomPreviewProps): ReactElement {
  const time = useSceneTime()
  const { contents, frame } = getRoomPreview(useRoomContents(), item)
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO)
  const minWidth = item.kind === 'wallpaper' ? 0 : ROOM_WIDTH * CLOSE_UP_SCALE

  return (
    <PreviewFrame label={label} height={height}>
      {(width) => {
        const viewport = getRoomViewport(Math.max(width, minWidth), ROOM_HEIGHT * MAX_SCALE)
        const rect = getViewportRect(frame, viewport)
        const left = -getCropOffset(rect.x + rect.width / 2, width, viewport.width)
        const top = -getCropOffset(rect.y + rect.height / 2, height, viewport.height)
        return (
          <View className="absolute" style={{ left, top, width: viewport.width }}>
            <RoomScene {...contents} viewport={viewport} time={time} />
            {(item.kind === 'decor' || item.kind === 'humidifier') && (
              <View
                className="absolute rounded-md border-[3px] border-coin"
                style={{
                  left: rect.x - MARKER_PADDING,
                  top: rect.y - MARKER_PADDING,
                  width: rect.width + 2 * MARKER_PADDING,
                  height: rect.height + 2 * MARKER_PADDING,
                }}
              />
            )}
          </View>
        )
      }}
    </PreviewFrame>
  )
}
