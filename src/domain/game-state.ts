import type { AchievementId } from '@/content/achievements'
import type { CoinPackId } from '@/content/coin-packs'
import {
  DEFAULT_WALLPAPER_ID,
  type DecorId,
  type ItemId,
  type ItemKind,
  type PetId,
  type WallpaperId,
} from '@/content/items'
import type { Language } from '@/content/languages'
import type { DecorSlotId, PlantSlotId } from '@/content/room-slots'
import type { SpeciesId } from '@/content/species'
import type { VisitorId } from '@/content/visitors'
import type { Hemisphere, LocalDate } from './calendar'
import { createGameClock, type GameClock } from './game-clock'
import type { Plant, Stage } from './plant'

export const WINDOW_SIDES = ['left', 'right'] as const
export type WindowSide = (typeof WINDOW_SIDES)[number]

export interface Room {
  wallpaperId: WallpaperId
  lampOn: boolean
  petId: PetId | null
  isPetSad: boolean
  windowSide: WindowSide
  /** The id of the plant in each occupied slot. */
  plantSlots: Readonly<Partial<Record<PlantSlotId, string>>>
  decorSlots: Readonly<Partial<Record<DecorSlotId, DecorId>>>
}

interface OwnedItem {
  itemId: ItemId
  kind: ItemKind
  acquiredAt: number
}

export const PURCHASE_STATUSES = ['pending', 'granted', 'failed'] as const
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number]

export interface Purchase {
  id: string
  productId: CoinPackId
  coins: number
  /** Null until the store has answered. */
  storeTxId: string | null
  status: PurchaseStatus
  at: number
}

export interface QuizAttempt {
  date: LocalDate
  questionId: string
  chosenIndex: number
  correct: boolean
  coinsAwarded: number
}

export interface Visit {
  id: string
  at: number
  nightDate: LocalDate
  visitorId: VisitorId
  coins: number
  isCollected: boolean
}

export const ALERT_TYPES = ['health', 'thirst', 'hunger', 'bugs', 'missYou'] as const
export type AlertType = (typeof ALERT_TYPES)[number]

export const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '08:00' }

export interface Settings {
  language: Language
  /** `#RRGGBB`. */
  backgroundColor: string
  hemisphere: Hemisphere
  isSoundOn: boolean
  notify: Readonly<Record<AlertType, boolean>>
  /** `hh:mm`, as is `quietEnd`. Equal values mean no quiet hours. */
  quietStart: string
  quietEnd: string
  isFirstRunComplete: boolean
  isAlertPrimerAnswered: boolean
}

export const COUNTER_NAMES = [
  'adoptions',
  'waterings',
  'mistings',
  'feedings',
  'wipes',
  'cuttings',
  'pestsRemoved',
  'rootRotCures',
  'stageAdvances',
  'rescues',
] as const
export type CounterName = (typeof COUNTER_NAMES)[number]

interface SpeciesRecord {
  highestStage: Stage
  hasBloomed: boolean
}

/** Lifetime records. They outlive the plants that earned them. */
export interface Progress {
  /** Seeds the draws that depend on the date: the quiz question and the rescue offer. */
  seed: string
  playDayCount: number
  lastPlayDate: LocalDate
  /** The date on which a rescue offer was last accepted or declined. */
  lastRescueDecisionDate: LocalDate | null
  counters: Readonly<Record<CounterName, number>>
  collection: Readonly<Partial<Record<SpeciesId, SpeciesRecord>>>
  claimedAchievementIds: readonly AchievementId[]
}

export const CELEBRATION_TYPES = ['grew', 'bloomed', 'departed'] as const

export interface Celebration {
  type: (typeof CELEBRATION_TYPES)[number]
  plantId: string
}

/** The whole save except the journal. It is immutable: unchanged parts keep their identity. */
export interface GameState {
  /** By id, in order of creation. */
  plants: ReadonlyMap<string, Plant>
  room: Room
  coins: number
  ownedItems: readonly OwnedItem[]
  purchases: readonly Purchase[]
  quizAttempts: readonly QuizAttempt[]
  visits: readonly Visit[]
  settings: Settings
  progress: Progress
  /** Celebrations not yet shown, oldest first. */
  celebrations: readonly Celebration[]
  /** No plant is simulated before this instant. A past value has no effect on the present. */
  pausedUntil: number | null
  clock: GameClock
}

interface NewGameOptions {
  now: number
  seed: string
  language: Language
  hemisphere: Hemisphere
}

export function createGameState({ now, seed, language, hemisphere }: NewGameOptions): GameState {
  const clock = createGameClock(now)
  return {
    plants: new Map(),
    room: {
      wallpaperId: DEFAULT_WALLPAPER_ID,
      lampOn: false,
      petId: null,
      isPetSad: false,
      windowSide: 'left',
      plantSlots: {},
      decorSlots: {},
    },
    coins: 0,
    ownedItems: [],
    purchases: [],
    quizAttempts: [],
    visits: [],
    settings: {
      language,
      backgroundColor: '#F3F7EE',
      hemisphere,
      isSoundOn: true,
      notify: { health: true, thirst: true, hunger: true, bugs: true, missYou: true },
      ...DEFAULT_QUIET_HOURS,
      isFirstRunComplete: false,
      isAlertPrimerAnswered: false,
    },
    progress: {
      seed,
      playDayCount: 1,
      lastPlayDate: clock.latestDate,
      lastRescueDecisionDate: null,
      counters: Object.fromEntries(COUNTER_NAMES.map((name) => [name, 0])) as Progress['counters'],
      collection: {},
      claimedAchievementIds: [],
    },
    celebrations: [],
    pausedUntil: null,
    clock,
  }
}

/** Returns `state` with each of `plants` added, or replacing the plant with its id. */
export function setPlants(state: GameState, plants: readonly Plant[]): GameState {
  const plantsById = new Map(state.plants)
  for (const plant of plants) plantsById.set(plant.id, plant)
  return { ...state, plants: plantsById }
}
