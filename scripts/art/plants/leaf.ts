import { PLANT_SIZE } from '../../../src/graphics/plant/geometry'
import type { Color, Ramp } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawWithShadow, getFittingOffset, getShade, movePoint, type Point } from './foliage'

/** A blade along a curved spine. `bend` is the total turn in degrees; `shade` darkens in tones. */
export interface Leaf {
  base: Point
  angle: number
  length: number
  bend: number
  shade: number
}

/** A pixel in leaf space, in pixels: `along` the spine and `across` it (positive is clockwise). */
interface LeafCoordinate {
  x: number
  y: number
  along: number
  across: number
  /** `along` divided by the length. */
  ratio: number
  isMidrib: boolean
  isLit: boolean
}

interface LeafPixel extends LeafCoordinate {
  tone: number
  isEdge: boolean
  isVein: boolean
}

export interface LeafStyle {
  ramp: Ramp
  getHalfWidth: (ratio: number, length: number) => number
  /** Pairs of side veins, `spacing` pixels apart, at `angle` to the midrib. */
  veins?: { spacing: number; angle: number }
  isCutOut?: (coordinate: LeafCoordinate, leaf: Leaf) => boolean
  /** Overrides the default shading wherever it returns a colour. */
  getColor?: (pixel: LeafPixel, leaf: Leaf) => Color | undefined
}

interface SpineSample {
  point: Point
  angle: number
  along: number
}

interface NearestSample {
  x: number
  y: number
  distance: number
  sample: SpineSample
}

const SPINE_STEP = 0.25

/** Returns a half-width profile. `skew` below 1 moves the widest point towards the base. */
export function createProfile(
  widthRatio: number,
  skew: number,
  taper: number,
): LeafStyle['getHalfWidth'] {
  return (ratio, length) => length * widthRatio * Math.sin(Math.PI * ratio ** skew) ** taper
}

/** The notch between the two lobes of a heart-shaped leaf. */
export function isInNotch({ ratio, across }: LeafCoordinate, { length }: Leaf): boolean {
  return ratio < 0.19 - (Math.abs(across) / length) * 0.85
}

export function traceSpine(leaf: Leaf): SpineSample[] {
  const spine = []
  let point = leaf.base
  for (let along = 0; along <= leaf.length; along += SPINE_STEP) {
    const angle = leaf.angle + leaf.bend * (along / leaf.length) ** 1.4
    spine.push({ point, angle, along })
    point = movePoint(point, angle, SPINE_STEP)
  }
  return spine
}

/** Returns each pixel within `reach` of the spine, with its nearest spine sample. */
function findNearestSamples(leaf: Leaf, reach: number): NearestSample[] {
  const nearestByPixel = new Map<number, NearestSample>()
  for (const sample of traceSpine(leaf).filter(({ along }) => Number.isInteger(along))) {
    const [sampleX, sampleY] = sample.point
    for (let y = Math.floor(sampleY - reach); y <= sampleY + reach; y++) {
      for (let x = Math.floor(sampleX - reach); x <= sampleX + reach; x++) {
        const key = y * PLANT_SIZE * 4 + x
        const distance = (x - sampleX) ** 2 + (y - sampleY) ** 2
        if (distance < (nearestByPixel.get(key)?.distance ?? Infinity)) {
          nearestByPixel.set(key, { x, y, distance, sample })
        }
      }
    }
  }
  return [...nearestByPixel.values()]
}

/** Returns the blade's pixels, including those outside the frame. */
function rasterizeLeaf(leaf: Leaf, style: LeafStyle): LeafCoordinate[] {
  const reach = style.getHalfWidth(0.5, leaf.length) + 3
  return findNearestSamples(leaf, reach).flatMap(({ x, y, sample }) => {
    const [tangentX, tangentY] = movePoint([0, 0], sample.angle, 1)
    const [offsetX, offsetY] = [x - sample.point[0], y - sample.point[1]]
    const along = sample.along + offsetX * tangentX + offsetY * tangentY
    const across = offsetY * tangentX - offsetX * tangentY
    const ratio = along / leaf.length
    if (ratio < 0 || ratio > 1) return []
    if (Math.abs(across) > style.getHalfWidth(ratio, leaf.length)) return []
    const isMidrib = Math.abs(across) <= Math.max(Math.abs(tangentX), Math.abs(tangentY)) / 2
    const isLit = across * (tangentY * 0.8 - tangentX) > 0
    const coordinate = { x, y, along, across, ratio, isMidrib, isLit }
    return style.isCutOut?.(coordinate, leaf) ? [] : [coordinate]
  })
}

/** Returns `leaf` moved inside the frame and off the face. */
export function fitLeaf(leaf: Leaf, style: LeafStyle): Leaf {
  const [offsetX, offsetY] = getFittingOffset(rasterizeLeaf(leaf, style).map(({ x, y }) => [x, y]))
  return { ...leaf, base: [leaf.base[0] + offsetX, leaf.base[1] + offsetY] }
}

function createVeinMask(leaf: Leaf, { veins, ramp }: LeafStyle): PixelCanvas {
  const mask = new PixelCanvas(PLANT_SIZE, PLANT_SIZE)
  if (!veins) return mask
  for (const { point, angle, along } of traceSpine(leaf)) {
    if (along % veins.spacing !== 2 || along > leaf.length - 3) continue
    for (const side of [-1, 1]) {
      mask.drawLine(...point, ...movePoint(point, angle + side * veins.angle, 9), ramp[4])
    }
  }
  return mask
}

function getDefaultColor(pixel: LeafPixel, leaf: Leaf, ramp: Ramp): Color {
  if (pixel.isMidrib && pixel.ratio < 0.85) return getShade(ramp, 3.5 - leaf.shade)
  return getShade(ramp, pixel.tone + (pixel.isVein && !pixel.isEdge ? 0.5 : 0))
}

export function drawLeaf(canvas: PixelCanvas, leaf: Leaf, style: LeafStyle): void {
  const coordinates = rasterizeLeaf(leaf, style)
  const veinMask = createVeinMask(leaf, style)
  const blade = new PixelCanvas(PLANT_SIZE, PLANT_SIZE)
  for (const { x, y } of coordinates) blade.setPixel(x, y, style.ramp[2])
  for (const coordinate of coordinates) {
    const { x, y, isLit } = coordinate
    const isLitEdge = !blade.getPixel(x, y - 1) || !blade.getPixel(x - 1, y)
    const isShadedEdge = !blade.getPixel(x, y + 1) || !blade.getPixel(x + 1, y)
    const pixel = {
      ...coordinate,
      tone: (isLit ? 3 : 2) + (Number(isLitEdge) - Number(isShadedEdge)) / 2 - leaf.shade,
      isEdge: isLitEdge || isShadedEdge,
      isVein: veinMask.getPixel(x, y) !== null,
    }
    blade.setPixel(x, y, style.getColor?.(pixel, leaf) ?? getDefaultColor(pixel, leaf, style.ramp))
  }
  blade.drawOutline(style.ramp[0])
  drawWithShadow(canvas, blade, style.ramp[0])
}
