import type { SpeciesPhotos } from '@/services/services'

/** A 1×1 PNG. */
export const FAKE_PHOTO_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg=='

export const fakeSpeciesPhotos: SpeciesPhotos = { get: async () => FAKE_PHOTO_URL }
