import type { VisitorId } from '../../../src/content/visitors'
import { RAMPS, type Ramp } from '../lib/palette'
import { createEllipse, createPolygon, createStroke, mergeShapes, type Shape } from './shapes'
import { darkenRamp, SpriteCanvas } from './sprite-canvas'

const { cream, gold, pink, wood } = RAMPS

const MOTH_WING: Ramp = ['#26706f', '#5fb795', '#93dcae', '#c4f2c4', '#f0ffe0']

function drawLunaMoth(wingScale: number): SpriteCanvas {
  const mirrorWing =
    (shape: Shape): Shape =>
    (x, y) =>
      shape(15.5 - Math.abs(x - 15.5) / wingScale, y)
  return new SpriteCanvas(32)
    .drawShape(
      mirrorWing(mergeShapes(createEllipse(10, 18, 4, 4), createStroke('12,20 11,26 9,29', 1.2))),
      MOTH_WING,
    )
    .drawShape(mirrorWing(createPolygon('14,10 9,6 3,5 1,7 3,12 6,15 14,15')), MOTH_WING)
    .fillShape(mirrorWing(createStroke('14,10 9,6 3,5', 0.7)), pink[2])
    .fillShape(mirrorWing(mergeShapes(createEllipse(8, 11, 1), createEllipse(10, 19, 1))), gold[3])
    .fillShape(
      mirrorWing(mergeShapes(createEllipse(8, 11, 0.3), createEllipse(10, 19, 0.3))),
      pink[1],
    )
    .drawGrid(11, 3, 'YY......YY .Yy....yY. ..Yy..yY.. ...y..y...')
    .drawOutlinedGrid(14, 8, '.ww. kwwk wwww PPPP wwwC wwwC wwCC wwwC .wC. .wC. .wC.')
}

function drawHedgehog(frameIndex: number): SpriteCanvas {
  const sniff = frameIndex === 1 ? 1 : 0
  const spines: Shape = (x, y) =>
    y < 29 &&
    Math.hypot(x - 13, (y - 23) * 1.05) <
      10 + Math.abs(((Math.atan2(y - 23, x - 13) * 2.6 + 20) % 1) - 0.5) * 5
  return new SpriteCanvas(32)
    .drawOutlinedGrid(8, 29, 'TT.........TT TTT........TTT')
    .drawShape(spines, darkenRamp(wood))
    .fillShape(
      (x, y) =>
        createEllipse(12, 21, 8, 6)(x, y) && (x - (y % 2) + Math.floor(y / 2) * 7) % 5 === 0,
      (_, y) => (y % 2 ? wood[3] : wood[4]),
    )
    .drawShape(
      mergeShapes(
        createEllipse(21, 24, 5, 4),
        createPolygon(`22,21 29,${24 - sniff} 28,${26 - sniff} 22,28`),
      ),
      [wood[0], wood[3], wood[4], '#fbe8c8', cream[4]],
    )
    .drawOutlinedGrid(17, 19, 'NN NT')
    .drawGrid(22, 23, frameIndex === 2 ? '.. kk' : 'kk kk')
    .drawGrid(20, 26, 'RR..k .....k')
    .drawGrid(29, 23 - sniff, 'kk kk')
    .drawOutlinedGrid(8, 9, '..nG .RRr. RwRRr RRRrr .rrr.')
}

function drawOwl(frameIndex: number): SpriteCanvas {
  const eyeGrids = [
    '.kkk. kwkkk kkkkk kkkok .koo.',
    '.kkk. kkkwk kkkkk kokkk .ook.',
    '..... ..... k...k .kkk.',
  ]
  const eyeGrid = eyeGrids[frameIndex] ?? ''
  return new SpriteCanvas(32)
    .drawShape(
      mergeShapes(
        createEllipse(15.5, 21, 8.5, 8),
        createEllipse(15.5, 13, 9.5, 6),
        createPolygon('7,3 13,8 18,8 24,3 24,11 7,11'),
      ),
      darkenRamp(wood),
    )
    .fillEllipse(15.5, 24, 5.4, 5.4, wood[4])
    .drawGrid(12, 22, 'N.N..N.N .N....N. ........ ..N..N.. ...NN...')
    .drawLeaf(7, 17, 8, 28, 2, darkenRamp(wood))
    .drawLeaf(24, 17, 23, 28, 2, darkenRamp(wood))
    .fillShape(mergeShapes(createEllipse(11, 13, 4), createEllipse(20, 13, 4)), cream[3])
    .drawGrid(9, 11, eyeGrid)
    .drawGrid(18, 11, eyeGrid)
    .drawGrid(8, 15, '.......Yy....... RR.....yo.....RR .......o........')
    .drawOutlinedGrid(11, 30, 'YYy....YYy')
}

export const VISITOR_FRAMES: Record<VisitorId, SpriteCanvas[]> = {
  'luna-moth': [1, 0.8, 0.55].map(drawLunaMoth),
  hedgehog: [0, 1, 2].map(drawHedgehog),
  owl: [0, 1, 2].map(drawOwl),
}
