import { type SQL, sql } from 'drizzle-orm'
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  unique,
} from 'drizzle-orm/sqlite-core'
import type { CoinPackId } from '@/content/coin-packs'
import type { ItemId, ItemKind, PetId, PotId, WallpaperId } from '@/content/items'
import type { Language } from '@/content/languages'
import type { Placement, PlantSlotId } from '@/content/room-slots'
import type { SpeciesId } from '@/content/species'
import type { VisitorId } from '@/content/visitors'
import type { PlantAppearance } from '@/domain/appearance'
import type { Hemisphere, LocalDate } from '@/domain/calendar'
import type {
  Celebration,
  Progress,
  PurchaseStatus,
  Room,
  Settings,
  WindowSide,
} from '@/domain/game-state'
import type { JournalCategory, JournalEntryType } from '@/domain/journal'
import type { CareType, Personality, Pest, Plant, PlantStatus, Stage } from '@/domain/plant'

/** The primary key of every table that holds exactly one row. */
export const SINGLETON_ID = 1

function isBetween(column: AnySQLiteColumn, min: number, max: number): SQL {
  return sql`${column} between ${sql.raw(`${min} and ${max}`)}`
}

export const plants = sqliteTable(
  'plants',
  {
    id: text().primaryKey(),
    speciesId: text().$type<SpeciesId>().notNull(),
    name: text().notNull(),
    personality: text().$type<Personality>().notNull(),
    status: text().$type<PlantStatus>().notNull(),
    stage: integer().$type<Stage>().notNull(),
    stageProgress: real().notNull(),
    moisture: real().notNull(),
    humidity: real().notNull(),
    nutrients: real().notNull(),
    dust: real().notNull(),
    light: real().notNull(),
    health: real().notNull(),
    rootRot: integer({ mode: 'boolean' }).notNull(),
    blooming: integer({ mode: 'boolean' }).notNull(),
    isRescue: integer({ mode: 'boolean' }).notNull(),
    rescueHealedDays: integer().notNull(),
    placement: text().$type<Placement>().notNull(),
    potId: text().$type<PotId>().notNull(),
    parentId: text().references((): AnySQLiteColumn => plants.id, { onDelete: 'set null' }),
    createdAt: integer().notNull(),
    lastTickAt: integer().notNull(),
    lastCuttingAt: integer(),
    endedAt: integer(),
    ageHours: integer().notNull(),
    hourRemainderMs: integer().notNull(),
    rootRotHours: integer().notNull(),
    bloomHours: integer().notNull(),
    healedHours: integer().notNull(),
    petReachHours: integer().notNull(),
    damage: text({ mode: 'json' }).$type<Plant['damage']>().notNull(),
    healthHistory: text({ mode: 'json' }).$type<Plant['healthHistory']>().notNull(),
  },
  (table) => [
    index('plants_parent').on(table.parentId),
    check('stage_range', isBetween(table.stage, 0, 3)),
    check('stage_progress_range', isBetween(table.stageProgress, 0, 1)),
    ...(['moisture', 'humidity', 'nutrients', 'dust', 'light', 'health'] as const).map((meter) =>
      check(`${meter}_range`, isBetween(table[meter], 0, 100)),
    ),
  ],
)

export const infestations = sqliteTable(
  'infestations',
  {
    id: text().notNull(),
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    pest: text().$type<Pest>().notNull(),
    severity: integer().notNull(),
    startedAt: integer().notNull(),
    ageHours: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.plantId, table.pest] }),
    check('severity_range', isBetween(table.severity, 1, 5)),
  ],
)

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: integer().primaryKey(),
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
    category: text().$type<JournalCategory>().notNull(),
    at: integer().notNull(),
    type: text().$type<JournalEntryType>().notNull(),
    careType: text().$type<CareType>(),
    pest: text().$type<Pest>(),
    appearance: text({ mode: 'json' }).$type<PlantAppearance>(),
  },
  (table) => [index('journal_entries_plant').on(table.plantId, table.category)],
)

