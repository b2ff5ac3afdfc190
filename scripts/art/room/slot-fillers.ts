import { PLANT_SIZE, POT_BASE_Y } from '@/graphics/plant/geometry'
import { RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawBooks, drawBox, drawPicture } from './shapes'

const { blue, clay, cream, gold, green, pink, purple, red, teal } = RAMPS

function createFrame(): PixelCanvas {
  return new PixelCanvas(PLANT_SIZE, PLANT_SIZE)
}

function createBookRow(): PixelCanvas {
  const canvas = createFrame()
  drawBooks(canvas, 14, POT_BASE_Y, [teal, gold, red, purple])
  drawBox(canvas, [35, POT_BASE_Y - 5, 17, 5], blue)
  drawBox(canvas, [36, POT_BASE_Y - 9, 14, 5], pink)
  return canvas
}

function createPictureAndJar(): PixelCanvas {
  const canvas = createFrame()
  drawPicture(canvas, 16, POT_BASE_Y - 18)
  const jar = PixelCanvas.fromGrid(
    [
      '.wwwwwww.',
      '.wvvvvvw.',
      '..aaaaa..',
      '.abbbbca.',
      'abdbbbbca',
      'abdbbbbca',
      'asdstssta',
      'aslllllsa',
      'atllgllsa',
      'aslllllta',
      'astsstssa',
      '.aaaaaaa.',
    ],
    {
      w: RAMPS.wood[1],
      v: RAMPS.wood[3],
      a: blue[1],
      b: blue[4],
      c: blue[3],
      d: cream[4],
      s: gold[2],
      t: gold[1],
      l: cream[3],
      g: green[2],
    },
  )
  return canvas.drawCanvas(jar, 37, POT_BASE_Y - jar.height)
}

function createSparePots(): PixelCanvas {
  const canvas = createFrame()
  const pot = PixelCanvas.fromGrid(
    [
      'aaaaaaaaaaaaaa',
      'aeeddddddddcca',
      'addddddddcccba',
      'aaaaaaaaaaaaaa',
      '.abbbbbbbbbba.',
      '.aeddddddccba.',
      '.aeddddddccba.',
      '..addddddcba..',
      '..adddddccba..',
      '...aaaaaaaa...',
    ],
    { a: clay[0], b: clay[1], c: clay[2], d: clay[3], e: clay[4] },
  )
  for (const [x, lift] of [
    [34, 8],
    [34, 4],
    [34, 0],
    [18, 0],
  ] as const) {
    canvas.drawCanvas(pot, x, POT_BASE_Y - pot.height - lift)
  }
  return canvas
}

/** Objects drawn in a slot that has no plant, so that a new room does not look empty. */
export const SLOT_FILLER_FACTORIES = {
  'shelf-2': createBookRow,
  'shelf-3': createPictureAndJar,
  'lamp-1': createSparePots,
}
