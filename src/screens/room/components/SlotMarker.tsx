import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/theme/theme-context'
import type { SlotId } from '../room-item'
import type { DragValues } from '../use-selection'
import type { SlotFit } from '../use-slot-fits'
import { DropHighlight } from './DropHighlight'
import { FitIcon } from './FitIcon'

const ICON_SIZE = 20
const BORDER_RADIUS = 16

interface SlotMarkerProps {
  slotId: SlotId
  fit: SlotFit | undefined
  /** The slot holds the item that is being moved. */
  isSource: boolean
  isEmpty: boolean
  dragValues: DragValues
}

/** Outlines a slot that the selected item can move to, with icons for light and pet reach. */
export function SlotMarker({
  slotId,
  fit,
  isSource,
  isEmpty,
  dragValues,
}: SlotMarkerProps): ReactElement {
  const { shadows } = useTheme()
  return (
    <View className="pointer-events-none flex-1 items-center">
      {isEmpty && <View className="absolute inset-0 rounded-md bg-card opacity-40" />}
      <DropHighlight target={slotId} dragValues={dragValues} borderRadius={BORDER_RADIUS} />
      <View
        className={`absolute inset-0 rounded-md border ${isSource ? 'border-gold' : 'border-primary'}`}
      >
        <View
          className={`flex-1 rounded-md ${isSource ? 'border-4 border-coin' : 'border-2 border-card'}`}
        />
      </View>
      {fit && (
        <View className="-mt-2.5 flex-row gap-0.5 rounded-full bg-card p-0.5" style={shadows.card}>
          <FitIcon fit={fit.light} size={ICON_SIZE} />
          {fit.reach && fit.reach !== 'none' && <FitIcon fit={fit.reach} size={ICON_SIZE} />}
        </View>
      )}
    </View>
  )
}
