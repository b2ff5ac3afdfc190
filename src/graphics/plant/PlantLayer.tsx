import { Atlas, BlendColor, Group, Image, Skia, useImage } from '@shopify/react-native-skia'
import { type ReactElement, useMemo } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { PlantAppearance } from '@/domain/appearance'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import { BITMAP_SCALE, FACE_RECT, PLANT_SIZE } from './geometry'
import { OverlayLayer } from './OverlayLayer'
import { DUST_FILM, getPlantLayers } from './plant-layers'
import { getSwayOffset, getTick, isBlinkTick, SWAY_BANDS } from './plant-motion'

interface PlantLayerProps {
  /** The top-left corner of the plant's frame, in art pixels. */
  x: number
  y: number
  appearance: PlantAppearance
  isAsleep: boolean
  /** Milliseconds, from `useSceneTime`. */
  time: SharedValue<number>
}

const BAND_RECTS = SWAY_BANDS.map((band) => ({
  x: 0,
  y: band.y * BITMAP_SCALE,
  width: PLANT_SIZE * BITMAP_SCALE,
  height: band.height * BITMAP_SCALE,
}))

/** An animated plant for a Skia Canvas whose unit is one art pixel. */
export function PlantLayer({ x, y, appearance, isAsleep, time }: PlantLayerProps): ReactElement {
  const layers = useMemo(() => getPlantLayers(appearance, isAsleep), [appearance, isAsleep])
  const { faceCell, blinkCell, overlays } = layers
  const potImage = useImage(layers.potImage)
  const faceSheet = useImage(layers.faceSheet.original)
  const foliageImage = useImage(layers.foliageImage)

  const phaseTicks = Math.abs(Math.round(x * 7 + y * 13))
  const isSwaying = appearance.pose !== 'wilted'
  // The values below derive from the tick, so they update 8 times a second instead of every frame.
  const tick = useDerivedValue(() => getTick(time.value, phaseTicks))
  const swayTick = useDerivedValue(() => (isSwaying ? tick.value : 0))

  const faceTransforms = useMemo(() => [Skia.RSXform(1, 0, FACE_RECT.x, FACE_RECT.y)], [])
  const faceRects = useDerivedValue(() => [isBlinkTick(tick.value) ? blinkCell : faceCell])
  const bandTransforms = useDerivedValue(() =>
    SWAY_BANDS.map((band) =>
      Skia.RSXform(1 / BITMAP_SCALE, 0, getSwayOffset(swayTick.value, band.y), band.y),
    ),
  )

  const foliageProps = { image: foliageImage, sprites: BAND_RECTS, transforms: bandTransforms }
  return (
    <Group transform={[{ translateX: x }, { translateY: y }]}>
      <Image image={potImage} width={PLANT_SIZE} height={PLANT_SIZE} sampling={NEAREST_SAMPLING} />
      <Atlas
        image={faceSheet}
        sprites={faceRects}
        transforms={faceTransforms}
        sampling={NEAREST_SAMPLING}
      />
      <Atlas {...foliageProps} sampling={NEAREST_SAMPLING} />
      {appearance.isDusty && (
        <Group opacity={DUST_FILM.opacity}>
          <BlendColor color={DUST_FILM.color} mode="srcIn" />
          <Atlas {...foliageProps} sampling={NEAREST_SAMPLING} />
        </Group>
      )}
      {overlays.length > 0 && (
        <OverlayLayer key={overlays.length} overlays={overlays} tick={tick} swayTick={swayTick} />
      )}
    </Group>
  )
}
