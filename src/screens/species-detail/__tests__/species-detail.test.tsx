import { createTestState } from '@test/factories'
import { FAKE_PHOTO_URL } from '@test/fakes/species-photos'
import { type RenderedApp, renderApp } from '@test/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { ALL_SPECIES } from '@/content/species'
import speciesText from '@/i18n/locales/en/species.json'
import type { Services } from '@/services/services'

type PhotoServices = Partial<Pick<Services, 'network' | 'speciesPhotos'>>

function renderSpecies(speciesId: string, services?: PhotoServices): Promise<RenderedApp> {
  return renderApp({ state: createTestState(), url: `/species/${speciesId}`, services })
}

function queryPhotoElement(): ReturnType<typeof screen.queryByTestId> {
  return screen.queryByTestId('species-photo', { includeHiddenElements: true })
}

function emitPhotoEvent(eventName: 'load' | 'error'): Promise<unknown> {
  return fireEvent(screen.getByTestId('species-photo', { includeHiddenElements: true }), eventName)
}

test.each(ALL_SPECIES)(
  '$id shows its names, real-life care, toxicity and four facts',
  async (species) => {
    await renderSpecies(species.id)

    const { name, water, toxicity, fact1, fact2, fact3, fact4 } = speciesText[species.id]
    for (const text of [
      name,
      species.scientificName,
      water,
      toxicity,
      fact1,
      fact2,
      fact3,
      fact4,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen()
    }
    expect(screen.getByRole('heading', { name: 'Real-life care' })).toBeOnTheScreen()
    expect(
      screen.getByText(species.toxicToCat ? 'Toxic to cats' : 'Non-toxic to cats'),
    ).toBeOnTheScreen()
    expect(screen.getByText(/no substitute for a vet/)).toBeOnTheScreen()
  },
)

test('choosing a stage changes the large picture', async () => {
  const app = await renderSpecies('monstera')

  await app.user.press(screen.getByRole('radio', { name: 'Young' }))

  expect(screen.getByLabelText('Monstera. Stage: Young.')).toBeOnTheScreen()
})

test('an unknown species leads to the Shelf', async () => {
  await renderSpecies('triffid')

  expect(screen.getByRole('button', { name: 'Go to my shelf' })).toBeOnTheScreen()
})

test('the photo shows once it has loaded, and remains after the timeout', async () => {
  const app = await renderSpecies('monstera')
  expect(screen.queryByLabelText('Photo: Monstera')).toBeNull()

  await emitPhotoEvent('load')
  await app.advanceTimers(6000)

  expect(screen.getByLabelText('Photo: Monstera')).toHaveProp('source', { uri: FAKE_PHOTO_URL })
})

test('offline, no photo is requested', async () => {
  const get = jest.fn(async () => FAKE_PHOTO_URL)

  await renderSpecies('monstera', {
    network: { isOnline: async () => false },
    speciesPhotos: { get },
  })

  expect(get).not.toHaveBeenCalled()
  expect(queryPhotoElement()).toBeNull()
})

test.each<[string, Services['speciesPhotos']['get']]>([
  ['null', async () => null],
  ['a rejection', () => Promise.reject(new Error('HTTP 403'))],
  [
    'a URL after the timeout',
    () => new Promise((resolve) => setTimeout(resolve, 5001, FAKE_PHOTO_URL)),
  ],
])('%s from the photo service leaves the bundled data unchanged', async (_, get) => {
  const app = await renderSpecies('monstera', { speciesPhotos: { get } })

  await app.advanceTimers(6000)

  expect(queryPhotoElement()).toBeNull()
  expect(screen.getByText('Monstera deliciosa')).toBeOnTheScreen()
})

test('a photo that fails to download is removed', async () => {
  await renderSpecies('monstera')

  await emitPhotoEvent('error')

  expect(queryPhotoElement()).toBeNull()
})
