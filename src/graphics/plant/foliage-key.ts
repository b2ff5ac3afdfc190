import { getSpecies } from '@/content/species'
import type { PlantAppearance } from '@/domain/appearance'
import { LAST_STAGE } from '@/domain/plant'

type FoliageAppearance = Pick<PlantAppearance, 'speciesId' | 'stage' | 'pose' | 'isBlooming'>

export interface FoliageVariant extends FoliageAppearance {
  isAsleep: boolean
}

/** Clears the flags that have no frame of their own for this species, stage and pose. */
export function getFoliageVariant(
  { speciesId, stage, pose, isBlooming }: FoliageAppearance,
  isAsleep: boolean,
): FoliageVariant {
  const canBloom = getSpecies(speciesId).canBloom && stage === LAST_STAGE && pose !== 'wilted'
  const canFoldLeaves = speciesId === 'prayer-plant' && pose === 'healthy'
  return {
    speciesId,
    stage,
    pose,
    isBlooming: isBlooming && canBloom,
    isAsleep: isAsleep && canFoldLeaves,
  }
}

/** Returns the frame's file name, without an extension. */
export function getFoliageKey(variant: FoliageVariant): string {
  const suffix = `${variant.isBlooming ? '-blooming' : ''}${variant.isAsleep ? '-asleep' : ''}`
  return `${variant.speciesId}-${variant.stage}-${variant.pose}${suffix}`
}
