import { SPECIES_IDS } from '@/content/species'
import { createEntrySearch, type SpeciesNames, sortEntries } from '../shelf-query'
import type { ShelfEntry } from '../shelf-summary'

const speciesNames = Object.fromEntries(SPECIES_IDS.map((id) => [id, id])) as SpeciesNames

function createEntry(name: string, overrides: Partial<ShelfEntry> = {}): ShelfEntry {
  return { id: name, name, speciesId: 'pothos', status: 'active', ...overrides }
}

test.each([
  ['Émile', 'emi'],
  ['Işık', 'ISIK'],
  ['İpek', 'ipek'],
  ['Łucja', 'luc'],
  ['Grüße', 'grusse'],
  ['Ёлка', 'елка'],
  ['モンステラ', 'ﾓﾝ'],
  ['Leaf (2)', ' (2 '],
])('the name %s matches the query %s', (name, query) => {
  const search = createEntrySearch([createEntry(name), createEntry('Other')], speciesNames)

  expect(search(query).map(({ id }) => id)).toEqual([name])
})

test.each([
  ['oldest', ['Sprout 10', 'Émile', 'Sprout 2', 'Ash']],
  ['newest', ['Sprout 2', 'Émile', 'Sprout 10', 'Ash']],
  ['name', ['Émile', 'Sprout 2', 'Sprout 10', 'Ash']],
  ['species', ['Sprout 2', 'Sprout 10', 'Émile', 'Ash']],
] as const)('the %s order keeps wilted plants last', (sortOrder, expectedNames) => {
  const entries = [
    createEntry('Ash', { status: 'dead' }),
    createEntry('Sprout 10'),
    createEntry('Émile'),
    createEntry('Sprout 2', { speciesId: 'hoya' }),
  ]

  const sortedEntries = sortEntries(entries, sortOrder, speciesNames, 'en')

  expect(sortedEntries.map(({ name }) => name)).toEqual(expectedNames)
})
