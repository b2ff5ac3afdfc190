import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import type { PlantAppearance } from '@/domain/appearance'
import { FACE_RECT, PLANT_SIZE } from './geometry'
import { SHEET_IMAGES } from './plant-images'
import { DUST_FILM, getPlantLayers } from './plant-layers'
import { SheetCell } from './SheetCell'
import { FACE_SHEET, OVERLAY_SHEET } from './sheet-layout'

interface PlantSpriteProps {
  appearance: PlantAppearance
  /** The side of the square, in points. */
  size: number
  isAsleep?: boolean
  /** Without it, the sprite is hidden from screen readers. */
  accessibilityLabel?: string
}

/** A static plant composed of images, with no Skia canvas, for use in list rows. */
export function PlantSprite({
  appearance,
  size,
  isAsleep = false,
  accessibilityLabel,
}: PlantSpriteProps): ReactElement {
  const layers = getPlantLayers(appearance, isAsleep)
  const scale = size / PLANT_SIZE
  const layerStyle = { position: 'absolute', width: size, height: size } as const
  const isLabelled = accessibilityLabel !== undefined

  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={!isLabelled}
      style={{ width: size, height: size }}
    >
      <Image source={layers.potImage} fadeDuration={0} style={layerStyle} />
      <SheetCell
        source={layers.faceSheet.enlarged}
        sheetSize={FACE_SHEET}
        cell={layers.faceCell}
        x={FACE_RECT.x}
        y={FACE_RECT.y}
        scale={scale}
      />
      <Image source={layers.foliageImage} fadeDuration={0} style={layerStyle} />
      {appearance.isDusty && (
        <Image
          source={layers.foliageImage}
          fadeDuration={0}
          tintColor={DUST_FILM.color}
          style={[layerStyle, { opacity: DUST_FILM.opacity }]}
        />
      )}
      {layers.overlays.map(({ kind, x, y, cells }) => (
        <SheetCell
          key={`${kind}-${x}-${y}`}
          source={SHEET_IMAGES.overlays.enlarged}
          sheetSize={OVERLAY_SHEET}
          cell={cells[0]}
          x={x}
          y={y}
          scale={scale}
        />
      ))}
    </View>
  )
}