export const celebrations = sqliteTable('celebrations', {
  plantId: text()
    .notNull()
    .references(() => plants.id, { onDelete: 'cascade' }),
  type: text().$type<Celebration['type']>().notNull(),
})

export const room = sqliteTable('room', {
  id: integer().primaryKey(),
  wallpaperId: text().$type<WallpaperId>().notNull(),
  lampOn: integer({ mode: 'boolean' }).notNull(),
  /** The pet's item id, which is also its type. */
  petId: text().$type<PetId>(),
  isPetSad: integer({ mode: 'boolean' }).notNull(),
  windowSide: text().$type<WindowSide>().notNull(),
  decorSlots: text({ mode: 'json' }).$type<Room['decorSlots']>().notNull(),
})

export const plantSlots = sqliteTable(
  'plant_slots',
  {
    slotId: text().$type<PlantSlotId>().primaryKey(),
    plantId: text()
      .notNull()
      .references(() => plants.id, { onDelete: 'cascade' }),
  },
  (table) => [unique('plant_slots_plant').on(table.plantId)],
)

export const ownedItems = sqliteTable('owned_items', {
  itemId: text().$type<ItemId>().primaryKey(),
  kind: text().$type<ItemKind>().notNull(),
  acquiredAt: integer().notNull(),
})

export const wallet = sqliteTable(
  'wallet',
  { id: integer().primaryKey(), coins: integer().notNull() },
  (table) => [check('coins_not_negative', sql`${table.coins} >= 0`)],
)

export const purchases = sqliteTable(
  'purchases',
  {
    id: text().primaryKey(),
    productId: text().$type<CoinPackId>().notNull(),
    coins: integer().notNull(),
    storeTxId: text(),
    status: text().$type<PurchaseStatus>().notNull(),
    at: integer().notNull(),
  },
  (table) => [unique('purchases_store_tx').on(table.storeTxId)],
)

export const quizAttempts = sqliteTable(
  'quiz_attempts',
  {
    date: text().$type<LocalDate>().primaryKey(),
    questionId: text().notNull(),
    chosenIndex: integer().notNull(),
    correct: integer({ mode: 'boolean' }).notNull(),
    coinsAwarded: integer().notNull(),
  },
  (table) => [check('chosen_index_range', isBetween(table.chosenIndex, 0, 3))],
)

export const visits = sqliteTable(
  'visits',
  {
    id: text().primaryKey(),
    at: integer().notNull(),
    nightDate: text().$type<LocalDate>().notNull(),
    visitorId: text().$type<VisitorId>().notNull(),
    coins: integer().notNull(),
    isCollected: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [unique('visits_night').on(table.nightDate)],
)

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  language: text().$type<Language>().notNull(),
  backgroundColor: text().notNull(),
  hemisphere: text().$type<Hemisphere>().notNull(),
  isSoundOn: integer({ mode: 'boolean' }).notNull(),
  notify: text({ mode: 'json' }).$type<Settings['notify']>().notNull(),
  quietStart: text().notNull(),
  quietEnd: text().notNull(),
  isFirstRunComplete: integer({ mode: 'boolean' }).notNull(),
  isAlertPrimerAnswered: integer({ mode: 'boolean' }).notNull(),
})

export const progress = sqliteTable('progress', {
  id: integer().primaryKey(),
  seed: text().notNull(),
  playDayCount: integer().notNull(),
  lastPlayDate: text().$type<LocalDate>().notNull(),
  lastRescueDecisionDate: text().$type<LocalDate>(),
  counters: text({ mode: 'json' }).$type<Progress['counters']>().notNull(),
  collection: text({ mode: 'json' }).$type<Progress['collection']>().notNull(),
  claimedAchievementIds: text({ mode: 'json' })
    .$type<Progress['claimedAchievementIds']>()
    .notNull(),
})

export const pause = sqliteTable('pause', {
  id: integer().primaryKey(),
  pausedUntil: integer(),
})
