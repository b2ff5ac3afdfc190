import type { SpeciesId } from '@/content/species'
import type { ShelfEntry } from './shelf-summary'

export const SORT_ORDERS = ['oldest', 'newest', 'name', 'species'] as const
export type SortOrder = (typeof SORT_ORDERS)[number]

export type SpeciesNames = Readonly<Record<SpeciesId, string>>

const LATIN_DIACRITIC = /[\u0300-\u036f]/g
/** Letters of the supported languages that have no Unicode decomposition. */
const BASE_LETTERS: Readonly<Record<string, string>> = { ı: 'i', ł: 'l', ß: 'ss', œ: 'oe' }

/** Folds case, accents and character width. */
function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITIC, '')
    .replace(/[ıłßœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
}

/** Returns a function that gives the `entries` whose name or species contains a query. */
export function createEntrySearch(
  entries: readonly ShelfEntry[],
  speciesNames: SpeciesNames,
): (query: string) => readonly ShelfEntry[] {
  let searchKeys: string[] | undefined
  return (query) => {
    const queryKey = createSearchKey(query).trim()
    if (queryKey === '') return entries
    searchKeys ??= entries.map(({ name, speciesId }) =>
      createSearchKey(`${name}\n${speciesNames[speciesId]}`),
    )
    return entries.filter((_, index) => searchKeys?.[index]?.includes(queryKey))
  }
}

/** `entries` must be in order of creation. Wilted plants come last in every `sortOrder`. */
export function sortEntries(
  entries: readonly ShelfEntry[],
  sortOrder: SortOrder,
  speciesNames: SpeciesNames,
  language: string,
): ShelfEntry[] {
  const sorted = [...entries]
  if (sortOrder === 'newest') sorted.reverse()
  if (sortOrder === 'name' || sortOrder === 'species') {
    const collator = new Intl.Collator(language, { numeric: true })
    const getSortKey = (entry: ShelfEntry): string =>
      sortOrder === 'name' ? entry.name : speciesNames[entry.speciesId]
    sorted.sort((first, second) => collator.compare(getSortKey(first), getSortKey(second)))
  }
  return [
    ...sorted.filter(({ status }) => status === 'active'),
    ...sorted.filter(({ status }) => status !== 'active'),
  ]
}
