import { Atlas, Skia, useImage } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import { OVERLAY_SIZE } from './geometry'
import { SHEET_IMAGES } from './plant-images'
import type { Overlay } from './plant-layers'
import { getOverlayMotion, getSwayOffset } from './plant-motion'

interface OverlayLayerProps {
  overlays: readonly Overlay[]
  tick: DerivedValue<number>
  /** The tick that the foliage sways by, so that overlays stay on their leaves. */
  swayTick: DerivedValue<number>
}

/**
 * Animated pests and dust. Key it by the overlay count: `sprites` and `transforms` update
 * separately, and an Atlas throws if their lengths differ.
 */
export function OverlayLayer({ overlays, tick, swayTick }: OverlayLayerProps): ReactElement {
  const sheet = useImage(SHEET_IMAGES.overlays.original)
  const sprites = useDerivedValue(() =>
    overlays.map(
      ({ kind, cells }, index) => cells[getOverlayMotion(kind, tick.value, index).frameIndex],
    ),
  )
  const transforms = useDerivedValue(() =>
    overlays.map(({ kind, x, y }, index) => {
      const motion = getOverlayMotion(kind, tick.value, index)
      const swayOffset = getSwayOffset(swayTick.value, y + OVERLAY_SIZE / 2)
      return Skia.RSXform(1, 0, x + motion.x + swayOffset, y + motion.y)
    }),
  )

  return (
    <Atlas image={sheet} sprites={sprites} transforms={transforms} sampling={NEAREST_SAMPLING} />
  )
}
