import {
  CLOSE_UP_ANCHOR,
  CLOSE_UP_GLASS,
  CLOSE_UP_HEIGHT,
  CLOSE_UP_WIDTH,
  PLANT_ANCHORS,
  type Point,
  ROOM_GLASS,
  ROOM_HEIGHT,
  ROOM_WIDTH,
} from '@/graphics/room/room-layout'
import { mixColors, RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawBoard, drawBooks, drawBox, drawPicture, SHADOW } from './shapes'
import { drawWindow } from './window'

const { blue, cream, gold, pink, red, teal, wood } = RAMPS

const BRACKET = PixelCanvas.fromGrid(
  ['abcas', 'abcas', 'abcas', 'abcas', 'aacas', '.abas', '.aaas', '..ss.'],
  { a: wood[0], b: wood[3], c: wood[2], s: SHADOW },
)

const TASSEL = PixelCanvas.fromGrid(
  ['.awwa.', 'awvvwa', '.awwa.', '.abca.', 'abcbca', 'abcbca', 'abcbca', 'abcbca', '.a.aa.'],
  { a: '#9a8067', b: cream[4], c: cream[2], w: wood[2], v: wood[4] },
)

function drawShelf(canvas: PixelCanvas, x: number, surfaceY: number, width: number): void {
  drawBoard(canvas, x, surfaceY, width)
  canvas.drawCanvas(BRACKET, x + 4, surfaceY + 6).drawCanvas(BRACKET, x + width - 8, surfaceY + 6)
}

/** A macrame hanger with a wooden dish, so that no cord crosses the face on the pot. */
function drawHanger(canvas: PixelCanvas, { x, y }: Point): void {
  const knotY = y - 62
  const drawCord = (fromX: number, fromY: number, toX: number, toY: number): void => {
    canvas.drawLine(fromX + 1, fromY, toX + 1, toY, '#9a8067')
    canvas.drawLine(fromX, fromY, toX, toY, (_, row) => (row % 3 === 0 ? cream[2] : cream[4]))
  }
  drawCord(x - 1, 6, x - 1, knotY)
  for (const side of [-1, 1]) {
    drawCord(x - 1, knotY, x - 1 + side * 15, y - 16)
    drawCord(x - 1 + side * 15, y - 16, x - 1 + side * 15, y)
    drawCord(x - 1 + side * 14, y + 3, x - 1, y + 10)
    drawCord(x - 1 + side * 6, y + 3, x - 1, y + 10)
    drawBox(canvas, [x - 2 + side * 15, y - 19, 4, 5], wood)
  }
  drawBox(canvas, [x - 3, 5, 6, 4], gold)
  drawBox(canvas, [x - 2, knotY - 22, 4, 5], teal)
  drawBox(canvas, [x - 3, knotY - 2, 6, 6], wood)
  drawBox(canvas, [x - 17, y - 1, 34, 5], wood)
  canvas.drawCanvas(TASSEL, x - 3, y + 9)
}

function drawRadiator(canvas: PixelCanvas, x: number, y: number): void {
  const ramp = ['#55736c', '#7f9f94', '#9dbcae', '#bad4c4', '#dcebdd'] as const
  canvas.fillRect(x + 2, y + 3, 62, 30, mixColors(cream[2], cream[1], 0.4))
  for (const pipeY of [y + 3, y + 23]) drawBox(canvas, [x - 4, pipeY, 66, 4], ramp)
  for (let left = x; left < x + 60; left += 7) {
    canvas
      .fillRect(left + 1, y, 4, 30, ramp[0])
      .fillRect(left, y + 1, 6, 28, ramp[0])
      .fillRect(left + 1, y + 1, 4, 28, ramp[3])
      .fillRect(left + 1, y + 2, 1, 24, ramp[4])
      .fillRect(left + 4, y + 1, 1, 28, ramp[2])
  }
  for (const footX of [x + 1, x + 57]) drawBox(canvas, [footX, y + 29, 4, 9], ramp)
  drawBox(canvas, [x - 7, y + 2, 5, 6], gold)
}

