import { type Band, getComfortBands, HEALTH_BAND, isAbove, isBelow, METERS } from './comfort'
import type { Plant } from './plant'

export const DISPLAYED_METERS = [...METERS, 'health'] as const
export type DisplayedMeter = (typeof DISPLAYED_METERS)[number]

export type BandPosition = 'low' | 'comfortable' | 'high'

export interface MeterReading {
  /** A whole number that is inside `band` exactly when `position` is `comfortable`. */
  value: number
  band: Band
  position: BandPosition
}

const ROUNDING_BY_POSITION = { low: Math.floor, comfortable: Math.round, high: Math.ceil }

export function getBandPosition(value: number, band: Band): BandPosition {
  if (isBelow(value, band.min)) return 'low'
  return isAbove(value, band.max) ? 'high' : 'comfortable'
}

export function getMeterReading(plant: Plant, meter: DisplayedMeter): MeterReading {
  const band = meter === 'health' ? HEALTH_BAND : getComfortBands(plant.speciesId)[meter]
  const position = getBandPosition(plant[meter], band)
  const roundedValue = Math.round(plant[meter])
  const isRoundingConsistent = getBandPosition(roundedValue, band) === position
  const value = isRoundingConsistent ? roundedValue : ROUNDING_BY_POSITION[position](plant[meter])
  return { value, band, position }
}
