import { createTestState } from '@test/factories'
import { PLANT_SLOTS, type PlantSlotId } from '@/content/room-slots'
import type { GameState } from '@/domain/game-state'
import { createCollection, createEstablishedPlant, type PlantOverrides } from './established-plant'

// No plant that is toxic to the cat is in a slot that it can reach.
const PLANTS_BY_SLOT: [PlantSlotId, PlantOverrides][] = [
  ['lamp-1', { speciesId: 'monstera', name: 'Monty', potId: 'basket' }],
  [
    'shelf-2',
    {
      speciesId: 'peace-lily',
      name: 'Dove',
      personality: 'dramatic',
      potId: 'blue-glaze',
      moisture: 16,
    },
  ],
  [
    'sill-1',
    {
      speciesId: 'moth-orchid',
      name: 'Opal',
      personality: 'shy',
      potId: 'gold-urn',
      blooming: true,
    },
  ],
  ['shelf-1', { speciesId: 'pothos', name: 'Goldie', potId: 'cream-stripe' }],
  ['sill-2', { speciesId: 'pilea', name: 'Penny', potId: 'teacup', stage: 2 }],
  [
    'shelf-3',
    {
      speciesId: 'snake-plant',
      name: 'Spike',
      personality: 'grumpy',
      potId: 'concrete',
      nutrients: 12,
    },
  ],
  ['floor-1', { speciesId: 'boston-fern', name: 'Fern', personality: 'dramatic', humidity: 58 }],
  [
    'hook-1',
    {
      speciesId: 'string-of-pearls',
      name: 'Pearl',
      personality: 'shy',
      potId: 'blush-bowl',
      blooming: true,
    },
  ],
  [
    'lamp-2',
    {
      speciesId: 'fiddle-leaf-fig',
      name: 'Figaro',
      personality: 'grumpy',
      potId: 'night-sky',
      stage: 2,
      dust: 66,
    },
  ],
  ['hook-2', { speciesId: 'spider-plant', name: 'Charlotte', potId: 'sunny-dots' }],
]

const UNDISPLAYED_PLANTS: PlantOverrides[] = [
  { speciesId: 'prayer-plant', name: 'Vesper', personality: 'shy', potId: 'toadstool', stage: 1 },
  { speciesId: 'hoya', name: 'Button', potId: 'kitten', stage: 0 },
]

/** All twelve species. Each plant's id is its species id. */
export function createShowcase(now: number): GameState {
  const plants = [
    ...PLANTS_BY_SLOT.map(([slotId, plant]) => ({
      ...plant,
      placement: PLANT_SLOTS[slotId].placement,
    })),
    ...UNDISPLAYED_PLANTS,
  ].map((plant) => createEstablishedPlant({ ...plant, id: plant.speciesId }, now))
  const decorSlots = {
    'decor-wall-1': 'botanical-print',
    'decor-wall-2': 'wall-clock',
    'decor-surface-1': 'book-stack',
    'decor-floor-1': 'watering-can',
  } as const

  return createTestState(
    {
      plants,
      coins: 240,
      ownedItemIds: [
        ...plants.map((plant) => plant.potId).filter((potId) => potId !== 'terracotta'),
        ...Object.values(decorSlots),
        'peach-stripes',
        'grow-lamp',
        'humidifier',
        'cat',
        'hoya',
        'string-of-pearls',
        'fiddle-leaf-fig',
        'moth-orchid',
      ],
      room: {
        lampOn: true,
        petId: 'cat',
        plantSlots: Object.fromEntries(
          PLANTS_BY_SLOT.map(([slotId, plant]) => [slotId, plant.speciesId]),
        ),
        decorSlots,
      },
      progress: {
        playDayCount: 34,
        collection: createCollection(plants),
        counters: {
          adoptions: 12,
          waterings: 71,
          mistings: 188,
          feedings: 19,
          wipes: 42,
          cuttings: 0,
          pestsRemoved: 3,
          rootRotCures: 0,
          stageAdvances: 29,
          rescues: 0,
        },
      },
    },
    now,
  )
}
