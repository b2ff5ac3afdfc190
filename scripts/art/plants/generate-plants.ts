import { BITMAP_SCALE } from '../../../src/graphics/plant/geometry'
import { type AssetTree, writeAssetModule, writeModule, writePng } from '../lib/output'
import type { PixelCanvas } from '../lib/pixel-canvas'
import { findAnchors } from './anchors'
import { DARK_INK, LIGHT_INK, renderFaceSheet } from './faces'
import { renderOverlaySheet } from './overlays'
import { renderPot } from './pot-body'
import { POT_DESIGNS } from './pots'
import { renderFoliage } from './render-foliage'
import { getFoliageVariants } from './variants'

const ASSET_DIRECTORY = 'assets/plants'
const MODULE_DIRECTORY = 'src/graphics/plant'

function writeEnlarged(name: string, canvas: PixelCanvas): string {
  return writePng(`${ASSET_DIRECTORY}/${name}.png`, canvas, BITMAP_SCALE)
}

/** Skia decodes a sheet once per plant, so it gets a copy at one bitmap pixel per art pixel. */
function writeSheet(name: string, canvas: PixelCanvas): AssetTree {
  return {
    original: writePng(`${ASSET_DIRECTORY}/sheets/${name}.png`, canvas),
    enlarged: writeEnlarged(`sheets/${name}-enlarged`, canvas),
  }
}

export function generatePlants(): void {
  const foliageImages: AssetTree = {}
  const anchorsByKey: Record<string, number[]> = {}
  for (const [key, variant] of getFoliageVariants()) {
    const canvas = renderFoliage(variant)
    foliageImages[key] = writeEnlarged(`foliage/${key}`, canvas)
    anchorsByKey[key] = findAnchors(canvas).flat()
  }
  const potImages = Object.entries(POT_DESIGNS).map(([potId, design]) => [
    potId,
    writeEnlarged(`pots/${potId}`, renderPot(design)),
  ])
  writeAssetModule(`${MODULE_DIRECTORY}/plant-images.ts`, {
    FOLIAGE_IMAGES: foliageImages,
    POT_IMAGES: Object.fromEntries(potImages),
    SHEET_IMAGES: {
      darkFaces: writeSheet('dark-faces', renderFaceSheet(DARK_INK)),
      lightFaces: writeSheet('light-faces', renderFaceSheet(LIGHT_INK)),
      overlays: writeSheet('overlays', renderOverlaySheet()),
    },
  })
  writeModule(
    `${MODULE_DIRECTORY}/foliage-anchors.ts`,
    `/** Points on the leaves of each foliage frame, as flattened x, y pairs. */
    export const FOLIAGE_ANCHORS = ${JSON.stringify(anchorsByKey)}`,
  )
}
