import { createTestState } from '@test/factories'
import { getItemsOfKind } from '@/content/items'
import { SPECIES_IDS } from '@/content/species'
import type { GameState } from '@/domain/game-state'
import { PERSONALITIES, STAGES } from '@/domain/plant'
import { createCollection, createEstablishedPlant } from './established-plant'

const PLANT_COUNT = 1000

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[index % elements.length] as Element
}

export function createThousandPlants(now: number): GameState {
  const pots = getItemsOfKind('pot')
  const plants = Array.from({ length: PLANT_COUNT }, (_, index) =>
    createEstablishedPlant(
      {
        id: `plant-${index + 1}`,
        name: `Sprout ${index + 1}`,
        speciesId: getCyclicElement(SPECIES_IDS, index),
        potId: getCyclicElement(pots, index).id,
        stage: getCyclicElement(STAGES, Math.floor(index / 5)),
        personality: getCyclicElement(PERSONALITIES, Math.floor(index / 3)),
        moisture: 10 + ((index * 37) % 75),
      },
      now,
    ),
  )
  return createTestState(
    {
      plants,
      coins: 123_456,
      ownedItemIds: pots.filter((pot) => pot.priceCoins > 0).map((pot) => pot.id),
      progress: { playDayCount: 400, collection: createCollection(plants) },
    },
    now,
  )
}
