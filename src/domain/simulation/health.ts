import { getDiscomforts, isBelow } from '../comfort'
import { DAMAGE_CAUSES, type DamageCause, type Plant } from '../plant'
import type { PlantDraft } from './plant-draft'

export const HEALTH_HISTORY_DAYS = 14
/** Below this moisture root rot stops draining health, and its cure progresses. */
export const ROOT_ROT_CURE_MOISTURE = 40

const ROOT_ROT_DAMAGE = 3
const PEST_DAMAGE_PER_SEVERITY = 0.5

export function applyDamage(plant: PlantDraft, cause: DamageCause, amount: number): void {
  plant.health -= amount
  plant.damage[cause] = (plant.damage[cause] ?? 0) + amount
}

/** Applies one hour's penalties and recovery. Health can fall below 0: call `applyDeath` next. */
export function stepHealth(plant: PlantDraft): void {
  const discomforts = getDiscomforts(plant)
  for (const discomfort of discomforts) applyDamage(plant, discomfort, 1)
  for (const { pest, severity } of plant.infestations) {
    applyDamage(plant, pest, severity * PEST_DAMAGE_PER_SEVERITY)
  }
  if (plant.rootRot && !isBelow(plant.moisture, ROOT_ROT_CURE_MOISTURE)) {
    applyDamage(plant, 'rootRot', ROOT_ROT_DAMAGE)
  }
  if (discomforts.length === 0) plant.health = Math.min(100, plant.health + 1)
}

export function applyDeath(plant: PlantDraft, at: number): void {
  plant.status = 'dead'
  plant.health = 0
  plant.blooming = false
  plant.endedAt = at
}

/** Records the day's health, and scales `damage` down by the health that has been recovered. */
export function recordDay(plant: PlantDraft): void {
  plant.healthHistory = [...plant.healthHistory.slice(1 - HEALTH_HISTORY_DAYS), plant.health]

  const causes = Object.keys(plant.damage) as DamageCause[]
  const totalDamage = causes.reduce((sum, cause) => sum + (plant.damage[cause] ?? 0), 0)
  const missingHealth = 100 - plant.health
  if (totalDamage <= missingHealth) return
  for (const cause of causes) {
    plant.damage[cause] = Math.round(((plant.damage[cause] ?? 0) * missingHealth) / totalDamage)
  }
}

/** The cause that cost `plant` the most health that it never recovered. */
export function getMainDamageCause({ damage }: Plant): DamageCause {
  return DAMAGE_CAUSES.reduce((main, cause) =>
    (damage[cause] ?? 0) > (damage[main] ?? 0) ? cause : main,
  )
}
