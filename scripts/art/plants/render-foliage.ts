import type { SpeciesId } from '../../../src/content/species'
import type { Pose } from '../../../src/domain/appearance'
import type { FoliageVariant } from '../../../src/graphics/plant/foliage-key'
import { PLANT_SIZE } from '../../../src/graphics/plant/geometry'
import { type Color, mixColors, parseColor, RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { type Foliage, getShade } from './foliage'
import { drawBostonFern } from './species/boston-fern'
import { drawFiddleLeafFig } from './species/fiddle-leaf-fig'
import { drawHoya } from './species/hoya'
import { drawMonstera } from './species/monstera'
import { drawMothOrchid } from './species/moth-orchid'
import { drawPeaceLily } from './species/peace-lily'
import { drawPilea } from './species/pilea'
import { drawPothos } from './species/pothos'
import { drawPrayerPlant } from './species/prayer-plant'
import { drawSnakePlant } from './species/snake-plant'
import { drawSpiderPlant } from './species/spider-plant'
import { drawStringOfPearls } from './species/string-of-pearls'

const DRAW_FUNCTIONS: Record<SpeciesId, (foliage: Foliage) => void> = {
  pothos: drawPothos,
  'snake-plant': drawSnakePlant,
  'spider-plant': drawSpiderPlant,
  pilea: drawPilea,
  monstera: drawMonstera,
  'peace-lily': drawPeaceLily,
  'boston-fern': drawBostonFern,
  'prayer-plant': drawPrayerPlant,
  hoya: drawHoya,
  'string-of-pearls': drawStringOfPearls,
  'fiddle-leaf-fig': drawFiddleLeafFig,
  'moth-orchid': drawMothOrchid,
}

/** `dryness` is the ratio by which colours move to the dry ramp. */
const POSE_SETTINGS: Record<Pose, { droop: number; dryness: number }> = {
  healthy: { droop: 0, dryness: 0 },
  drooping: { droop: 0.55, dryness: 0.25 },
  wilted: { droop: 1, dryness: 0.9 },
}

const FALLEN_LEAF = PixelCanvas.fromGrid(['..oooo..', '.olllmoo', 'olmmmdo.', '.ooooo..'], {
  o: RAMPS.dry[0],
  d: RAMPS.dry[1],
  m: RAMPS.dry[2],
  l: RAMPS.dry[3],
})

function getDryColor(color: Color): Color {
  const [red, green, blue] = parseColor(color)
  const tone = (0.3 * red + 0.59 * green + 0.11 * blue - 42) / 40
  return tone < 0.45 ? RAMPS.dry[0] : getShade(RAMPS.dry, tone)
}

export function renderFoliage(variant: FoliageVariant): PixelCanvas {
  const { droop, dryness } = POSE_SETTINGS[variant.pose]
  const canvas = new PixelCanvas(PLANT_SIZE, PLANT_SIZE)
  DRAW_FUNCTIONS[variant.speciesId]({ ...variant, canvas, droop })
  canvas.forEachPixel((x, y, color) => {
    canvas.setPixel(x, y, mixColors(color, getDryColor(color), dryness))
  })
  return variant.pose === 'wilted' ? canvas.drawCanvas(FALLEN_LEAF, 11, 59) : canvas
}
