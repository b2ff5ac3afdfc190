import * as v from 'valibot'
import speciesData from './species.json'

export const SPECIES_IDS = [
  'pothos',
  'snake-plant',
  'spider-plant',
  'pilea',
  'monstera',
  'peace-lily',
  'boston-fern',
  'prayer-plant',
  'hoya',
  'string-of-pearls',
  'fiddle-leaf-fig',
  'moth-orchid',
] as const
export type SpeciesId = (typeof SPECIES_IDS)[number]

/** The species that is free whenever the player has no active plant. */
export const STARTER_SPECIES_ID: SpeciesId = 'pothos'

const speciesSchema = v.object({
  id: v.picklist(SPECIES_IDS),
  /** Key in the `species` translation namespace, as are `factKeys`. */
  nameKey: v.custom<`${SpeciesId}.name`>((key) => typeof key === 'string'),
  scientificName: v.string(),
  difficulty: v.picklist([1, 2, 3]),
  /** Days per growth stage. */
  growthRate: v.pipe(v.number(), v.minValue(2), v.maxValue(10)),
  /** Hours for moisture to fall from 100 to 0. */
  waterEvery: v.pipe(v.number(), v.integer(), v.minValue(1)),
  humidityNeed: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  /** Days for nutrients to fall from 100 to 0. */
  feedEvery: v.pipe(v.number(), v.integer(), v.minValue(1)),
  lightNeed: v.picklist(['low', 'medium', 'bright']),
  toxicToCat: v.boolean(),
  toxicToDog: v.boolean(),
  canBloom: v.boolean(),
  factKeys: v.array(
    v.custom<`${SpeciesId}.fact${1 | 2 | 3 | 4}`>((key) => typeof key === 'string'),
  ),
  priceCoins: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** The key in the GBIF backbone taxonomy. A species without one shows no photo. */
  remoteTaxonId: v.optional(v.pipe(v.number(), v.integer())),
})
export type Species = v.InferOutput<typeof speciesSchema>

export const ALL_SPECIES: readonly Species[] = v.parse(v.array(speciesSchema), speciesData)

const speciesById = Object.fromEntries(
  ALL_SPECIES.map((species) => [species.id, species]),
) as Record<SpeciesId, Species>

export function getSpecies(speciesId: SpeciesId): Species {
  return speciesById[speciesId]
}
