import { PLACEMENTS, type Placement } from '@/content/room-slots'
import type { SpeciesId } from '@/content/species'
import { getNextSeasonStart, getSeason, type Hemisphere, type Season } from './calendar'
import { getComfortBands, isInBand } from './comfort'
import type { GameState } from './game-state'
import { isItemOwned } from './inventory'
import { getToxicPlantsInReach } from './pet-reach'

const HUMIDIFIER_MIN_HUMIDITY = 40

interface SeasonSpan {
  season: Season
  endsAt: number
}

/** Everything outside a plant that its simulation depends on. */
export interface Environment {
  /** The season at `state.clock.now`. */
  season: Season
  getSeasonSpan(timestampMs: number): SeasonSpan
  hasLamp: boolean
  isLampOn: boolean
  minHumidity: number
  pausedUntil: number | null
  toxicPlantIdsInReach: ReadonlySet<string>
}

export function createEnvironment(state: GameState): Environment {
  const getSeasonSpan = createSeasonLookup(state.settings.hemisphere)
  return {
    season: getSeasonSpan(state.clock.now).season,
    getSeasonSpan,
    hasLamp: isItemOwned(state, 'grow-lamp'),
    isLampOn: state.room.lampOn,
    minHumidity: isItemOwned(state, 'humidifier') ? HUMIDIFIER_MIN_HUMIDITY : 0,
    pausedUntil: state.pausedUntil,
    toxicPlantIdsInReach: new Set(getToxicPlantsInReach(state).map((plant) => plant.id)),
  }
}

/** Caches the last span, because local-time conversion costs more than a plant's whole tick. */
function createSeasonLookup(hemisphere: Hemisphere): Environment['getSeasonSpan'] {
  let span: SeasonSpan | undefined
  let validFrom = 0
  return (timestampMs) => {
    if (!span || timestampMs < validFrom || timestampMs >= span.endsAt) {
      span = { season: getSeason(timestampMs, hemisphere), endsAt: getNextSeasonStart(timestampMs) }
      validFrom = timestampMs
    }
    return span
  }
}

export function getLight(placement: Placement, season: Season, isLampOn: boolean): number {
  if (placement === 'window') return season === 'winter' ? 55 : 80
  if (placement === 'lamp' && isLampOn) return 90
  return 40
}

export function getAvailablePlacements({ hasLamp }: Pick<Environment, 'hasLamp'>): Placement[] {
  return PLACEMENTS.filter((placement) => placement !== 'lamp' || hasLamp)
}

/** The first available placement inside the light band of `speciesId`, with the lamp on. */
export function findComfortablePlacement(
  speciesId: SpeciesId,
  environment: Environment,
): Placement | undefined {
  return getAvailablePlacements(environment).find((placement) =>
    isInBand(getLight(placement, environment.season, true), getComfortBands(speciesId).light),
  )
}
