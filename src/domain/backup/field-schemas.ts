import * as v from 'valibot'
import { getItemsOfKind, type ItemKind, type ItemOfKind } from '@/content/items'
import { addDays, type LocalDate } from '../calendar'
import { PAUSED_INDEFINITELY } from '../pause'

const MAX_COUNT = 1_000_000_000
const DATE_PATTERN = /^[1-8]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max))
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max))
}

export function createItemIdSchema<Kind extends ItemKind>(
  kind: Kind,
): v.GenericSchema<ItemOfKind<Kind>['id']> {
  return v.picklist(getItemsOfKind(kind).map(({ id }) => id as ItemOfKind<Kind>['id']))
}

/** Rejects the first array item that repeats an earlier item's key. Null keys can repeat. */
export function requireUniqueKeys<Item>(
  getKey: (item: Item) => string | null,
): v.RawCheckAction<Item[]> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return
    const input = dataset.value
    const seenKeys = new Set<string | null>()
    const index = input.findIndex((item) => {
      const key = getKey(item)
      const isDuplicate = key !== null && seenKeys.has(key)
      seenKeys.add(key)
      return isDuplicate
    })
    if (index < 0) return
    addIssue({ path: [{ type: 'array', origin: 'value', input, key: index, value: input[index] }] })
  })
}

export const countSchema = createIntegerSchema(0, MAX_COUNT)
export const amountSchema = createRangeSchema(0, MAX_COUNT)
export const timestampSchema = createIntegerSchema(0, PAUSED_INDEFINITELY)

/** Plant ids appear in route paths, so ids have only URL-safe characters. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))

/** An id that the app store chose. SQLite would alter a NUL or a lone surrogate. */
export const externalIdSchema = v.pipe(v.string(), v.regex(/^[^\p{Cc}\p{Cs}]{1,2048}$/u))

export const localDateSchema = v.pipe(
  v.custom<LocalDate>((input) => typeof input === 'string' && DATE_PATTERN.test(input)),
  v.check((date) => !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date),
)
