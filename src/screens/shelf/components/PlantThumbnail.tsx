import { memo, type ReactElement } from 'react'
import { getAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { useGame } from '@/store/game-context'

interface PlantThumbnailProps {
  plantId: string
  isAsleep?: boolean
}

export const PlantThumbnail = memo(function PlantThumbnail({
  plantId,
  isAsleep,
}: PlantThumbnailProps): ReactElement | null {
  const plant = useGame((game) => game.plants.get(plantId))
  if (!plant) return null
  return <PlantSprite appearance={getAppearance(plant)} size={64} isAsleep={isAsleep} />
})
