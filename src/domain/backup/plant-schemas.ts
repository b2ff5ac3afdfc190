import * as v from 'valibot'
import { PLACEMENTS } from '@/content/room-slots'
import { SPECIES_IDS } from '@/content/species'
import { POSES } from '../appearance'
import { HOUR_MS } from '../calendar'
import { CATEGORY_BY_ENTRY_TYPE, type JournalEntryType } from '../journal'
import {
  CARE_TYPES,
  DAMAGE_CAUSES,
  MOODS,
  PERSONALITIES,
  PESTS,
  PLANT_STATUSES,
  STAGES,
} from '../plant'
import { parsePlantName } from '../plant-name'
import { HEALTH_HISTORY_DAYS } from '../simulation/health'
import { MAX_SEVERITY } from '../simulation/pests'
import {
  BLOOM_ONSET_HOURS,
  HEALED_DAYS_TO_DEPART,
  ROOT_ROT_CURE_HOURS,
} from '../simulation/step-hour'
import {
  amountSchema,
  countSchema,
  createIntegerSchema,
  createItemIdSchema,
  createRangeSchema,
  idSchema,
  requireUniqueKeys,
  timestampSchema,
} from './field-schemas'

/** Bounds the cost of normalising a name. It is far above the longest valid name. */
const MAX_RAW_NAME_LENGTH = 2000

const meterSchema = createRangeSchema(0, 100)
const potIdSchema = createItemIdSchema('pot')

const nameSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_RAW_NAME_LENGTH),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parsePlantName(dataset.value)
    if (result.ok) return result.name
    addIssue()
    return NEVER
  }),
)

const infestationSchema = v.object({
  id: idSchema,
  pest: v.picklist(PESTS),
  severity: createIntegerSchema(1, MAX_SEVERITY),
  startedAt: timestampSchema,
  ageHours: countSchema,
})

export const plantSchema = v.pipe(
  v.object({
    id: idSchema,
    speciesId: v.picklist(SPECIES_IDS),
    name: nameSchema,
    personality: v.picklist(PERSONALITIES),
    status: v.picklist(PLANT_STATUSES),
    stage: v.picklist(STAGES),
    stageProgress: createRangeSchema(0, 1),
    moisture: meterSchema,
    humidity: meterSchema,
    nutrients: meterSchema,
    dust: meterSchema,
    light: meterSchema,
    health: meterSchema,
    rootRot: v.boolean(),
    blooming: v.boolean(),
    isRescue: v.boolean(),
    rescueHealedDays: createIntegerSchema(0, HEALED_DAYS_TO_DEPART),
    placement: v.picklist(PLACEMENTS),
    potId: potIdSchema,
    infestations: v.pipe(
      v.array(infestationSchema),
      requireUniqueKeys(({ pest }) => pest),
    ),
    parentId: v.nullable(idSchema),
    createdAt: timestampSchema,
    lastTickAt: timestampSchema,
    lastCuttingAt: v.nullable(timestampSchema),
    endedAt: v.nullable(timestampSchema),
    ageHours: countSchema,
    hourRemainderMs: createIntegerSchema(0, HOUR_MS - 1),
    rootRotHours: createIntegerSchema(0, ROOT_ROT_CURE_HOURS),
    bloomHours: createIntegerSchema(0, BLOOM_ONSET_HOURS),
    healedHours: createIntegerSchema(0, HEALED_DAYS_TO_DEPART * 24),
    petReachHours: countSchema,
    damage: v.record(v.picklist(DAMAGE_CAUSES), amountSchema),
    healthHistory: v.pipe(v.array(meterSchema), v.maxLength(HEALTH_HISTORY_DAYS)),
  }),
  v.forward(
    v.check(({ status, createdAt, endedAt }) =>
      status === 'active' ? endedAt === null : endedAt !== null && endedAt >= createdAt,
    ),
    ['endedAt'],
  ),
)

const appearanceSchema = v.object({
  speciesId: v.picklist(SPECIES_IDS),
  stage: v.picklist(STAGES),
  pose: v.picklist(POSES),
  potId: potIdSchema,
  personality: v.picklist(PERSONALITIES),
  mood: v.picklist(MOODS),
  isBlooming: v.boolean(),
  isDusty: v.boolean(),
  pests: v.pipe(
    v.array(v.picklist(PESTS)),
    requireUniqueKeys((pest) => pest),
  ),
})

/** The file omits an entry's null fields. */
export const journalEntrySchema = v.pipe(
  v.object({
    plantId: idSchema,
    at: timestampSchema,
    type: v.picklist(Object.keys(CATEGORY_BY_ENTRY_TYPE) as JournalEntryType[]),
    careType: v.nullish(v.picklist(CARE_TYPES), null),
    pest: v.nullish(v.picklist(PESTS), null),
    appearance: v.nullish(appearanceSchema, null),
  }),
  v.forward(
    v.check(({ type, careType }) => (type === 'cared') === (careType !== null)),
    ['careType'],
  ),
  v.forward(
    v.check(({ type, appearance }) => (type === 'cared') === (appearance === null)),
    ['appearance'],
  ),
  v.forward(
    v.check(
      ({ type, careType, pest }) =>
        pest !== null ||
        (type !== 'pestAppeared' && type !== 'pestRemoved' && careType !== 'treat'),
    ),
    ['pest'],
  ),
)
