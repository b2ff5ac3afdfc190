import { ALL_SPECIES, type Species, type SpeciesId } from '@/content/species'
import type { DamageCause, Plant } from './plant'

export const METERS = ['moisture', 'humidity', 'nutrients', 'dust', 'light'] as const
export type Meter = (typeof METERS)[number]

/** Both limits are inclusive. */
export interface Band {
  min: number
  max: number
}

export type ComfortBands = Readonly<Record<Meter, Band>>

/** Health at or above the minimum lets a plant grow. */
export const HEALTH_BAND: Band = { min: 60, max: 100 }

const BAND_RADIUS = 20
const LIGHT_BY_NEED = { low: 40, medium: 70, bright: 80 }

/** Exceeds the rounding error that any number of ticks accumulates in a meter. */
const EPSILON = 1e-6

export function isBelow(value: number, threshold: number): boolean {
  return value < threshold - EPSILON
}

export function isAbove(value: number, threshold: number): boolean {
  return value > threshold + EPSILON
}

export function isInBand(value: number, band: Band): boolean {
  return !isBelow(value, band.min) && !isAbove(value, band.max)
}

function createBandAround(need: number): Band {
  return { min: need - BAND_RADIUS, max: Math.min(100, need + BAND_RADIUS) }
}

function createComfortBands(species: Species): ComfortBands {
  return {
    moisture: { min: 20, max: 85 },
    humidity: createBandAround(species.humidityNeed),
    nutrients: { min: 15, max: 90 },
    dust: { min: 0, max: 60 },
    light: createBandAround(LIGHT_BY_NEED[species.lightNeed]),
  }
}

const bandsBySpecies = Object.fromEntries(
  ALL_SPECIES.map((species) => [species.id, createComfortBands(species)]),
) as Record<SpeciesId, ComfortBands>

export function getComfortBands(speciesId: SpeciesId): ComfortBands {
  return bandsBySpecies[speciesId]
}

/** The meter behind each way of being out of band. */
export const METER_BY_DISCOMFORT = {
  thirsty: 'moisture',
  overwatered: 'moisture',
  dryAir: 'humidity',
  dampAir: 'humidity',
  hungry: 'nutrients',
  overfed: 'nutrients',
  dusty: 'dust',
  lowLight: 'light',
  harshLight: 'light',
} as const satisfies Partial<Record<DamageCause, Meter>>
export type Discomfort = keyof typeof METER_BY_DISCOMFORT

/** One entry for each meter of `plant` that is outside its band. */
export function getDiscomforts(plant: Plant): Discomfort[] {
  const { moisture, humidity, nutrients, dust, light } = bandsBySpecies[plant.speciesId]
  const discomforts: Discomfort[] = []
  if (isBelow(plant.moisture, moisture.min)) discomforts.push('thirsty')
  if (isAbove(plant.moisture, moisture.max)) discomforts.push('overwatered')
  if (isBelow(plant.humidity, humidity.min)) discomforts.push('dryAir')
  if (isAbove(plant.humidity, humidity.max)) discomforts.push('dampAir')
  if (isBelow(plant.nutrients, nutrients.min)) discomforts.push('hungry')
  if (isAbove(plant.nutrients, nutrients.max)) discomforts.push('overfed')
  if (isAbove(plant.dust, dust.max)) discomforts.push('dusty')
  if (isBelow(plant.light, light.min)) discomforts.push('lowLight')
  if (isAbove(plant.light, light.max)) discomforts.push('harshLight')
  return discomforts
}
