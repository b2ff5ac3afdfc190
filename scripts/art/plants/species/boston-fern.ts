import { RAMPS } from '../../lib/palette'
import { PixelCanvas } from '../../lib/pixel-canvas'
import { createRosette, type RosetteLeaf } from '../arrangements'
import { type ByStage, drawWithShadow, type Foliage, getShade, movePoint } from '../foliage'
import { type Leaf, type LeafStyle, traceSpine } from '../leaf'

const LEAFLET_SPACING = 3
const LEAFLET_ANGLE = 68

/** The envelope of a frond's leaflets. */
const STYLE: LeafStyle = {
  ramp: RAMPS.lime,
  getHalfWidth: (ratio) => 1.2 + 4 * Math.sin(Math.PI * ratio ** 0.95) ** 0.8,
}

// biome-ignore format: one row per stage
const FRONDS: ByStage<RosetteLeaf[]> = [
  [[-2, -24, 23, -55, 0], [2, 32, 21, 60, 0]],
  [[0, -3, 27, -14, 1], [2, 26, 26, 60, 0.5], [-3, -36, 24, -70, 0], [4, 62, 17, 60, 0]],
  [[0, 2, 34, 14, 1], [-2, -20, 32, -50, 1], [2, 28, 32, 60, 0.5], [-5, -52, 28, -90, 0], [5, 60, 26, 90, 0], [0, -8, 19, -16, 0]],
  [[0, -6, 40, -14, 1.5], [1, 12, 39, 36, 1], [-2, -24, 37, -55, 1], [3, 36, 35, 70, 1], [-4, -46, 33, -90, 0.5], [7, 66, 30, 110, 0], [-7, -70, 29, -110, 0], [1, 14, 24, 36, 0], [-1, -20, 20, -50, 0]],
]

const FIDDLEHEAD = PixelCanvas.fromGrid(
  [
    '..oooo..',
    '.ohhhgo.',
    'ohoooogo',
    'ohohgogo',
    'ohogoogo',
    'ohooggo.',
    'ohgooo..',
    ...Array.from({ length: 16 }, () => '.oho....'),
  ],
  { o: getShade(RAMPS.lime, 0.5), g: RAMPS.lime[3], h: RAMPS.lime[4] },
)

function drawFrond(canvas: PixelCanvas, leaf: Leaf): void {
  const frond = new PixelCanvas(canvas.width, canvas.height)
  const spine = traceSpine(leaf)
  for (const { point, angle, along } of spine) {
    if (along % LEAFLET_SPACING !== 0 || along < 4) continue
    const length = STYLE.getHalfWidth(along / leaf.length, leaf.length) - 0.8
    for (const side of [-1, 1]) {
      const tip = movePoint(point, angle + side * LEAFLET_ANGLE, length)
      const isLit = tip[0] + tip[1] < point[0] + point[1]
      frond.drawLine(...point, ...tip, getShade(RAMPS.lime, (isLit ? 3.5 : 3) - leaf.shade))
    }
  }
  for (const { point } of spine) frond.setPixel(...point, getShade(RAMPS.lime, 2.5 - leaf.shade))
  const inner = frond.createScaled(1)
  frond.drawOutline((x, y) => {
    const isUnderside = inner.getPixel(x, y - 1) !== null
    return isUnderside ? RAMPS.lime[0] : getShade(RAMPS.lime, 1 - leaf.shade / 2)
  })
  drawWithShadow(canvas, frond, RAMPS.lime[0])
}

export function drawBostonFern({ canvas, stage, droop }: Foliage): void {
  if (stage === 0) canvas.drawCanvas(FIDDLEHEAD, 30, 21)
  for (const leaf of createRosette(FRONDS[stage], droop, STYLE)) drawFrond(canvas, leaf)
}
