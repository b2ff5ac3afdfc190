import type { ReactElement } from 'react'
import { Image, View } from 'react-native'
import type { PlantAppearance } from '@/domain/appearance'
import { getPlantLayers } from './plant-layers'

interface PlantSilhouetteProps {
  appearance: PlantAppearance
  /** The side of the square, in points. */
  size: number
  color: string
}

export function PlantSilhouette({ appearance, size, color }: PlantSilhouetteProps): ReactElement {
  const { potImage, foliageImage } = getPlantLayers(appearance, false)
  const layerStyle = { position: 'absolute', width: size, height: size } as const
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Image source={potImage} tintColor={color} fadeDuration={0} style={layerStyle} />
      <Image source={foliageImage} tintColor={color} fadeDuration={0} style={layerStyle} />
    </View>
  )
}
