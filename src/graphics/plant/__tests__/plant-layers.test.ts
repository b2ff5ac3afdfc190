import { getItemsOfKind } from '@/content/items'
import { SPECIES_IDS } from '@/content/species'
import type { PlantAppearance } from '@/domain/appearance'
import { MOODS, PERSONALITIES, PESTS, STAGES } from '@/domain/plant'
import { getFoliageKey, getFoliageVariant } from '../foliage-key'
import { getPlantLayers } from '../plant-layers'

const APPEARANCE: PlantAppearance = {
  speciesId: 'pothos',
  stage: 3,
  pose: 'healthy',
  potId: 'terracotta',
  personality: 'cheerful',
  mood: 'content',
  isBlooming: false,
  isDusty: false,
  pests: [],
}

test.each(SPECIES_IDS)('every stage, pose and flag of %s resolves to an image', (speciesId) => {
  for (const stage of STAGES) {
    for (const pose of ['healthy', 'drooping', 'wilted'] as const) {
      for (const isBlooming of [false, true]) {
        const appearance = { ...APPEARANCE, speciesId, stage, pose, isBlooming }
        expect(getPlantLayers(appearance, false).foliageImage).toBeDefined()
        expect(getPlantLayers(appearance, true).foliageImage).toBeDefined()
      }
    }
  }
})

test.each(getItemsOfKind('pot'))('the $id pot resolves to an image', ({ id }) => {
  expect(getPlantLayers({ ...APPEARANCE, potId: id }, false).potImage).toBeDefined()
})

test('every mood and personality has its own face cell', () => {
  const cells = MOODS.flatMap((mood) =>
    PERSONALITIES.map((personality) =>
      JSON.stringify(getPlantLayers({ ...APPEARANCE, mood, personality }, false).faceCell),
    ),
  )
  expect(new Set(cells).size).toBe(MOODS.length * PERSONALITIES.length)
})

test('a wilted plant keeps its wilted face at night', () => {
  const appearance = { ...APPEARANCE, pose: 'wilted', mood: 'wilted' } as const
  expect(getPlantLayers(appearance, true).faceCell).toEqual(
    getPlantLayers(appearance, false).faceCell,
  )
})

test('only the prayer plant has a night frame', () => {
  const keys = SPECIES_IDS.map((speciesId) =>
    getFoliageKey(getFoliageVariant({ ...APPEARANCE, speciesId }, true)),
  )
  expect(keys.filter((key) => key.endsWith('-asleep'))).toEqual(['prayer-plant-3-healthy-asleep'])
})

test('simultaneous pests have distinct positions', () => {
  const { overlays } = getPlantLayers({ ...APPEARANCE, stage: 0, pests: PESTS }, false)
  expect(new Set(overlays.map(({ x, y }) => `${x},${y}`)).size).toBe(PESTS.length * 2)
})
