import { ALL_SPECIES } from '../../../src/content/species'
import { STAGES } from '../../../src/domain/plant'
import {
  type FoliageVariant,
  getFoliageKey,
  getFoliageVariant,
} from '../../../src/graphics/plant/foliage-key'

/** Returns every distinct foliage frame by its key. */
export function getFoliageVariants(): Map<string, FoliageVariant> {
  const variants = ALL_SPECIES.flatMap(({ id: speciesId }) =>
    STAGES.flatMap((stage) =>
      (['healthy', 'drooping', 'wilted'] as const).flatMap((pose) =>
        [false, true].flatMap((isBlooming) =>
          [false, true].map((isAsleep) =>
            getFoliageVariant({ speciesId, stage, pose, isBlooming }, isAsleep),
          ),
        ),
      ),
    ),
  )
  return new Map(variants.map((variant) => [getFoliageKey(variant), variant]))
}
