import { PLANT_SIZE } from '../../../src/graphics/plant/geometry'
import { type Color, RAMPS, type Ramp } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { CENTER_X, getShade } from './foliage'

export interface PotDesign {
  ramp: Ramp
  /** A raised lip in this ramp casts a line of shadow on the body. */
  lipRamp?: Ramp
  /** Inner half-widths of the 15 rows below the rim. */
  halfWidths: readonly number[]
  getColor?: (x: number, y: number, tone: number) => Color | undefined
  /** Details drawn over the finished pot, as `[sprite, x, y]`. */
  decals?: readonly (readonly [PixelCanvas, number, number])[]
}

const RIM_TOP_Y = 41
const BODY_TOP_Y = 47
/** Inner half-widths of the rim's rows. Every pot shares them, so that any plant fits. */
const RIM_HALF_WIDTHS = [11, 13, 13, 13, 13, 13]
const SOIL_HALF_WIDTHS = [0, 10, 11, 9]

/** Shades a cylinder lit from the left. `position` runs from -1 to 1 across it. */
function getCylinderTone(position: number): number {
  if (position > 0.84) return 1.5
  if (position > 0.62) return 2
  if (position > 0.42) return 2.5
  return position > -0.88 && position < -0.66 ? 3.5 : 3
}

function getSoilColor(x: number, y: number): Color {
  if (y === RIM_TOP_Y + 1) return RAMPS.wood[0]
  return (x * 3 + y * 5) % 7 === 0 ? RAMPS.wood[2] : getShade(RAMPS.wood, x % 4 === y % 3 ? 0.5 : 1)
}

export function renderPot({ ramp, lipRamp, halfWidths, getColor, decals }: PotDesign): PixelCanvas {
  const canvas = new PixelCanvas(PLANT_SIZE, PLANT_SIZE)
  const rows = [...RIM_HALF_WIDTHS, ...halfWidths]
  rows.forEach((halfWidth, row) => {
    canvas.fillRect(CENTER_X - halfWidth, RIM_TOP_Y + row, halfWidth * 2, 1, (x, y) => {
      const offsetX = x + 0.5 - CENTER_X
      const tone = getCylinderTone(offsetX / halfWidth)
      if (Math.abs(offsetX) < (SOIL_HALF_WIDTHS[row] ?? 0)) return getSoilColor(x, y)
      if (row < 5) return getShade(lipRamp ?? ramp, tone + (row > 2 ? 1 : 0.5))
      if (lipRamp && y < BODY_TOP_Y) return getShade(lipRamp, tone)
      if (lipRamp && y === BODY_TOP_Y) return getShade(lipRamp, 1)
      const isUnderside = Math.abs(offsetX) > (rows[row + 1] ?? 0)
      const bodyTone = tone - (isUnderside || (lipRamp && y === BODY_TOP_Y + 1) ? 0.75 : 0)
      return getColor?.(x, y, bodyTone) ?? getShade(ramp, bodyTone)
    })
  })
  canvas.drawOutline((_x, y) => (y <= BODY_TOP_Y ? (lipRamp ?? ramp) : ramp)[0])
  for (const [sprite, x, y] of decals ?? []) canvas.drawCanvas(sprite, x, y)
  return canvas
}
