import type { PotId } from '@/content/items'
import type { PlantAppearance } from '@/domain/appearance'
import { FOLIAGE_ANCHORS } from './foliage-anchors'
import { getFoliageKey, getFoliageVariant } from './foliage-key'
import { OVERLAY_SIZE } from './geometry'
import { FOLIAGE_IMAGES, POT_IMAGES, SHEET_IMAGES } from './plant-images'
import { getFaceCell, getOverlayCell, type OverlayKind, type Rect } from './sheet-layout'

/** A pest or a tuft of dust. `x` and `y` are its top-left corner in the plant's frame. */
export interface Overlay {
  kind: OverlayKind
  x: number
  y: number
  cells: readonly [Rect, Rect]
}

/** What to draw for a plant, from back to front. */
export interface PlantLayers {
  potImage: number
  faceSheet: { original: number; enlarged: number }
  faceCell: Rect
  blinkCell: Rect
  foliageImage: number
  overlays: Overlay[]
}

/** The overlay for dusty foliage. */
export const DUST_FILM = { color: '#cfc6b8', opacity: 0.25 }

const DARK_POT_IDS: readonly PotId[] = ['night-sky']

/** Each pest has its own anchors, so that simultaneous infestations do not overlap. */
const ANCHOR_INDEXES: Record<OverlayKind, readonly number[]> = {
  spiderMite: [0, 3],
  mealybug: [1, 4],
  fungusGnat: [2, 5],
  dust: [0, 1, 2, 3],
}

function createOverlays(kind: OverlayKind, anchors: readonly number[]): Overlay[] {
  const centerOffset = Math.floor(OVERLAY_SIZE / 2)
  return ANCHOR_INDEXES[kind].map((index) => {
    const [x = 0, y = 0] = anchors.slice(index * 2)
    const cells = [getOverlayCell(kind, 0), getOverlayCell(kind, 1)] as const
    return { kind, x: x - centerOffset, y: y - centerOffset, cells }
  })
}

export function getPotLayers(
  { potId, personality, mood }: Pick<PlantAppearance, 'potId' | 'personality' | 'mood'>,
  isAsleep: boolean,
): Omit<PlantLayers, 'foliageImage' | 'overlays'> {
  const faceRow = isAsleep && mood !== 'wilted' ? 'asleep' : mood
  return {
    potImage: POT_IMAGES[potId],
    faceSheet: DARK_POT_IDS.includes(potId) ? SHEET_IMAGES.lightFaces : SHEET_IMAGES.darkFaces,
    faceCell: getFaceCell(personality, faceRow, false),
    blinkCell: getFaceCell(personality, faceRow, true),
  }
}

export function getPlantLayers(appearance: PlantAppearance, isAsleep: boolean): PlantLayers {
  // The generator writes one image for every key that `getFoliageVariant` can lead to.
  const key = getFoliageKey(getFoliageVariant(appearance, isAsleep)) as keyof typeof FOLIAGE_IMAGES
  const kinds = appearance.isDusty ? (['dust', ...appearance.pests] as const) : appearance.pests
  return {
    ...getPotLayers(appearance, isAsleep),
    foliageImage: FOLIAGE_IMAGES[key],
    overlays: kinds.flatMap((kind) => createOverlays(kind, FOLIAGE_ANCHORS[key])),
  }
}
