import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { useHardwareBack } from '@/components/use-hardware-back'
import type { Point } from '@/graphics/room/room-layout'
import type { RoomItem, SlotId } from './room-item'
import type { DropZone } from './slot-targets'

/** The state of a drag, read and written on the UI thread. Coordinates are window points. */
export interface DragValues {
  pointer: SharedValue<Point>
  dropZones: SharedValue<readonly DropZone[]>
}

export interface Selection {
  /** The item that is being moved, by drag or after a tap. */
  item: RoomItem | null
  isDragging: boolean
  dragValues: DragValues
  selectItem(item: RoomItem): void
  clearSelection(): void
  /** Moves `item` to `slotId`, or to the tray when it is null. */
  placeItem(slotId: SlotId | null): void
  startDrag(item: RoomItem): void
  /** A null `target` leaves `item` where it was. */
  endDrag(item: RoomItem, target: DropZone['target'] | null): void
}

export function useSelection(onMove: (item: RoomItem, slotId: SlotId | null) => void): Selection {
  const [state, setState] = useState<{ item: RoomItem; isDragging: boolean } | null>(null)
  const pointer = useSharedValue<Point>({ x: 0, y: 0 })
  const dropZones = useSharedValue<readonly DropZone[]>([])
  const clearSelection = useCallback(() => setState(null), [])

  useHardwareBack(state !== null, clearSelection)
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]))

  return {
    item: state?.item ?? null,
    isDragging: state?.isDragging ?? false,
    dragValues: { pointer, dropZones },
    clearSelection,
    selectItem: (item) => setState({ item, isDragging: false }),
    startDrag: (item) => setState({ item, isDragging: true }),

    placeItem(slotId: SlotId | null): void {
      clearSelection()
      if (state) onMove(state.item, slotId)
    },

    endDrag(item: RoomItem, target: DropZone['target'] | null): void {
      clearSelection()
      dropZones.set([])
      if (target) onMove(item, target === 'tray' ? null : target)
    },
  }
}
