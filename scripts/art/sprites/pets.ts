import { RAMPS, type Ramp } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { HEART_GRID, SNORE_GRID } from './motifs'
import {
  createBox,
  createEllipse,
  createPolygon,
  createStroke,
  mergeShapes,
  type Shape,
} from './shapes'
import { darkenRamp, type Material, SpriteCanvas } from './sprite-canvas'

const { cream, orange, pink, red, teal, wood } = RAMPS

type Expression = 'neutral' | 'closed' | 'happy' | 'sad'

type PetDesign = {
  fur: Ramp
  backMaterial: Material
  collar: Ramp
  /** Returns a 25x18 head. */
  drawHead: (expression: Expression) => PixelCanvas
  tailRadius: number
  sittingTails: [string, string, string]
  walkingTails: [string, string]
  loweredTail: string
  sleepingTail: string
}

const DOG_FUR: Ramp = [wood[0], '#a8683a', '#cf9455', '#e9b877', '#f9dca6']

const EYE_GRIDS: Record<Expression, string> = {
  neutral: '.kk.......kk. kwkk.....kwkk kkkk.....kkkk .kn.......kn.',
  closed: '............. ............. k..k.....k..k .kk.......kk.',
  happy: '............. .kk.......kk. k..k.....k..k',
  sad: '...k.....k... .kk.......kk. kwkk.....kwkk .kk.......kk. .B.........B. .b...........',
}

const CAT_HEAD_ROWS = [
  '..00.............00..',
  '.0440...........0330.',
  '.04p40.........03p20.',
  '.04pp40000000003pp20.',
  '.04pp44424242333pp20.',
  '.0444443232323333320.',
  '.0443333332333333320.',
  '044333333333333333320',
  '043333333333333333320',
  '022333333333333333220',
  '033333333www333333320',
  '0233333wwwwwww3333320',
  '.0333wwwwwwwwwww3320.',
  '..023wwwwwwwwwwc220..',
  '...000cwwwwwwcc000...',
  '......000000000......',
]

function drawCatHead(expression: Expression): PixelCanvas {
  const palette = {
    0: orange[0],
    2: orange[2],
    3: orange[3],
    4: orange[4],
    p: pink[3],
    w: cream[4],
    c: cream[2],
  }
  const canvas = new SpriteCanvas(25, 18).drawCanvas(
    PixelCanvas.fromGrid(CAT_HEAD_ROWS, palette),
    2,
    2,
  )
  const mouths = {
    neutral: '...p... n..n..n .nn.nn.',
    closed: '...p... n..n..n .nn.nn.',
    happy: '...p... .nnnnn. ..nRn.. ...n...',
    sad: '...p... ....... ...n... ..n.n..',
  }
  if (expression === 'sad') {
    canvas
      .fillRect(0, 0, 25, 5, null)
      .drawCanvas(
        PixelCanvas.fromGrid(
          [
            '.0000000.........0000000.',
            '04444440.........03333320',
            '.04ppp44.........33ppp20.',
            '..04pp4...........3pp20..',
            '...04...............20...',
          ],
          palette,
        ),
        0,
        4,
      )
  }
  return canvas
    .drawGrid(4, 12, 'RR.............RR')
    .drawGrid(6, 8, EYE_GRIDS[expression])
    .drawGrid(9, 12, mouths[expression])
    .drawGrid(
      0,
      12,
      'tt.....................tt ......................... .tt...................tt.',
    )
}

function drawDogHead(expression: Expression): PixelCanvas {
  const marking = mergeShapes(
    createEllipse(12, 14, 4, 3),
    createPolygon('12,2 13,7 13,12 11,12 11,7'),
  )
  const earPoints = {
    neutral: '7,2 4,2 1,6 1,11 2,12 3,11 3,7',
    closed: '7,2 4,2 1,6 1,11 2,12 3,11 3,7',
    happy: '7,2 4,1 1,3 1,7 2,8 4,5',
    sad: '6,4 4,4 2,7 1,10 1,15 3,14 3,8',
  }
  const ear = createPolygon(earPoints[expression])
  const mouths = {
    neutral: '.kkk. ..k.. n.n.n .nRn. ..R..',
    closed: '.kkk. ..k.. n.n.n .n.n.',
    happy: '.kkk. ..k.. nnnnn .RrR. .RRR. ..R..',
    sad: '.kkk. ..k.. ..... ..n.. .n.n.',
  }
  return new SpriteCanvas(25, 18)
    .drawShape(mergeShapes(createEllipse(12, 9, 8, 6), createEllipse(12, 12, 8, 4)), DOG_FUR)
    .fillShape(
      (x, y) => marking(x, y) && y > 2 && y < 17,
      (_, y) => (y === 16 ? cream[2] : cream[4]),
    )
    .drawGrid(5, 12, 'RR...........RR')
    .drawShape((x, y) => ear(x, y) || ear(24 - x, y), darkenRamp(wood))
    .drawGrid(6, 7, EYE_GRIDS[expression])
    .drawGrid(10, 11, mouths[expression])
}

const CAT: PetDesign = {
  fur: orange,
  backMaterial: (x, y) => (Math.floor(x + y / 4) % 4 === 0 && y < 23 ? darkenRamp(orange) : orange),
  collar: teal,
  drawHead: drawCatHead,
  tailRadius: 1.5,
  sittingTails: [
    '26,29 31,28 33,25 33,21 34,19',
    '26,29 31,28 34,25 35,22 37,21',
    '26,29 31,28 33,25 33,22 31,20',
  ],
  walkingTails: ['9,20 5,17 4,13 5,9 7,8', '9,20 5,17 3,13 3,10 4,8'],
  loweredTail: '26,29 36,29',
  sleepingTail: '35,26 34,29 25,29',
}

