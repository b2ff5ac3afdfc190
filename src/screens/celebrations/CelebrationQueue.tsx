import type { ReactElement } from 'react'
import { useGame } from '@/store/game-context'
import { CelebrationDialog } from './components/CelebrationDialog'

/** Shows the first queued celebration. The next one mounts when that one is dismissed. */
export function CelebrationQueue(): ReactElement | null {
  const celebration = useGame((game) => game.celebrations[0])
  const plant = useGame((game) => celebration && game.plants.get(celebration.plantId))
  if (!celebration || !plant) return null
  return (
    <CelebrationDialog
      key={`${plant.id}-${celebration.type}`}
      type={celebration.type}
      plant={plant}
    />
  )
}
