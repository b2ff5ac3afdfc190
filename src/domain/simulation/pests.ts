import { isAbove, isBelow } from '../comfort'
import { type Infestation, PESTS, type Pest, type Plant } from '../plant'
import { getSeededRandom, hashText } from '../random'

export const MAX_SEVERITY = 5

const HOURLY_PEST_CHANCE = 0.05
const HOURS_PER_SEVERITY = 12

export function ageInfestation(infestation: Infestation): Infestation {
  const ageHours = infestation.ageHours + 1
  const increase = ageHours % HOURS_PER_SEVERITY === 0 ? 1 : 0
  const severity = Math.min(MAX_SEVERITY, infestation.severity + increase)
  return { ...infestation, ageHours, severity }
}

function isPestAttracted(plant: Plant, pest: Pest): boolean {
  switch (pest) {
    case 'spiderMite':
      return isBelow(plant.humidity, 30) || isAbove(plant.dust, 60)
    case 'fungusGnat':
      return isAbove(plant.moisture, 85)
    case 'mealybug':
      return isAbove(plant.nutrients, 90)
  }
}

/** Identifies the roll for `pest` in the plant's current hour. */
function getRollIndex(plant: Plant, pest: Pest): number {
  return plant.ageHours * PESTS.length + PESTS.indexOf(pest)
}

/** Whether `pest` arrives this hour. The roll depends only on plant id, pest and hour index. */
export function doesPestAppear(plant: Plant, pest: Pest): boolean {
  return (
    isPestAttracted(plant, pest) &&
    !plant.infestations.some((infestation) => infestation.pest === pest) &&
    getSeededRandom(hashText(plant.id), getRollIndex(plant, pest)) < HOURLY_PEST_CHANCE
  )
}

/** The id is the plant's UUID with the roll index as its last group, so a replay repeats it. */
export function createInfestation(
  plant: Plant,
  pest: Pest,
  severity: number,
  startedAt: number,
): Infestation {
  const lastGroup = getRollIndex(plant, pest).toString(16).padStart(12, '0')
  return { id: plant.id.slice(0, 24) + lastGroup, pest, severity, startedAt, ageHours: 0 }
}
