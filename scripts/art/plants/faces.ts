import { type Mood, PERSONALITIES, type Personality } from '../../../src/domain/plant'
import { FACE_RECT } from '../../../src/graphics/plant/geometry'
import { FACE_ROWS, FACE_SHEET, getFaceCell } from '../../../src/graphics/plant/sheet-layout'
import { type Color, RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'

/** The left eye. The right one is a copy, so that both highlights face the light. */
const EYES = {
  open: ['.kk.', 'kwkk', 'kkkk', '.kk.'],
  small: ['....', '.kk.', '.kk.', '.kk.'],
  hooded: ['....', 'kkkk', '.kk.', '.kk.'],
  smiling: ['....', '.kk.', 'k..k', '....'],
  closed: ['....', '....', 'k..k', '.kk.'],
  tired: ['....', '....', 'kkkk', '.kk.'],
  squeezed: ['....', 'kk..', '..kk', 'kk..'],
  teary: ['.kk.', 'kwkk', 'kkkk', 'bbbb'],
  startled: ['.kk.', 'kwwk', 'kwwk', '.kk.'],
}

const MOUTHS = {
  smile: ['.k..k.', '..kk..'],
  grin: ['k....k', '.kkkk.'],
  laugh: ['.kkkk.', '.krrk.', '..kk..'],
  tiny: ['......', '..kk..'],
  smirk: ['.....k', '..kkk.'],
  flat: ['......', '.kkkk.'],
  frown: ['......', '..kk..', '.k..k.'],
  panting: ['.kkkk.', '..rr..', '..rr..'],
  wavy: ['......', '.k.k.k', 'k.k.k.'],
  gasp: ['..kk..', '.krrk.', '..kk..'],
  drooling: ['.kkkk.', '.kkkb.', '....b.'],
  puffed: ['k....k', 'kkkkkk', 'k....k'],
  gritted: ['kkkkkk', 'kwwwwk', 'kkkkkk'],
}

/** `[rows, x, y]` within the face cell. */
const MARKS = {
  sweat: [['.b', 'bw', 'bb'], 18, 1],
  tears: [['b..........b', 'b..........b', 'w..........w'], 4, 7],
  queasy: [['ggg..........ggg', 'ggg..........ggg'], 2, 7],
  plaster: [['.ww', 'wrw', 'ww.'], 17, 1],
  smudge: [['s.s...........s.', '.s...........s.s'], 2, 7],
  sparkle: [['.w.', 'www', '.w.'], 17, 0],
} as const

interface Ink {
  line: Color
  highlight: Color
}

export const DARK_INK: Ink = { line: '#3a2228', highlight: RAMPS.cream[4] }
export const LIGHT_INK: Ink = { line: RAMPS.gold[4], highlight: RAMPS.navy[1] }

interface Expression {
  eyes?: keyof typeof EYES
  mouth?: keyof typeof MOUTHS
  mark?: keyof typeof MARKS
  isUnwell?: boolean
}

/** A mood overrides only the features that it names, so the others come from the personality. */
const EXPRESSIONS: Record<Mood | 'asleep', Expression> = {
  content: {},
  thriving: { mouth: 'laugh', mark: 'sparkle' },
  blooming: { eyes: 'smiling', mouth: 'laugh', mark: 'sparkle' },
  thirsty: { eyes: 'tired', mouth: 'panting', mark: 'sweat', isUnwell: true },
  overwatered: { eyes: 'teary', mouth: 'wavy', mark: 'tears', isUnwell: true },
  dryAir: { mouth: 'flat', mark: 'sweat', isUnwell: true },
  hungry: { eyes: 'open', mouth: 'drooling', isUnwell: true },
  overfed: { eyes: 'squeezed', mouth: 'puffed', mark: 'queasy', isUnwell: true },
  dusty: { eyes: 'squeezed', mouth: 'gasp', mark: 'smudge', isUnwell: true },
  lowLight: { mouth: 'frown', isUnwell: true },
  harshLight: { eyes: 'squeezed', mouth: 'gritted', mark: 'sweat', isUnwell: true },
  infested: { eyes: 'startled', mouth: 'wavy', isUnwell: true },
  rootRot: { eyes: 'tired', mouth: 'wavy', mark: 'queasy', isUnwell: true },
  recovering: { mouth: 'smile', mark: 'plaster' },
  wilted: { eyes: 'closed', mouth: 'frown', isUnwell: true },
  asleep: { eyes: 'closed', mouth: 'tiny' },
}

interface Features {
  eyes: keyof typeof EYES
  mouth: keyof typeof MOUTHS
  /** The left brow, starting one column left of and three rows above the eye. */
  brow: string[]
  cheek: string[]
}

const WORRIED_BROW = ['...k', '.kk.']
const FEATURES: Record<Personality, Features> = {
  cheerful: { eyes: 'open', mouth: 'grin', brow: [''], cheek: ['ccc'] },
  dramatic: { eyes: 'open', mouth: 'smile', brow: ['..kk', '.k', '', '', 'k'], cheek: ['cc'] },
  shy: { eyes: 'small', mouth: 'smile', brow: [''], cheek: ['cccc', 'cccc'] },
  grumpy: { eyes: 'hooded', mouth: 'smirk', brow: ['', '.kk..', '...kk'], cheek: [''] },
}

function renderFace(
  personality: Personality,
  expression: Expression,
  isBlinking: boolean,
  ink: Ink,
): PixelCanvas {
  const palette = {
    k: ink.line,
    w: RAMPS.cream[4],
    r: '#f0607a',
    c: '#f2607aaa',
    b: '#6fc3f5',
    g: RAMPS.lime[2],
    s: RAMPS.grey[2],
  }
  const createPart = (rows: readonly string[]): PixelCanvas => PixelCanvas.fromGrid(rows, palette)
  const features = FEATURES[personality]
  const eyeName = isBlinking ? 'closed' : (expression.eyes ?? features.eyes)
  const eye = PixelCanvas.fromGrid(EYES[eyeName], { ...palette, w: ink.highlight })
  const half = new PixelCanvas(FACE_RECT.width, FACE_RECT.height)
  const hasWorriedBrow = expression.isUnwell && personality !== 'grumpy'
  half.drawCanvas(createPart(hasWorriedBrow ? WORRIED_BROW : features.brow), 2, 0)
  if (!expression.isUnwell || personality === 'shy')
    half.drawCanvas(createPart(features.cheek), 1, 7)
  const face = half.createMirrored().drawCanvas(half).drawCanvas(eye, 3, 3)
  face.drawCanvas(eyeName === 'squeezed' ? eye.createMirrored() : eye, 13, 3)
  face.drawCanvas(createPart(MOUTHS[expression.mouth ?? features.mouth]), 7, 7)
  if (!expression.mark) return face
  const [rows, x, y] = MARKS[expression.mark]
  return face.drawCanvas(createPart(rows), x, y)
}

export function renderFaceSheet(ink: Ink): PixelCanvas {
  const sheet = new PixelCanvas(FACE_SHEET.width, FACE_SHEET.height)
  for (const personality of PERSONALITIES) {
    for (const row of FACE_ROWS) {
      for (const isBlinking of [false, true]) {
        const { x, y } = getFaceCell(personality, row, isBlinking)
        sheet.drawCanvas(renderFace(personality, EXPRESSIONS[row], isBlinking, ink), x, y)
      }
    }
  }
  return sheet
}
