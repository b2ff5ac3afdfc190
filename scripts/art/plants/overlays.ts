import { OVERLAY_SIZE } from '../../../src/graphics/plant/geometry'
import {
  getOverlayCell,
  OVERLAY_KINDS,
  OVERLAY_SHEET,
  type OverlayKind,
} from '../../../src/graphics/plant/sheet-layout'
import { RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawCentered } from './foliage'

const PALETTE = {
  o: RAMPS.red[0],
  r: RAMPS.red[2],
  l: RAMPS.red[4],
  k: RAMPS.grey[0],
  g: RAMPS.grey[1],
  d: RAMPS.cream[1],
  s: RAMPS.cream[2],
  w: RAMPS.cream[4],
  c: RAMPS.cream[0],
  b: RAMPS.blue[4],
  B: RAMPS.blue[3],
  y: RAMPS.gold[3],
  t: '#ffffffb0',
}

/** Two animation frames per kind. */
const FRAMES: Record<OverlayKind, [string[], string[]]> = {
  spiderMite: [
    ['t...t...t', '.t..t..t.', '.o.ooo.o.', '..olrro..', 'ooorrrooo', '..owrwo..', '.o.ooo.o.'],
    ['t...t...t', '.t..t..t.', '...ooo...', '.oolrroo.', '..orrro..', '.oowrwoo.', '..o.o.o..'],
  ],
  fungusGnat: [
    ['.BB.BB.', 'BbbBbbB', '.BbkbB.', '.kgkkk.', '.kkkyk.', '..k.k..'],
    ['.......', '.......', 'BBBkBBB', 'bbgkkbb', '.kkkyk.', '..k.k..'],
  ],
  mealybug: [
    ['..cccc..', '.cwwwwc.', 'cwswswwc', 'cwswskwc', '.cccccc.', '.w.w.w..'],
    ['........', '.cccccc.', 'cwswswwc', 'cwswskwc', '.cccccc.', '..w.w.w.'],
  ],
  dust: [
    ['......s', '..ss...', '.sssd.s', 's.dd...', '.....d.'],
    ['.....s.', '..ss...', 's.ssd..', '..dd..s', '.d.....'],
  ],
}

export function renderOverlaySheet(): PixelCanvas {
  const sheet = new PixelCanvas(OVERLAY_SHEET.width, OVERLAY_SHEET.height)
  const center = Math.floor(OVERLAY_SIZE / 2)
  for (const kind of OVERLAY_KINDS) {
    FRAMES[kind].forEach((rows, frameIndex) => {
      const { x, y } = getOverlayCell(kind, frameIndex)
      drawCentered(sheet, PixelCanvas.fromGrid(rows, PALETTE), [x + center, y + center])
    })
  }
  return sheet
}
