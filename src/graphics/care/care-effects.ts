import type { CareType, Pest } from '@/domain/plant'
import type { SpriteName } from '../sprites/sprite-sheets'
import type { Emitter, Keyframe } from './effect-motion'

export const CARE_EFFECT_MS = 1600

export type CareEffectType = CareType | 'cutting' | 'talk'

/** One playback. Each new object restarts the animation. */
export interface CareEffect {
  type: CareEffectType
  /** The pest that a `treat` effect animates. */
  pest?: Pest
}

interface SpriteTrack {
  name: SpriteName
  keyframes: readonly Keyframe[]
}

/** Positions are art pixels in the plant's frame, and times are fractions of `CARE_EFFECT_MS`. */
interface EffectDefinition {
  sprites: readonly SpriteTrack[]
  emitters: readonly Emitter[]
  /** The plant's own jump. */
  hop: { start: number; end: number; height: number }
}

const WATER_COLORS = ['#5b8bcb', '#c9e2f7']
const MIST_COLORS = ['#fffdf6', '#8ab6e6']
const GRANULE_COLORS = ['#f7d15c', '#b8791f']
const SOIL_COLORS = ['#3d2620', '#70452e']
const LEAF_COLORS = ['#79bd55', '#b4dd7a']
const PUFF_COLORS = ['#f3eadb', '#b9a797']
const FINAL_HOP = { start: 0.78, end: 0.94, height: 2 }

function createTrack(name: SpriteName, ...keyframes: Keyframe[]): SpriteTrack {
  return { name, keyframes }
}

function createSparkle(start: number, x: number, y: number): SpriteTrack {
  return createTrack(
    'sparkle',
    [start, x, y, 0],
    [start + 0.14, x, y, 2.9],
    [start + 0.28, x, y, 0],
  )
}

function createHeart(start: number, x: number): SpriteTrack {
  return createTrack('heart', [start, x, 44], [start + 0.15, x + 2, 36], [start + 0.3, x, 31])
}

/** Keyframes that alternate between the points `first` and `second` from `start` to `end`. */
function createStrokes(
  [start, end]: [number, number],
  strokeCount: number,
  first: [number, number],
  second: [number, number],
): Keyframe[] {
  return Array.from({ length: strokeCount + 1 }, (_, index) => [
    start + ((end - start) * index) / strokeCount,
    ...(index % 2 === 0 ? first : second),
  ])
}

