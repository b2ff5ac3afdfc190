import type { PotId } from '@/content/items'
import type { Placement } from '@/content/room-slots'
import type { SpeciesId } from '@/content/species'

export const PERSONALITIES = ['cheerful', 'dramatic', 'shy', 'grumpy'] as const
export type Personality = (typeof PERSONALITIES)[number]

export const PESTS = ['spiderMite', 'fungusGnat', 'mealybug'] as const
export type Pest = (typeof PESTS)[number]

export const PLANT_STATUSES = ['active', 'departed', 'dead'] as const
export type PlantStatus = (typeof PLANT_STATUSES)[number]

/** Seedling, young, mature and grown. */
export const STAGES = [0, 1, 2, 3] as const
export type Stage = (typeof STAGES)[number]
export const LAST_STAGE = 3

export const MOODS = [
  'thriving',
  'content',
  'blooming',
  'thirsty',
  'overwatered',
  'dryAir',
  'hungry',
  'overfed',
  'dusty',
  'lowLight',
  'harshLight',
  'infested',
  'rootRot',
  'recovering',
  'wilted',
] as const
export type Mood = (typeof MOODS)[number]

export const DAMAGE_CAUSES = [
  'thirsty',
  'overwatered',
  'dryAir',
  'dampAir',
  'hungry',
  'overfed',
  'dusty',
  'lowLight',
  'harshLight',
  'rootRot',
  'nibbled',
  ...PESTS,
] as const
export type DamageCause = (typeof DAMAGE_CAUSES)[number]

export const CARE_TYPES = ['water', 'mist', 'feed', 'wipe', 'treat', 'repot', 'move'] as const
export type CareType = (typeof CARE_TYPES)[number]

export interface Infestation {
  id: string
  pest: Pest
  /** 1 to 5. */
  severity: number
  startedAt: number
  /** Simulated hours since `startedAt`. Severity rises on every twelfth. */
  ageHours: number
}

/** Timestamps are epoch milliseconds. Meters are 0 to 100 and current as of `lastTickAt`. */
export interface Plant {
  id: string
  speciesId: SpeciesId
  name: string
  personality: Personality
  status: PlantStatus
  stage: Stage
  /** 0 to 1 towards the next stage; 0 at the last stage. */
  stageProgress: number
  moisture: number
  humidity: number
  nutrients: number
  dust: number
  light: number
  health: number
  rootRot: boolean
  blooming: boolean
  isRescue: boolean
  rescueHealedDays: number
  placement: Placement
  potId: PotId
  infestations: readonly Infestation[]
  /** The plant that this one is a cutting of, while that plant exists. */
  parentId: string | null
  createdAt: number
  lastTickAt: number
  lastCuttingAt: number | null
  /** When `status` left `active`. */
  endedAt: number | null
  /** Completed simulated hours. It is the hour index of pest rolls. */
  ageHours: number
  /** Simulated milliseconds since the last completed hour. */
  hourRemainderMs: number
  /** Consecutive hours towards root rot, or towards its cure while `rootRot` is set. */
  rootRotHours: number
  /** Consecutive hours towards blooming. */
  bloomHours: number
  /** Consecutive healed hours of a rescue. */
  healedHours: number
  /** Consecutive hours in reach of a pet that the plant is toxic to. */
  petReachHours: number
  /** Health lost and not yet recovered, by cause. The largest entry is the cause of death. */
  damage: Readonly<Partial<Record<DamageCause, number>>>
  /** Health at the end of each of the last 14 simulated days, oldest first. */
  healthHistory: readonly number[]
}