const DOG: PetDesign = {
  fur: DOG_FUR,
  backMaterial: (x, y) =>
    createEllipse(16, 16, 5, 5)(x, y) || createEllipse(28, 19, 4, 5)(x, y)
      ? darkenRamp(wood)
      : DOG_FUR,
  collar: red,
  drawHead: drawDogHead,
  tailRadius: 1.6,
  sittingTails: ['26,28 30,26 32,22', '26,28 31,27 34,24', '26,28 29,25 30,21'],
  walkingTails: ['9,20 6,17 6,13', '9,20 5,18 3,15'],
  loweredTail: '26,29 33,29',
  sleepingTail: '36,27 35,29 31,29',
}

function drawTail(design: PetDesign, points: string): SpriteCanvas {
  const [tipX = 0, tipY = 0] = points.split(/[ ,]/).slice(-2).map(Number)
  const tail = createStroke(points, design.tailRadius)
  return new SpriteCanvas(40, 32)
    .drawShape(tail, design.fur)
    .fillShape((x, y) => tail(x, y) && Math.hypot(x - tipX, y - tipY) < 2.1, cream[4])
}

function drawSitting(
  design: PetDesign,
  expression: Expression,
  tail: string,
  headY: number,
): SpriteCanvas {
  const { fur, collar } = design
  return drawTail(design, tail)
    .drawShape(
      mergeShapes(
        createEllipse(19, 23, 6, 7),
        createEllipse(19, 27, 8, 3),
        createBox(12, 28, 15, 3),
      ),
      fur,
    )
    .fillEllipse(19, 22, 3.4, 4.4, cream[4])
    .fillRect(12, 25, 2, 1, fur[2])
    .fillRect(11, 27, 3, 1, fur[2])
    .fillRect(15, 26, 1, 5, fur[1])
    .fillRect(23, 26, 1, 5, fur[1])
    .fillRect(19, 27, 1, 4, fur[0])
    .drawGrid(11, 29, '.....www.www..... .www.wwC.wwC.wwC.')
    .fillRect(12, 31, 15, 1, fur[0])
    .fillRect(14, 19, 11, 3, collar[2])
    .drawGrid(18, 21, 'uYy .y.')
    .drawCanvas(design.drawHead(expression), 7, headY)
}

function drawWalking(design: PetDesign, frameIndex: number): SpriteCanvas {
  const stride = [2, 0, -2, 0][frameIndex] ?? 0
  const bounce = frameIndex % 2
  const createLeg = (x: number, offset: number, lift: number): Shape =>
    createStroke(`${x},23 ${x + offset},${29 - lift}`, 1.5)
  const farLift = frameIndex === 1 ? 1 : 0
  const nearLift = frameIndex === 3 ? 1 : 0
  const canvas = drawTail(design, design.walkingTails[frameIndex < 2 ? 0 : 1])
    .drawShape(
      mergeShapes(createLeg(14, -stride, farLift), createLeg(27, stride, farLift)),
      darkenRamp(design.fur),
    )
    .drawShape(
      mergeShapes(
        createStroke(`12,${22 - bounce} 24,${22 - bounce}`, 4.6),
        createLeg(10, stride, nearLift),
        createLeg(23, -stride, nearLift),
      ),
      design.backMaterial,
    )
  return canvas
    .drawGrid(9 + stride, 29 - nearLift, 'www wwC')
    .drawGrid(22 - stride, 29 - nearLift, 'www wwC')
    .fillRect(23, 22 - bounce, 6, 2, design.collar[2])
    .drawGrid(26, 23 - bounce, 'uY Yy')
    .drawCanvas(design.drawHead('neutral'), 15, 5 - bounce)
}

function drawSleeping(design: PetDesign, frameIndex: number): SpriteCanvas {
  const body = createEllipse(24, 26, 11, 7 + frameIndex)
  return new SpriteCanvas(40, 32)
    .drawShape((x, y) => body(x, y) && y < 31, design.backMaterial)
    .drawCanvas(drawTail(design, design.sleepingTail))
    .drawCanvas(design.drawHead('closed'), 0, 13)
    .drawBox(3, 29, 4, 2, [design.fur[0], cream[2], cream[2], cream[4], cream[4]])
    .drawBox(18, 29, 4, 2, [design.fur[0], cream[2], cream[2], cream[4], cream[4]])
    .drawGrid(25 + frameIndex * 2, 10 - frameIndex * 3, SNORE_GRID)
}

/** The frame order must match `POSE_FRAMES` in src/graphics/sprites/pet-schedule.ts. */
function drawPetFrames(design: PetDesign): SpriteCanvas[] {
  const [restingTail, outwardTail, inwardTail] = design.sittingTails
  return [
    ...[0, 1, 2, 3].map((frameIndex) => drawWalking(design, frameIndex)),
    ...design.sittingTails.map((tail) => drawSitting(design, 'neutral', tail, 3)),
    drawSitting(design, 'closed', restingTail, 3),
    ...[0, 1].map((frameIndex) => drawSleeping(design, frameIndex)),
    drawSitting(design, 'happy', outwardTail, 3).drawOutlinedGrid(32, 3, HEART_GRID),
    drawSitting(design, 'happy', inwardTail, 2).drawOutlinedGrid(32, 1, HEART_GRID),
    drawSitting(design, 'sad', design.loweredTail, 5),
    drawSitting(design, 'sad', design.loweredTail, 6),
  ]
}

export const PET_FRAMES = { cat: drawPetFrames(CAT), dog: drawPetFrames(DOG) }

export const PET_PORTRAITS = {
  cat: drawSitting(CAT, 'neutral', CAT.sittingTails[0], 3),
  dog: drawSitting(DOG, 'neutral', DOG.sittingTails[0], 3),
}
