import type { PotId } from '../../../src/content/items'
import { RAMPS, type Ramp } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { getShade } from './foliage'
import type { PotDesign } from './pot-body'

const { blue, clay, cream, gold, grey, navy, orange, pink, red, teal, wood } = RAMPS
const STRAW: Ramp = [wood[0], wood[2], wood[3], wood[4], '#f7e2b5']
const STONE: Ramp = ['#3f4046', '#77787c', '#9d9d9e', '#c0bfbb', '#e2e0da']

const TAPERED = [12, 12, 12, 12, 12, 11, 11, 11, 11, 11, 10, 10, 10, 10, 9]
const STRAIGHT = [13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 12]
const ROUND = [13, 14, 14, 15, 15, 15, 15, 15, 14, 14, 13, 12, 11, 9, 7]

function createDecal(rows: string[], ramp: Ramp): PixelCanvas {
  const palette = Object.fromEntries(ramp.map((color, tone) => [tone, color]))
  return PixelCanvas.fromGrid(rows, { ...palette, p: pink[3], w: cream[4] })
}

const DOT = createDecal(['.ww.', 'wwww', 'wwww', '.ww.'], cream)
const SMALL_DOT = createDecal(['ww', 'ww'], cream)
const STAR = createDecal(['.3.', '343', '.3.'], gold)
const SPECK = createDecal(['4'], gold)
const MOON = createDecal(['.44', '43.', '43.', '.33'], gold)
const CUP_HANDLE = createDecal(
  ['0000..', '33330.', '000320', '0..020', '0..020', '000220', '22210.', '0000..'],
  teal,
)
const SAUCER = createDecal(
  [`0${'4'.repeat(26)}33320`, `.00${'2'.repeat(24)}1100.`, `...${'0'.repeat(26)}...`],
  cream,
)
const URN_HANDLE = createDecal(
  ['.000.', '04430', '0300.', '030..', '0300.', '.0330', '..000'],
  gold,
)
const EAR = createDecal(
  ['.00......', '0440.....', '04p40....', '04pp40...', '04ppp40..', '04pppp400', '044444444'],
  orange,
)
const TAIL = createDecal(
  ['...00.', '..0440', '..0440', '..0210', '..0330', '.01120', '03320.', '0000..'],
  orange,
)
const TOADSTOOL_CAP = createDecal(
  [
    '..033ww3333333ww33333322ww2210..',
    '.0333ww3333333333333ww222222110.',
    '0ww33333ww333333333www2222ww1110',
    '.000222222222222222222111111000.',
    '....000000000000000000000000....',
  ],
  red,
)