function drawRug(canvas: PixelCanvas, x: number, y: number): void {
  const ringColors = ['#c9675a', '#f3eadb', '#7fae8c', '#f3eadb', '#eab765', '#e58a72', '#f3eadb']
  canvas.fillEllipse(x + 1, y + 2, 71, 19, SHADOW).fillEllipse(x, y + 0.5, 71, 19.5, '#8d4a3c')
  canvas.fillEllipse(x, y, 70, 18.4, (column, row) => {
    const [unitX, unitY] = [(column - x) / 70, (row - y) / 18.4]
    const ringIndex = Math.floor((1 - Math.hypot(unitX, unitY)) * ringColors.length)
    const color = ringColors[ringIndex] ?? cream[3]
    const isStitch = (column + row * 2 + ringIndex) % 5 === 0
    return isStitch ? mixColors(color, ringIndex % 2 ? wood[2] : cream[4], 0.22) : color
  })
}

function drawStand(canvas: PixelCanvas, x: number, surfaceY: number, width: number): void {
  canvas.fillRect(x + 3, surfaceY + 34, width - 3, 9, SHADOW)
  canvas.fillRect(x + 6, surfaceY + 5, width - 12, 26, '#3d26203d')
  drawBoard(canvas, x + 4, surfaceY + 32, width - 8)
  for (const legX of [x + 3, x + width - 9]) drawBox(canvas, [legX, surfaceY + 4, 6, 39], wood)
  drawBoard(canvas, x, surfaceY, width)
}

function drawBunting(canvas: PixelCanvas, y: number): void {
  const ramps = [red, gold, teal, pink, blue]
  const getCordY = (x: number): number => y + 9 * Math.sin((Math.PI * (x - 8)) / 112)
  for (let x = 8; x <= 120; x++) {
    const column = (x - 10) % 11
    const ramp = ramps[Math.floor((x - 10) / 11) % ramps.length]
    const length = 9 - Math.abs(column - 4) * 2
    if (ramp && column < 9) canvas.fillRect(x, getCordY(x), 1, length, ramp[column > 4 ? 2 : 3])
    canvas.setPixel(x, getCordY(x), wood[1])
  }
  for (const nailX of [6, 119]) drawBox(canvas, [nailX, y - 2, 4, 4], gold)
}

export function createRoomFurniture(): PixelCanvas {
  const canvas = new PixelCanvas(ROOM_WIDTH, ROOM_HEIGHT)
  drawRug(canvas, 116, 296)
  drawRadiator(canvas, 33, 211)
  drawWindow(canvas, ROOM_GLASS, ROOM_GLASS.y + 80)
  drawHanger(canvas, PLANT_ANCHORS['hook-1'])
  drawHanger(canvas, PLANT_ANCHORS['hook-2'])
  drawShelf(canvas, 129, PLANT_ANCHORS['shelf-2'].y, 100)
  drawShelf(canvas, 129, PLANT_ANCHORS['shelf-1'].y, 100)
  drawStand(canvas, 129, PLANT_ANCHORS['lamp-1'].y, 100)
  drawBooks(canvas, 193, PLANT_ANCHORS['lamp-1'].y + 32, [red, gold, teal, blue, pink])
  return canvas
}

export function createCloseUpWindow(): PixelCanvas {
  const canvas = new PixelCanvas(CLOSE_UP_WIDTH, CLOSE_UP_HEIGHT)
  drawWindow(canvas, CLOSE_UP_GLASS, CLOSE_UP_GLASS.y + 24)
  return canvas
}

export function createCloseUpShelf(): PixelCanvas {
  const canvas = new PixelCanvas(CLOSE_UP_WIDTH, CLOSE_UP_HEIGHT)
  const { x, y } = CLOSE_UP_ANCHOR
  drawBunting(canvas, y - 82)
  drawPicture(canvas, x + 29, y - 50)
  drawShelf(canvas, x - 46, y, 92)
  drawBooks(canvas, x - 43, y, [teal, gold, red])
  drawBox(canvas, [x + 27, y - 5, 16, 5], blue)
  drawBox(canvas, [x + 29, y - 9, 13, 5], pink)
  return canvas
}

export function createCloseUpStand(): PixelCanvas {
  const canvas = new PixelCanvas(CLOSE_UP_WIDTH, CLOSE_UP_HEIGHT)
  const { x, y } = CLOSE_UP_ANCHOR
  drawPicture(canvas, x - 46, y - 54)
  drawStand(canvas, x - 46, y, 92)
  drawBooks(canvas, x - 34, y + 32, [red, gold, teal, blue, pink])
  drawBooks(canvas, x + 31, y, [gold, teal])
  return canvas
}
