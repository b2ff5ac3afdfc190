import { RAMPS } from '../lib/palette'
import { createBox } from './shapes'
import { SpriteCanvas } from './sprite-canvas'

export const HEART_GRID = '.RR.RR. RwRRRRr RRRRRRr .RRRRr. ..RRr.. ...r...'
export const DROP_GRID = '.B. .B. iBB iBb .b.'
export const SNORE_GRID = 'bbbbb ...b. ..b.. .b... bbbbb'
export const SPARKLE_GRID = '..y.. ..Y.. yYwYy ..Y.. ..y..'
export const SPROUT_GRID = '......llG lG...lGGg lGG..GGg. .Ggg.gg.. ...gg.... ....g.... ....g....'

const FACE_GRIDS = {
  smiling: '.kk......kk. .kk......kk. ....k..k.... RR...kk...RR',
  sleeping: 'k..k....k..k .kk......kk. ............ RR...kk...RR',
  worried: '.kk......kk. .kk......kk. .....kk..... RR..k..k..RR',
}

export type Expression = keyof typeof FACE_GRIDS

/** Returns a 12x4 face. */
export function drawFace(expression: Expression): SpriteCanvas {
  return new SpriteCanvas(12, 4).drawGrid(0, 0, FACE_GRIDS[expression])
}

/** Returns a 24x19 terracotta pot. */
export function drawPot(expression: Expression): SpriteCanvas {
  return new SpriteCanvas(24, 19)
    .drawPolygon('3,5 20,5 19,14 17,17 6,17 4,14', RAMPS.clay, 'cylinder')
    .fillRect(3, 6, 18, 1, RAMPS.clay[1])
    .drawShape(createBox(1, 1, 22, 4), RAMPS.clay, 'cylinder')
    .drawCanvas(drawFace(expression), 6, 9)
}
