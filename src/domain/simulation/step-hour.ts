import { getSpecies } from '@/content/species'
import type { Season } from '../calendar'
import { HEALTH_BAND, isAbove, isBelow } from '../comfort'
import type { Environment } from '../environment'
import type { EventType } from '../events'
import { LAST_STAGE, PESTS, type Pest, type Stage } from '../plant'
import { applyDamage, applyDeath, ROOT_ROT_CURE_MOISTURE, recordDay, stepHealth } from './health'
import { ageInfestation, createInfestation, doesPestAppear } from './pests'
import type { PlantDraft } from './plant-draft'

export const ROOT_ROT_CURE_HOURS = 48
export const BLOOM_MIN_HEALTH = 85
export const BLOOM_ONSET_HOURS = 48
export const HEALED_MIN_HEALTH = 80
export const HEALED_DAYS_TO_DEPART = 3

const ROOT_ROT_MOISTURE = 95
const ROOT_ROT_ONSET_HOURS = 24
const BLOOM_END_HEALTH = 70
const NIBBLE_DELAY_HOURS = 6
const NIBBLE_DAMAGE = 20
const GROWTH_FACTORS: Record<Season, number> = { winter: 0.5, spring: 1, summer: 1.2, autumn: 1 }

export type EmitEvent = (type: EventType, pest?: Pest) => void

/** Applies every hourly rule to `plant` for the hour that ends at `plant.lastTickAt`. */
export function stepHour(
  plant: PlantDraft,
  environment: Environment,
  season: Season,
  emit: EmitEvent,
): void {
  plant.ageHours += 1
  stepRootRot(plant, emit)
  stepPests(plant, emit)
  stepHealth(plant)
  stepNibble(plant, environment, emit)
  if (plant.health <= 0) {
    applyDeath(plant, plant.lastTickAt)
    emit('died')
    return
  }
  stepBloom(plant, emit)
  stepGrowth(plant, season, emit)
  if (plant.isRescue) stepRescue(plant, emit)
  if (plant.ageHours % 24 === 0) recordDay(plant)
}

function stepRootRot(plant: PlantDraft, emit: EmitEvent): void {
  const isProgressing = plant.rootRot
    ? isBelow(plant.moisture, ROOT_ROT_CURE_MOISTURE)
    : isAbove(plant.moisture, ROOT_ROT_MOISTURE)
  plant.rootRotHours = isProgressing ? plant.rootRotHours + 1 : 0
  if (plant.rootRotHours < (plant.rootRot ? ROOT_ROT_CURE_HOURS : ROOT_ROT_ONSET_HOURS)) return
  plant.rootRot = !plant.rootRot
  plant.rootRotHours = 0
  emit(plant.rootRot ? 'rootRotStarted' : 'rootRotCured')
}

function stepPests(plant: PlantDraft, emit: EmitEvent): void {
  if (plant.infestations.length > 0) plant.infestations = plant.infestations.map(ageInfestation)
  for (const pest of PESTS) {
    if (!doesPestAppear(plant, pest)) continue
    const infestation = createInfestation(plant, pest, 1, plant.lastTickAt)
    plant.infestations = [...plant.infestations, infestation]
    emit('pestAppeared', pest)
  }
}

function stepNibble(plant: PlantDraft, environment: Environment, emit: EmitEvent): void {
  if (!environment.toxicPlantIdsInReach.has(plant.id)) return
  plant.petReachHours += 1
  if (plant.petReachHours !== NIBBLE_DELAY_HOURS) return
  applyDamage(plant, 'nibbled', NIBBLE_DAMAGE)
  emit('nibbled')
}

function stepBloom(plant: PlantDraft, emit: EmitEvent): void {
  if (plant.stage !== LAST_STAGE || !getSpecies(plant.speciesId).canBloom) return
  if (plant.blooming) {
    plant.blooming = plant.health >= BLOOM_END_HEALTH
    return
  }
  plant.bloomHours = plant.health >= BLOOM_MIN_HEALTH ? plant.bloomHours + 1 : 0
  if (plant.bloomHours < BLOOM_ONSET_HOURS) return
  plant.blooming = true
  plant.bloomHours = 0
  emit('bloomed')
}

function stepGrowth(plant: PlantDraft, season: Season, emit: EmitEvent): void {
  if (plant.stage === LAST_STAGE || plant.health < HEALTH_BAND.min) return
  plant.stageProgress += GROWTH_FACTORS[season] / (getSpecies(plant.speciesId).growthRate * 24)
  if (isBelow(plant.stageProgress, 1)) return
  plant.stage = (plant.stage + 1) as Stage
  plant.stageProgress = plant.stage === LAST_STAGE ? 0 : Math.max(0, plant.stageProgress - 1)
  emit('grew')
}

function stepRescue(plant: PlantDraft, emit: EmitEvent): void {
  plant.healedHours = plant.health >= HEALED_MIN_HEALTH ? plant.healedHours + 1 : 0
  plant.rescueHealedDays = Math.floor(plant.healedHours / 24)
  if (plant.rescueHealedDays < HEALED_DAYS_TO_DEPART) return
  plant.status = 'departed'
  plant.endedAt = plant.lastTickAt
  emit('departed')
}
