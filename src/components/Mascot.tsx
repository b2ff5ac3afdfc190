import type { ReactElement } from 'react'
import { DEFAULT_POT_ID } from '@/content/items'
import type { PlantAppearance } from '@/domain/appearance'
import { PlantSprite } from '@/graphics/plant/PlantSprite'

export const MASCOT_APPEARANCE: PlantAppearance = {
  speciesId: 'pilea',
  stage: 0,
  pose: 'healthy',
  potId: DEFAULT_POT_ID,
  personality: 'cheerful',
  mood: 'thriving',
  isBlooming: false,
  isDusty: false,
  pests: [],
}

interface MascotProps {
  size: number
  accessibilityLabel?: string
}

export function Mascot(props: MascotProps): ReactElement {
  return <PlantSprite appearance={MASCOT_APPEARANCE} {...props} />
}
