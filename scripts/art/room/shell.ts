import { ROOM_HEIGHT, STRING_LIGHTS_HEIGHT } from '@/graphics/room/room-layout'
import { mixColors, RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createRandom } from '../lib/random'
import { applyOpacity, SHADOW } from './shapes'

const TILE_WIDTH = 96
const WAINSCOT_Y = 204
const FLOOR_Y = 246
const SWAG_WIDTH = 48
const BULB_COLORS = ['#ffe08a', '#ffb9a0', '#fff4cf', '#ffcf70']
const { cream, wood } = RAMPS

function getWireY(x: number): number {
  return Math.round(7 + 7 * Math.sin((Math.PI * ((x + 32) % SWAG_WIDTH)) / SWAG_WIDTH))
}

function forEachBulb(visit: (x: number, y: number, color: string) => void): void {
  for (let index = 0; index < TILE_WIDTH / 12; index++) {
    const x = (index * 12 + 21) % TILE_WIDTH
    visit(x, getWireY(x) + 2, BULB_COLORS[index % BULB_COLORS.length] ?? cream[4])
  }
}

function drawCeiling(canvas: PixelCanvas): void {
  const rowColors = [wood[2], wood[2], wood[3], wood[2], wood[1], wood[0], SHADOW, SHADOW]
  rowColors.forEach((color, y) => {
    canvas.fillRect(0, y, TILE_WIDTH, 1, color)
  })
  for (let x = 0; x < TILE_WIDTH; x++) canvas.setPixel(x, getWireY(x), '#7d7358')
  forEachBulb((x, y, color) => {
    canvas
      .fillRect(x, y - 1, 2, 1, '#7d7358')
      .fillRect(x - 1, y + 1, 4, 2, RAMPS.gold[2])
      .fillRect(x, y, 2, 4, RAMPS.gold[2])
      .fillRect(x, y + 1, 2, 2, color)
  })
}

function drawWainscot(canvas: PixelCanvas): void {
  const height = FLOOR_Y - WAINSCOT_Y
  canvas.fillRect(0, WAINSCOT_Y, TILE_WIDTH, height, cream[3])
  for (let x = 3; x < TILE_WIDTH; x += 24) {
    canvas
      .fillRect(x, WAINSCOT_Y + 9, 18, 22, cream[4])
      .fillRect(x, WAINSCOT_Y + 9, 17, 21, cream[2])
      .fillRect(x + 1, WAINSCOT_Y + 10, 16, 20, mixColors(cream[3], cream[2], 0.3))
      .fillRect(x + 3, WAINSCOT_Y + 12, 12, 16, cream[3])
  }
  const rails = [
    { top: WAINSCOT_Y, colors: [cream[1], cream[4], cream[4], cream[2], cream[1], cream[2]] },
    {
      top: FLOOR_Y - 7,
      colors: [cream[1], cream[4], cream[3], cream[3], cream[3], cream[2], wood[1]],
    },
  ]
  for (const { top, colors } of rails) {
    colors.forEach((color, offset) => {
      canvas.fillRect(0, top + offset, TILE_WIDTH, 1, color)
    })
  }
}

/** Boards widen towards the viewer, which gives the floor its depth. */
function drawFloor(canvas: PixelCanvas): void {
  const random = createRandom(11)
  let top = FLOOR_Y
  for (let rowIndex = 0; top < ROOM_HEIGHT; rowIndex++) {
    const height = 6 + rowIndex
    const jointX = (rowIndex * 37 + 10) % TILE_WIDTH
    const base = mixColors('#c08b57', '#d3a36c', random())
    const color = rowIndex === 0 ? mixColors(base, wood[1], 0.3) : base
    canvas
      .fillRect(0, top, TILE_WIDTH, height, color)
      .fillRect(0, top, TILE_WIDTH, 1, mixColors(color, wood[4], rowIndex === 0 ? 0 : 0.4))
      .fillRect(0, top + height - 1, TILE_WIDTH, 1, mixColors(color, wood[1], 0.5))
    for (let index = 0; index < 5; index++) {
      const y = top + 2 + Math.floor(random() * (height - 4))
      canvas.fillRect(random() * 82, y, 5 + random() * 9, 1, mixColors(color, wood[1], 0.14))
    }
    canvas.fillRect(jointX, top, 1, height, mixColors(color, wood[1], 0.55))
    for (const y of [top + 2, top + height - 3]) canvas.setPixel(jointX + 3, y, wood[2])
    top += height
  }
}

/** The ceiling, wainscot and floor, as a tile that repeats horizontally over the wallpaper. */
export function createShell(): PixelCanvas {
  const canvas = new PixelCanvas(TILE_WIDTH, ROOM_HEIGHT)
  drawCeiling(canvas)
  drawWainscot(canvas)
  drawFloor(canvas)
  return canvas
}

/** The lit state of every second bulb, starting at `parity`. It repeats like the shell. */
export function createStringLights(parity: 0 | 1): PixelCanvas {
  const canvas = new PixelCanvas(TILE_WIDTH, STRING_LIGHTS_HEIGHT)
  let index = 0
  forEachBulb((x, y, color) => {
    if (index++ % 2 !== parity) return
    for (const centerX of [x - TILE_WIDTH, x, x + TILE_WIDTH]) {
      canvas
        .fillEllipse(centerX + 0.5, y + 1.5, 7, 7, applyOpacity(color, 0.1))
        .fillEllipse(centerX + 0.5, y + 1.5, 4.2, 4.2, applyOpacity(color, 0.28))
        .fillEllipse(centerX + 0.5, y + 1.5, 2, 2, color)
        .fillRect(centerX, y + 1, 2, 2, cream[4])
    }
  })
  return canvas
}
