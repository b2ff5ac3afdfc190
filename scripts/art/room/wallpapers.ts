import type { WallpaperId } from '@/content/items'
import { type Color, mixColors } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createRandom } from '../lib/random'

const TILE_SIZE = 48

function createTile(getColor: (x: number, y: number) => Color): PixelCanvas {
  return new PixelCanvas(TILE_SIZE, TILE_SIZE).fillRect(0, 0, TILE_SIZE, TILE_SIZE, getColor)
}

/** Draws `motif` at each of `positions`, wrapping around the edges of `tile`. */
function drawMotif(
  tile: PixelCanvas,
  motif: PixelCanvas,
  positions: readonly (readonly [number, number])[],
): void {
  for (const [left, top] of positions) {
    motif.forEachPixel((x, y, color) =>
      tile.setPixel((left + x) % TILE_SIZE, (top + y) % TILE_SIZE, color),
    )
  }
}

function createSprig(): PixelCanvas {
  const tile = createTile((x, y) => (x % 24 === 0 && y % 4 < 3 ? '#d3dfbb' : '#e2ebcd'))
  const sprig = PixelCanvas.fromGrid(
    [
      '......bbb',
      '..b...bbb',
      '.bb...ab.',
      '.bb..a...',
      '..b.a.bb.',
      '...aabbbb',
      '..a...bb.',
      '.a.......',
      'a........',
    ],
    { a: '#b1c797', b: '#c0d4a5' },
  )
  const flower = PixelCanvas.fromGrid(['.a.', 'aba', '.a.'], { a: '#fbfbef', b: '#ecd08a' })
  drawMotif(tile, sprig, [
    [9, 4],
    [33, 28],
  ])
  drawMotif(tile, flower, [
    [35, 7],
    [11, 31],
  ])
  return tile
}

function createPeachStripes(): PixelCanvas {
  return createTile((x, y) => {
    const column = x % 16
    if (column < 7) return column === 3 && y % 6 < 2 ? '#fde9d8' : '#f9cfb4'
    return column === 8 || column === 14 ? '#f6d9c0' : '#fdeedd'
  })
}

function createGingham(): PixelCanvas {
  return createTile((x, y) => {
    const stripeCount = Number(x % 16 < 8) + Number(y % 16 < 8)
    if (stripeCount === 1) return (x + y) % 4 === 0 ? '#f8e3a4' : '#fbecbb'
    return stripeCount === 2 ? '#f5d98c' : '#fffaea'
  })
}

function createPolkaDots(): PixelCanvas {
  const tile = createTile(() => '#e3d3ee')
  const dot = PixelCanvas.fromGrid(['.aaaa.', 'aaaaaa', 'aaaaaa', 'aaaaaa', 'aaaaaa', '.aaaa.'], {
    a: '#fbf4fb',
  })
  const smallDot = PixelCanvas.fromGrid(['aa', 'aa'], { a: '#e9aecd' })
  for (const x of [0, 24]) {
    for (const y of [0, 24]) {
      drawMotif(tile, dot, [
        [x + 3, y + 3],
        [x + 15, y + 15],
      ])
      drawMotif(tile, smallDot, [
        [x + 17, y + 5],
        [x + 5, y + 17],
      ])
    }
  }
  return tile
}

function createBrick(): PixelCanvas {
  const random = createRandom(4)
  const brickColors = Array.from({ length: 18 }, () => mixColors('#bd735c', '#d99a7c', random()))
  return createTile((x, y) => {
    const rowIndex = Math.floor(y / 8)
    const shiftedX = (x + (rowIndex % 2) * 8) % TILE_SIZE
    if (y % 8 === 7 || shiftedX % 16 === 15) return '#e3c6ae'
    const color = brickColors[rowIndex * 3 + Math.floor(shiftedX / 16)] ?? '#bd735c'
    if (y % 8 === 0) return mixColors(color, '#f7c29b', 0.35)
    return y % 8 === 6 || random() < 0.05 ? mixColors(color, '#8d4a3c', 0.25) : color
  })
}

function createWoodPanel(): PixelCanvas {
  const boardColors = ['#e8c898', '#e0bb88', '#ecd0a3', '#e3c08e']
  const tile = createTile((x, y) => {
    const boardIndex = Math.floor(x / 12)
    const color = boardColors[boardIndex] ?? '#e8c898'
    if (x % 12 === 11) return '#b98f5e'
    if (x % 12 === 0) return mixColors(color, '#fff3d8', 0.45)
    const isGrain = x % 3 === 0 && (y + x * 7) % 24 < 9
    return isGrain ? mixColors(color, '#b98f5e', 0.25) : color
  })
  const knot = PixelCanvas.fromGrid(['.a.', 'a.a', 'aba', 'a.a', '.a.'], {
    a: '#cfa672',
    b: '#b98f5e',
  })
  drawMotif(tile, knot, [
    [4, 9],
    [28, 33],
  ])
  return tile
}

