import { readdirSync, readFileSync, statSync } from 'node:fs'
import { PNG } from 'pngjs'
import { FOLIAGE_ANCHORS } from '@/graphics/plant/foliage-anchors'
import { BITMAP_SCALE, PLANT_SIZE } from '@/graphics/plant/geometry'
import { getFoliageVariants } from '../variants'

const ASSET_DIRECTORY = 'assets/plants'
const MAX_TOTAL_BYTES = 1_300_000
const MIN_PIXEL_COUNT = 100

const opaquePixelsByKey = new Map(
  [...getFoliageVariants().keys()].map((key) => [key, readOpaquePixels(key)]),
)

function readOpaquePixels(key: string): { x: number; y: number }[] {
  const png = PNG.sync.read(readFileSync(`${ASSET_DIRECTORY}/foliage/${key}.png`))
  return Array.from({ length: PLANT_SIZE ** 2 }, (_, index) => ({
    x: index % PLANT_SIZE,
    y: Math.floor(index / PLANT_SIZE),
  })).filter(({ x, y }) => png.data[(y * png.width + x) * BITMAP_SCALE * 4 + 3] !== 0)
}

function findKeys(matches: (pixels: { x: number; y: number }[], key: string) => boolean): string[] {
  return [...opaquePixelsByKey].filter(([key, pixels]) => matches(pixels, key)).map(([key]) => key)
}

test('no foliage frame is empty', () => {
  expect(findKeys((pixels) => pixels.length < MIN_PIXEL_COUNT)).toEqual([])
})

test('no foliage frame touches the frame edge', () => {
  const isOnEdge = (value: number): boolean => value === 0 || value === PLANT_SIZE - 1
  expect(findKeys((pixels) => pixels.some(({ x, y }) => isOnEdge(x) || isOnEdge(y)))).toEqual([])
})

test('no foliage frame covers the eyes or the mouth', () => {
  expect(findKeys((pixels) => pixels.some(({ x, y }) => x >= 25 && x <= 38 && y >= 51))).toEqual([])
})

test('every pest anchor is on foliage', () => {
  const anchorsByKey: Record<string, number[]> = FOLIAGE_ANCHORS
  const keys = findKeys((pixels, key) =>
    [0, 2, 4, 6, 8, 10].some((index) => {
      const [anchorX, anchorY] = anchorsByKey[key]?.slice(index) ?? []
      return !pixels.some(({ x, y }) => x === anchorX && y === anchorY)
    }),
  )
  expect(keys).toEqual([])
})

test('the plant assets fit their size budget', () => {
  const totalBytes = readdirSync(ASSET_DIRECTORY, { recursive: true })
    .map((path) => statSync(`${ASSET_DIRECTORY}/${path}`))
    .reduce((sum, stats) => sum + (stats.isFile() ? stats.size : 0), 0)
  expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES)
})
