import { SOIL_Y } from '../../../src/graphics/plant/geometry'
import type { PixelCanvas } from '../lib/pixel-canvas'
import { CENTER_X, type Point } from './foliage'

const ANCHOR_COUNT = 6
/** Keeps an overlay that is centred on an anchor inside the frame. */
const FRAME_MARGIN = 8

/** Returns well-separated points inside solid foliage, as anchors for pests and dust. */
export function findAnchors(foliage: PixelCanvas): Point[] {
  const candidates: Point[] = []
  foliage.forEachPixel((x, y) => {
    const isSolid = [-1, 0, 1].every((row) =>
      [-1, 0, 1].every((column) => foliage.getPixel(x + column * 2, y + row * 2)),
    )
    const isInBounds = Math.abs(x - CENTER_X) < CENTER_X - FRAME_MARGIN && y >= FRAME_MARGIN
    if (isSolid && isInBounds && y <= SOIL_Y) candidates.push([x, y])
  })
  const anchors: Point[] = []
  const getClearance = ([x, y]: Point): number =>
    Math.min(
      ...[[CENTER_X, SOIL_Y] as const, ...anchors].map(([otherX, otherY]) =>
        Math.hypot(x - otherX, y - otherY),
      ),
    )
  while (anchors.length < ANCHOR_COUNT) {
    anchors.push(
      candidates.reduce((best, next) => (getClearance(next) > getClearance(best) ? next : best)),
    )
  }
  return anchors
}