/** Overlapping fish-scale tiles: each pixel belongs to the highest row whose circle covers it. */
function createOceanTiles(): PixelCanvas {
  const glazeColors = ['#a9dbdc', '#98cfd8', '#b9e4df']
  return createTile((x, y) => {
    const getScale = (rowIndex: number): { distance: number; offsetX: number; index: number } => {
      const shiftedX = (x + (rowIndex % 2) * 8) % TILE_SIZE
      const offsetX = (shiftedX % 16) - 7.5
      const distance = Math.hypot(offsetX, y - rowIndex * 8 + 0.5)
      return { distance, offsetX, index: Math.floor(shiftedX / 16) + rowIndex }
    }
    const upperScale = getScale(Math.floor(y / 8))
    const scale = upperScale.distance <= 8.2 ? upperScale : getScale(Math.floor(y / 8) + 1)
    const color = glazeColors[scale.index % glazeColors.length] ?? '#a9dbdc'
    if (scale !== upperScale) return color
    if (scale.distance > 7.2) return '#e9f7f2'
    return scale.distance > 5.8 && scale.offsetX > -3 ? mixColors(color, '#5ba5bd', 0.3) : color
  })
}

function createFrond(direction: 1 | -1, leafColor: Color, ribColor: Color): PixelCanvas {
  const frond = new PixelCanvas(30, 30)
  const getSpine = (ratio: number): [number, number] => [7 + 13 * ratio ** 1.6, 28 - 23 * ratio]
  for (let ratio = 0.15; ratio <= 1; ratio += 0.14) {
    const [x, y] = getSpine(ratio)
    const length = 3 + 5 * Math.sin(Math.PI * ratio)
    for (const offset of [0, 1]) {
      frond.drawLine(x, y + offset, x - length + offset, y - length * 0.7 + offset, leafColor)
      frond.drawLine(x, y + offset, x + length + 1 - offset, y - 1 + offset, leafColor)
    }
  }
  for (let ratio = 0; ratio <= 1; ratio += 0.03) frond.setPixel(...getSpine(ratio), ribColor)
  return direction === 1 ? frond : frond.createMirrored()
}

function createJungle(): PixelCanvas {
  const tile = createTile(() => '#2b5c5c')
  const flower = PixelCanvas.fromGrid(['.a.a.', 'aaaaa', '.aba.', 'aaaaa', '.a.a.'], {
    a: '#d9867a',
    b: '#f0cf7d',
  })
  drawMotif(tile, createFrond(-1, '#245052', '#245052'), [
    [22, 0],
    [46, 22],
  ])
  drawMotif(tile, createFrond(1, '#3c7a6c', '#559280'), [[0, 0]])
  drawMotif(tile, createFrond(-1, '#38726d', '#4d8a80'), [[22, 22]])
  drawMotif(tile, flower, [[35, 10]])
  drawMotif(tile, PixelCanvas.fromGrid(['a..', '..a', 'a..'], { a: '#c9b46c' }), [[12, 37]])
  return tile
}

function createStarry(): PixelCanvas {
  const tile = createTile(() => '#3f4a86')
  const palette = { a: '#e9cf85', b: '#fff0a8', c: '#7885c4' }
  const star = PixelCanvas.fromGrid(['..a..', '..a..', 'aabaa', '..a..', '..a..'], palette)
  const moon = PixelCanvas.fromGrid(
    ['..aaa.', '.ab...', 'ab....', 'ab....', 'ab...a', '.abba.', '..aa..'],
    palette,
  )
  tile.drawLine(26, 8, 34, 13, '#525e9e').drawLine(34, 13, 42, 7, '#525e9e')
  drawMotif(tile, moon, [[8, 8]])
  drawMotif(tile, star, [[30, 31]])
  drawMotif(tile, PixelCanvas.fromGrid(['.c.', 'cbc', '.c.'], palette), [
    [25, 7],
    [33, 12],
    [41, 6],
    [9, 35],
  ])
  drawMotif(tile, PixelCanvas.fromGrid(['c'], palette), [
    [20, 22],
    [3, 25],
    [43, 24],
    [21, 43],
    [42, 42],
  ])
  return tile
}

export const WALLPAPER_FACTORIES: Record<WallpaperId, () => PixelCanvas> = {
  sprig: createSprig,
  'peach-stripes': createPeachStripes,
  gingham: createGingham,
  'polka-dots': createPolkaDots,
  brick: createBrick,
  'wood-panel': createWoodPanel,
  'ocean-tiles': createOceanTiles,
  jungle: createJungle,
  starry: createStarry,
}
