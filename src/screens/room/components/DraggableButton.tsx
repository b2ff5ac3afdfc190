import { type ReactElement, useRef } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { scheduleOnRN } from 'react-native-worklets'
import type { RoomItem } from '../room-item'
import { type DropZone, findDropTarget } from '../slot-targets'
import type { Selection } from '../use-selection'

/** In points: less than the distance at which a scroll view claims the touch. */
const ACTIVATION_DISTANCE = 6
const ACTIVATION_RANGE: [number, number] = [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]

interface DraggableButtonProps extends PressableProps {
  /** Null disables the gesture. */
  item: RoomItem | null
  selection: Selection
  /** `up` leaves horizontal movement to the list around the button. */
  direction: 'any' | 'up'
  onPress(): void
}

/** A button that can also be dragged to a drop zone. The gesture runs on the UI thread. */
export function DraggableButton({
  item,
  selection,
  direction,
  onPress,
  ...pressableProps
}: DraggableButtonProps): ReactElement {
  const { pointer, dropZones } = selection.dragValues
  const isPressIgnored = useRef(false)
  const startDrag = (): void => {
    isPressIgnored.current = true
    if (item) selection.startDrag(item)
  }
  const endDrag = (target: DropZone['target'] | null): void => {
    // The release that ends a drag can also arrive as a press, within the same task.
    setTimeout(() => {
      isPressIgnored.current = false
    })
    if (item) selection.endDrag(item, target)
  }
  const gesture = usePanGesture({
    activeOffsetX: direction === 'any' ? ACTIVATION_RANGE : undefined,
    activeOffsetY: direction === 'any' ? ACTIVATION_RANGE : -ACTIVATION_DISTANCE,
    failOffsetX: direction === 'any' ? undefined : ACTIVATION_RANGE,
    enabled: item !== null,
    onActivate: ({ absoluteX, absoluteY }) => {
      pointer.set({ x: absoluteX, y: absoluteY })
      scheduleOnRN(startDrag)
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      pointer.set({ x: absoluteX, y: absoluteY })
    },
    onDeactivate: ({ absoluteX, absoluteY, canceled }) => {
      const target = findDropTarget(dropZones.get(), { x: absoluteX, y: absoluteY })
      scheduleOnRN(endDrag, canceled ? null : target)
    },
  })
  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        role="button"
        {...pressableProps}
        onPress={() => isPressIgnored.current || onPress()}
      />
    </GestureDetector>
  )
}