// biome-ignore format: one row per list
export const POT_DESIGNS: Record<PotId, PotDesign> = {
  terracotta: { ramp: clay, lipRamp: clay, halfWidths: TAPERED },
  'cream-stripe': {
    ramp: cream,
    halfWidths: [13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 13, 12, 12, 11, 9],
    getColor: (_x, y, tone) => ([46, 48, 59].includes(y) ? getShade(blue, tone - 0.5) : undefined),
  },
  'blue-glaze': {
    ramp: blue,
    halfWidths: [12, 13, 13, 14, 14, 14, 14, 14, 13, 13, 12, 12, 11, 10, 9],
    getColor: (x, y, tone) => {
      if (y > 59) return getShade(cream, tone - 0.5)
      return y < 47 + ([0, 2, 3, 1, 0, 1, 1][x % 7] ?? 0) ? getShade(blue, tone - 1.5) : undefined
    },
  },
  'tin-can': {
    ramp: grey,
    lipRamp: grey,
    halfWidths: [12, 12, 12, 12, 12, 12, 12, 12, 12, 12, 12, 12, 12, 13, 13],
    getColor: (_x, y, tone) => {
      if (y === 49 || y === 58) return getShade(red, tone - 0.5)
      return y > 49 && y < 58 ? getShade(cream, tone) : getShade(grey, tone + (y % 2 ? 0 : 1))
    },
  },
  'blush-bowl': {
    ramp: pink,
    halfWidths: ROUND,
    getColor: (x, y, tone) => (y < (x % 4 === 1 || x % 4 === 2 ? 49 : 48) ? getShade(pink, tone + 1) : undefined),
  },
  'sunny-dots': {
    ramp: gold,
    halfWidths: [13, 13, 13, 13, 13, 13, 12, 12, 12, 12, 12, 11, 11, 11, 10],
    decals: [[DOT, 20, 47], [DOT, 30, 46], [DOT, 40, 47], [SMALL_DOT, 20, 53], [SMALL_DOT, 42, 53], [DOT, 23, 58], [DOT, 37, 58], [SMALL_DOT, 31, 60]],
  },
  concrete: {
    ramp: STONE,
    halfWidths: [13, 13, 14, 14, 14, 15, 15, 15, 14, 14, 13, 13, 12, 12, 11],
    getColor: (x, y, tone) => {
      if (y > 58 + Math.abs(x - 31.5) / -6 + 2) return getShade(clay, tone)
      const isPore = (x * 7 + y * y * 3) % 13 === 0 && (y < 50 || Math.abs(x - 31.5) > 9)
      return isPore ? getShade(STONE, tone - 1) : undefined
    },
  },
  basket: {
    ramp: STRAW,
    lipRamp: wood,
    halfWidths: [12, 13, 13, 14, 14, 14, 14, 14, 14, 13, 13, 13, 12, 12, 11],
    getColor: (x, y, tone) => {
      const isBehindFace = Math.abs(x - 31.5) < 9 && y > 49 && y < 59
      const isUnderWeave = (Math.floor(x / 3) + Math.floor(y / 2)) % 2 === 0 && y % 2 === 1
      return getShade(STRAW, tone - (isUnderWeave ? (isBehindFace ? 0.5 : 1.5) : 0))
    },
  },
  teacup: {
    ramp: teal,
    halfWidths: [13, 13, 13, 13, 13, 13, 13, 12, 12, 12, 11, 10, 9, 7, 7],
    getColor: (_x, y, tone) => getShade(y === 46 ? gold : teal, tone + (y === 46 ? 0 : 0.5)),
    decals: [[CUP_HANDLE, 45, 47], [SAUCER, 16, 60]],
  },
  toadstool: {
    ramp: cream,
    lipRamp: [red[0], red[1], red[1], red[2], red[3]],
    halfWidths: [10, 10, 10, 10, 10, 11, 11, 11, 12, 12, 12, 12, 12, 11, 10],
    decals: [[TOADSTOOL_CAP, 16, 45]],
  },
  kitten: {
    ramp: orange,
    halfWidths: [13, 13, 14, 14, 14, 14, 14, 14, 14, 14, 13, 13, 12, 11, 10],
    getColor: (x, y, tone) => {
      const distance = Math.abs(x - 31.5)
      const isForeheadStripe = y < 50 && [28, 31, 32, 35].includes(x)
      const isWhisker = distance > 10 && (y === 53 || y === 55)
      if (isForeheadStripe || isWhisker) return getShade(orange, tone - 1.5)
      return Math.hypot(distance / 6.5, (y - 59) / 5.2) < 1 ? getShade(cream, tone + 0.5) : undefined
    },
    decals: [[EAR, 18, 39], [EAR.createMirrored(), 37, 39], [TAIL, 45, 53]],
  },
  'night-sky': {
    ramp: navy,
    halfWidths: STRAIGHT,
    getColor: (_x, y, tone) => (y === 46 ? getShade(gold, tone) : getShade(navy, tone - 0.75)),
    decals: [[MOON, 20, 48], [STAR, 41, 48], [STAR, 20, 58], [SPECK, 31, 49], [SPECK, 43, 56], [SPECK, 39, 60], [SPECK, 26, 60]],
  },
  'gold-urn': {
    ramp: gold,
    lipRamp: gold,
    halfWidths: [10, 11, 12, 13, 13, 13, 13, 12, 12, 11, 10, 8, 4, 7, 9],
    getColor: (x, _y, tone) => getShade(gold, tone + (x === 21 || x === 22 ? 1 : 0)),
    decals: [[createDecal(['32', '21'], red), 31, 45], [createDecal(['32', '21'], teal), 24, 45], [createDecal(['32', '21'], teal), 38, 45], [URN_HANDLE, 14, 48], [URN_HANDLE.createMirrored(), 45, 48]],
  },
}
