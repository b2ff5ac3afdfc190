import { type ComponentRef, type ReactElement, useLayoutEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import type { Point } from '@/graphics/room/room-layout'
import type { RoomItem } from '../room-item'
import { ItemPicture } from './ItemPicture'

const SIZE = 96
/** The picture is drawn mostly above the pointer, where the finger does not hide it. */
const POINTER_OFFSET_Y = SIZE * 0.8

interface DragPreviewProps {
  item: RoomItem
  /** In window points. */
  pointer: SharedValue<Point>
}

/** The picture that follows the pointer during a drag. */
export function DragPreview({ item, pointer }: DragPreviewProps): ReactElement {
  const layerRef = useRef<ComponentRef<typeof View>>(null)
  const [origin, setOrigin] = useState<Point | null>(null)
  useLayoutEffect(
    () => layerRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y })),
    [],
  )
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }))

  return (
    <View ref={layerRef} collapsable={false} className="pointer-events-none absolute inset-0">
      {origin && (
        <Animated.View
          style={[
            { position: 'absolute', left: -origin.x - SIZE / 2, top: -origin.y - POINTER_OFFSET_Y },
            pointerStyle,
          ]}
        >
          <View className="items-center justify-end" style={{ width: SIZE, height: SIZE }}>
            <ItemPicture item={item} size={SIZE} />
          </View>
        </Animated.View>
      )}
    </View>
  )
}
