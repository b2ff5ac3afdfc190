import * as v from 'valibot'
import { ACHIEVEMENTS } from '@/content/achievements'
import { COIN_PACK_IDS } from '@/content/coin-packs'
import { getItem, ITEMS } from '@/content/items'
import { LANGUAGES } from '@/content/languages'
import { getQuizQuestion } from '@/content/quiz'
import { DECOR_SLOT_IDS, PLANT_SLOT_IDS } from '@/content/room-slots'
import { SPECIES_IDS } from '@/content/species'
import { VISITOR_IDS } from '@/content/visitors'
import { HEMISPHERES } from '../calendar'
import {
  ALERT_TYPES,
  CELEBRATION_TYPES,
  COUNTER_NAMES,
  type GameState,
  PURCHASE_STATUSES,
  type Settings,
  WINDOW_SIDES,
} from '../game-state'
import type { JournalEntry } from '../journal'
import { type Plant, STAGES } from '../plant'
import {
  countSchema,
  createIntegerSchema,
  createItemIdSchema,
  externalIdSchema,
  idSchema,
  localDateSchema,
  requireUniqueKeys,
  timestampSchema,
} from './field-schemas'
import { journalEntrySchema, plantSchema } from './plant-schemas'

export const BACKUP_FORMAT = 'potling-backup'
export const BACKUP_VERSION = 1
export const MAX_BACKUP_MEGABYTES = 50
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000

/** One row a day for a century. */
const MAX_DAILY_ROW_COUNT = 36_600

/** A save without the fields that describe the device: its clock and its completed prompts. */
export interface Backup extends Omit<GameState, 'plants' | 'settings' | 'clock'> {
  /** The game time of the export. */
  exportedAt: number
  settings: Omit<Settings, 'isFirstRunComplete' | 'isAlertPrimerAnswered'>
  /** In order of creation. */
  plants: readonly Plant[]
  journal: readonly JournalEntry[]
}

const roomSchema = v.object({
  wallpaperId: createItemIdSchema('wallpaper'),
  lampOn: v.boolean(),
  petId: v.nullable(createItemIdSchema('pet')),
  isPetSad: v.boolean(),
  windowSide: v.picklist(WINDOW_SIDES),
  plantSlots: v.record(v.picklist(PLANT_SLOT_IDS), idSchema),
  decorSlots: v.record(v.picklist(DECOR_SLOT_IDS), createItemIdSchema('decor')),
})

const ownedItemSchema = v.pipe(
  v.object({
    itemId: v.picklist(ITEMS.map(({ id }) => id)),
    kind: v.picklist(ITEMS.map(({ kind }) => kind)),
    acquiredAt: timestampSchema,
  }),
  v.forward(
    v.check(({ itemId, kind }) => getItem(itemId).kind === kind),
    ['kind'],
  ),
)

const purchaseSchema = v.object({
  id: externalIdSchema,
  productId: v.picklist(COIN_PACK_IDS),
  coins: countSchema,
  storeTxId: v.nullable(externalIdSchema),
  status: v.picklist(PURCHASE_STATUSES),
  at: timestampSchema,
})

const quizAttemptSchema = v.object({
  date: localDateSchema,
  questionId: v.pipe(
    v.string(),
    v.check((questionId) => getQuizQuestion(questionId) !== undefined),
  ),
  chosenIndex: createIntegerSchema(0, 3),
  correct: v.boolean(),
  coinsAwarded: countSchema,
})

const visitSchema = v.object({
  id: idSchema,
  at: timestampSchema,
  nightDate: localDateSchema,
  visitorId: v.picklist(VISITOR_IDS),
  coins: countSchema,
  isCollected: v.boolean(),
})

const timeOfDaySchema = v.pipe(v.string(), v.isoTime())

const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  backgroundColor: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i), v.toUpperCase()),
  hemisphere: v.picklist(HEMISPHERES),
  isSoundOn: v.boolean(),
  notify: v.object(v.entriesFromList(ALERT_TYPES, v.boolean())),
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
})

const progressSchema = v.object({
  seed: idSchema,
  playDayCount: countSchema,
  lastPlayDate: localDateSchema,
  lastRescueDecisionDate: v.nullable(localDateSchema),
  counters: v.object(v.entriesFromList(COUNTER_NAMES, countSchema)),
  collection: v.record(
    v.picklist(SPECIES_IDS),
    v.object({ highestStage: v.picklist(STAGES), hasBloomed: v.boolean() }),
  ),
  claimedAchievementIds: v.pipe(
    v.array(v.picklist(ACHIEVEMENTS.map(({ id }) => id))),
    requireUniqueKeys((id) => id),
  ),
})

/** Checks values and unique keys. `findBrokenReference` checks references between the parts. */
export const backupSchema: v.GenericSchema<unknown, Backup> = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  coins: countSchema,
  pausedUntil: v.nullable(timestampSchema),
  settings: settingsSchema,
  progress: progressSchema,
  room: roomSchema,
  ownedItems: v.pipe(
    v.array(ownedItemSchema),
    requireUniqueKeys(({ itemId }) => itemId),
  ),
  purchases: v.pipe(
    v.array(purchaseSchema),
    requireUniqueKeys(({ id }) => id),
    requireUniqueKeys(({ storeTxId }) => storeTxId),
  ),
  quizAttempts: v.pipe(
    v.array(quizAttemptSchema),
    v.maxLength(MAX_DAILY_ROW_COUNT),
    requireUniqueKeys(({ date }) => date),
  ),
  visits: v.pipe(
    v.array(visitSchema),
    v.maxLength(MAX_DAILY_ROW_COUNT),
    requireUniqueKeys(({ id }) => id),
    requireUniqueKeys(({ nightDate }) => nightDate),
  ),
  celebrations: v.pipe(
    v.array(v.object({ type: v.picklist(CELEBRATION_TYPES), plantId: idSchema })),
    requireUniqueKeys(({ plantId }) => plantId),
  ),
  plants: v.pipe(
    v.array(plantSchema),
    requireUniqueKeys(({ id }) => id),
  ),
  journal: v.array(journalEntrySchema),
})