export const CARE_EFFECTS: Record<CareEffectType, EffectDefinition> = {
  water: {
    sprites: [
      createTrack('can-upright', [0, 62, 6], [0.12, 42, 2]),
      createTrack('can-pouring', ...createStrokes([0.12, 0.76], 4, [41, 2], [39, 1])),
      createTrack('can-upright', [0.76, 42, 2], [0.9, 64, 6]),
      createHeart(0.7, 8),
    ],
    emitters: [
      {
        colors: WATER_COLORS,
        count: 56,
        size: 2,
        span: [0.13, 0.82],
        from: [43, 24],
        to: [33, 43],
        spread: [6, 0],
        arc: 3,
      },
      {
        colors: WATER_COLORS,
        count: 14,
        span: [0.28, 0.88],
        from: [33, 42],
        to: [32, 42],
        spread: [17, 1],
        arc: 6,
      },
    ],
    hop: FINAL_HOP,
  },
  mist: {
    sprites: [
      createTrack(
        'spray-bottle',
        [0, 74, 22],
        ...createStrokes([0.1, 0.7], 6, [57, 18], [59, 19]),
        [0.86, 76, 24],
      ),
      createSparkle(0.62, 16, 22),
      createSparkle(0.7, 34, 28),
    ],
    emitters: [
      {
        colors: MIST_COLORS,
        count: 120,
        span: [0.1, 1],
        lifetime: 0.42,
        from: [60, 22],
        to: [16, 28],
        spread: [14, 20],
        arc: 4,
      },
      {
        colors: MIST_COLORS,
        count: 44,
        size: 2,
        span: [0.12, 0.96],
        lifetime: 0.36,
        from: [60, 22],
        to: [22, 28],
        spread: [14, 16],
        arc: 3,
      },
    ],
    hop: FINAL_HOP,
  },
  feed: {
    sprites: [
      createTrack(
        'scoop',
        [0, 62, 14],
        ...createStrokes([0.12, 0.7], 8, [39, 10], [37, 12]),
        [0.86, 64, 14],
      ),
      createHeart(0.7, 8),
    ],
    emitters: [
      {
        colors: GRANULE_COLORS,
        count: 40,
        size: 2,
        span: [0.14, 0.8],
        from: [40, 25],
        to: [32, 42],
        spread: [8, 0],
        arc: 5,
      },
    ],
    hop: FINAL_HOP,
  },
  wipe: {
    sprites: [
      createTrack(
        'cloth',
        [0, 50, 10],
        [0.14, 10, 16],
        [0.3, 40, 20],
        [0.46, 10, 26],
        [0.62, 40, 28],
        [0.74, 62, 22],
      ),
      createSparkle(0.18, 16, 18),
      createSparkle(0.34, 42, 20),
      createSparkle(0.5, 14, 30),
      createSparkle(0.62, 29, 22),
      createSparkle(0.7, 42, 31),
    ],
    emitters: [
      {
        colors: PUFF_COLORS,
        count: 26,
        span: [0.06, 0.76],
        from: [32, 28],
        to: [32, 32],
        spread: [34, 14],
        arc: 8,
      },
    ],
    hop: FINAL_HOP,
  },
  treat: {
    sprites: [
      createTrack(
        'swab',
        [0, 60, 2],
        ...createStrokes([0.1, 0.66], 6, [38, 6], [28, 11]),
        [0.82, 62, 2],
      ),
      createSparkle(0.62, 18, 24),
      createSparkle(0.7, 38, 28),
    ],
    emitters: [],
    hop: FINAL_HOP,
  },
  repot: {
    sprites: [
      createTrack(
        'trowel',
        [0, 60, 10],
        ...createStrokes([0.1, 0.62], 6, [42, 14], [36, 21]),
        [0.78, 62, 12],
      ),
      createSparkle(0.66, 9, 46),
      createSparkle(0.72, 46, 50),
    ],
    emitters: [
      {
        colors: SOIL_COLORS,
        count: 22,
        size: 2,
        span: [0.16, 0.8],
        from: [36, 42],
        to: [32, 61],
        spread: [34, 1],
        arc: 20,
      },
    ],
    hop: { start: 0.66, end: 0.9, height: 5 },
  },
  move: {
    sprites: [createSparkle(0.55, 6, 30), createSparkle(0.62, 48, 22)],
    emitters: [
      {
        colors: PUFF_COLORS,
        count: 18,
        size: 2,
        span: [0.5, 0.78],
        from: [32, 62],
        to: [32, 60],
        spread: [32, 2],
        arc: 3,
      },
    ],
    hop: { start: 0.16, end: 0.5, height: 7 },
  },
  cutting: {
    sprites: [
      createTrack(
        'scissors',
        [0.1, 66, 16, 0],
        [0.26, 40, 18, 0],
        [0.66, 38, 18, 3.9],
        [0.82, 66, 16, 4],
      ),
      createSparkle(0.56, 34, 24),
      createHeart(0.7, 8),
    ],
    emitters: [
      {
        colors: LEAF_COLORS,
        count: 10,
        size: 2,
        span: [0.36, 0.9],
        lifetime: 0.34,
        from: [41, 29],
        to: [52, 61],
        spread: [10, 1],
        arc: 12,
      },
    ],
    hop: FINAL_HOP,
  },
  talk: { sprites: [createHeart(0.02, 47)], emitters: [], hop: { start: 0, end: 0.18, height: 3 } },
}
