import type { Rect } from '@/graphics/room/room-layout'
import { RAMPS, type Ramp } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawBoard, drawBox, SHADOW } from './shapes'

const CURTAIN_RAMP: Ramp = ['#7c3a36', '#c9675a', '#e58a72', '#f2ab8f', '#fbd0b6']
const FOLD_TONES = [3, 4, 3, 2, 1, 2, 3, 4, 3, 2, 1, 2, 3, 4, 3, 2] as const
const { cream, gold, wood } = RAMPS

function drawFrame(canvas: PixelCanvas, { x, y, width, height }: Rect, transomY: number): void {
  canvas.fillRect(x - 3, y - 3, width + 10, height + 8, SHADOW)
  drawBox(canvas, [x - 5, y - 5, width + 10, height + 10], cream)
  canvas
    .fillRect(x - 1, y - 1, width + 2, height + 2, cream[1])
    .fillRect(x, y, width, height, (column, row) => {
      const diagonal = (column + row - x - y) % 62
      const isReflection = (diagonal > 22 && diagonal < 29) || diagonal === 32
      return isReflection ? '#ffffff14' : null
    })
    .fillRect(x, transomY, width, 3, cream[1])
    .fillRect(x + width / 2 - 2, y, 4, height, cream[1])
    .fillRect(x, transomY, width, 2, cream[4])
    .fillRect(x + width / 2 - 2, y, 3, height, cream[3])
    .fillRect(x + width / 2 - 2, y, 1, height, cream[4])
    .fillRect(x + width / 2 - 1, transomY + 12, 2, 5, gold[2])
    .setPixel(x + width / 2 - 1, transomY + 12, gold[4])
}

/** The left curtain, gathered by a tie at 62% of `height`. */
function createCurtain(topWidth: number, height: number): PixelCanvas {
  const curtain = new PixelCanvas(topWidth + 2, height + 3)
  const tieY = Math.round(height * 0.62)
  for (let y = 1; y <= height; y++) {
    const width = Math.round(
      y < tieY
        ? topWidth - (topWidth - 8) * (y / tieY) ** 2.4
        : 8 + 5 * Math.sqrt((y - tieY) / (height - tieY)),
    )
    for (let x = 0; x < width; x++) {
      const tone = FOLD_TONES[Math.floor((x / width) * FOLD_TONES.length)] ?? 2
      if (y === height && tone < 3) continue
      const isTrim = y === height - 4 || y === height - 6
      curtain.setPixel(x + 1, y, isTrim ? cream[tone < 3 ? 2 : 4] : CURTAIN_RAMP[tone])
    }
  }
  curtain.drawOutline(CURTAIN_RAMP[0])
  drawBox(curtain, [0, tieY - 2, 11, 5], gold)
  return curtain
}

/** Draws the frame, curtains, rod and sill around `glass`, which stays transparent. */
export function drawWindow(canvas: PixelCanvas, glass: Rect, transomY: number): void {
  const { x, y, width, height } = glass
  drawFrame(canvas, glass, transomY)
  drawBoard(canvas, x - 10, y + height + 4, width + 20)

  const curtain = createCurtain(Math.round(width * 0.26), height + 2)
  canvas
    .drawCanvas(curtain, x - 11, y - 7)
    .drawCanvas(curtain.createMirrored(), x + width + 11 - curtain.width, y - 7)

  drawBox(canvas, [x - 12, y - 9, width + 24, 4], [wood[0], wood[1], wood[2], wood[2], wood[3]])
  for (const finialX of [x - 13, x + width + 12]) {
    canvas
      .fillEllipse(finialX, y - 7.5, 3, 3.2, wood[0])
      .fillEllipse(finialX, y - 7.5, 2, 2.2, wood[3])
      .setPixel(finialX - 1, y - 9, wood[4])
  }
  for (let offset = 2; offset < curtain.width - 2; offset += 5) {
    for (const ringX of [x - 11 + offset, x + width + 10 - offset]) {
      canvas.fillRect(ringX, y - 10, 1, 6, gold[2]).setPixel(ringX, y - 9, gold[4])
    }
  }
}
