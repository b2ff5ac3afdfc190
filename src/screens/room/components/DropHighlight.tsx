import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useTheme } from '@/theme/theme-context'
import { type DropZone, findDropTarget } from '../slot-targets'
import type { DragValues } from '../use-selection'

const HOVER_OPACITY = 0.45

interface DropHighlightProps {
  target: DropZone['target']
  dragValues: DragValues
  borderRadius: number
}

/** Tints its parent while `target` is the current drop target. */
export function DropHighlight({
  target,
  dragValues,
  borderRadius,
}: DropHighlightProps): ReactElement {
  const { colors } = useTheme()
  const { pointer, dropZones } = dragValues
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: findDropTarget(dropZones.get(), pointer.get()) === target ? HOVER_OPACITY : 0,
  }))
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { borderRadius, backgroundColor: colors.leaf }, hoverStyle]}
    />
  )
}
