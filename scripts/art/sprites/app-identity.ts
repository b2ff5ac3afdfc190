import { writePng } from '../lib/output'
import { RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createBox, createEllipse } from './shapes'
import { INK, SpriteCanvas } from './sprite-canvas'

const { clay, green, lime } = RAMPS

const OUTPUT_DIRECTORY = 'assets/app'
const WHITE = '#ffffff'

const FACE_GRID = `
  ...kk..........kk... ..kwkk........kwkk.. ..kkkk........kkkk.. ..kkkk........kkkk..
  ...kk..k....k..kk... RRR.....kkkk.....RRR .RR..............RR.`

/** Returns the 36x40 mascot. */
function drawMascot(): SpriteCanvas {
  return new SpriteCanvas(36, 40)
    .drawStroke('17.5,19 17.5,13 19,10', 0.9, green)
    .drawLeaf(16, 13, 4, 5, 3.8, green)
    .drawLeaf(19, 11, 32, 1, 4.4, lime)
    .drawGrid(16, 11, '..Gg GGGg .Gg. .Gg.')
    .drawPolygon('5,22 30,22 29,32 27,37 25,38 10,38 8,37 6,32', clay, 'cylinder')
    .fillRect(5, 24, 26, 1, clay[1])
    .drawShape(createBox(3, 18, 30, 5, 1), clay, 'cylinder')
    .fillRect(5, 18, 19, 1, clay[4])
    .drawGrid(8, 27, FACE_GRID)
}

/** Returns a white copy of `mascot` in which outlines and facial features are transparent. */
function createSilhouette(mascot: PixelCanvas): PixelCanvas {
  const transparentColors: string[] = [INK, clay[0], green[0], lime[0]]
  const silhouette = new PixelCanvas(mascot.width, mascot.height)
  mascot.forEachPixel((x, y, color) =>
    silhouette.setPixel(x, y, transparentColors.includes(color) ? null : WHITE),
  )
  return silhouette
}

function centerOnCanvas(source: PixelCanvas, scale: number, size: number): PixelCanvas {
  const scaled = source.createScaled(scale)
  return new PixelCanvas(size, size).drawCanvas(
    scaled,
    (size - scaled.width) / 2,
    (size - scaled.height) / 2,
  )
}

function drawStoreIcon(mascot: PixelCanvas): PixelCanvas {
  const artwork = new SpriteCanvas(52)
    .fillRect(0, 0, 52, 52, '#cfe8a9')
    .fillShape(createEllipse(25.5, 24, 23), '#e0f1bf')
    .fillShape(createEllipse(25.5, 24, 18), '#f3f9dc')
    .fillRect(0, 42, 52, 10, '#8fc162')
    .fillRect(0, 42, 52, 1, '#a9d478')
    .fillShape(createEllipse(27, 45, 14, 1.5), '#6ba24c')
    .drawCanvas(mascot, 8, 6)
    .drawGrid(43, 17, '..Y.. ..Y.. YYwYY ..Y.. ..Y..')
    .drawGrid(6, 19, '.Y. YwY .Y.')
  return centerOnCanvas(artwork, 20, 1024)
}

export function generateAppIdentity(): void {
  const mascot = drawMascot()
  const silhouette = createSilhouette(mascot)
  writePng(`${OUTPUT_DIRECTORY}/icon.png`, drawStoreIcon(mascot))
  // At scale 12 the mascot fits the adaptive icon's safe circle, 66/108 of the image width.
  writePng(`${OUTPUT_DIRECTORY}/adaptive-icon.png`, centerOnCanvas(mascot, 12, 1024))
  writePng(`${OUTPUT_DIRECTORY}/monochrome-icon.png`, centerOnCanvas(silhouette, 12, 1024))
  writePng(`${OUTPUT_DIRECTORY}/notification-icon.png`, centerOnCanvas(silhouette, 2, 96))
  writePng(`${OUTPUT_DIRECTORY}/splash-icon.png`, centerOnCanvas(mascot, 18, 1024))
}
