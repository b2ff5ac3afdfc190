import type { Season } from '@/domain/calendar'
import type { DayPhase } from '@/graphics/room/day-phase'
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH } from '@/graphics/room/room-layout'
import { type Color, mixColors } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createRandom } from '../lib/random'

type Tones = readonly [Color, Color, Color]

interface SeasonPalette {
  /** Far to near. */
  hills: Tones
  /** Dark to light. */
  crown: Tones
  roof: Color
  speckle: Color
}

const SEASON_PALETTES: Record<Season, SeasonPalette> = {
  spring: {
    hills: ['#b5d9cb', '#b6df9e', '#9ed283'],
    crown: ['#e58fb4', '#f7b6d0', '#ffe3ee'],
    roof: '#d9806a',
    speckle: '#fff8f0',
  },
  summer: {
    hills: ['#a3d0c2', '#a2d388', '#86c472'],
    crown: ['#549c68', '#70b774', '#9bd48a'],
    roof: '#d9806a',
    speckle: '#ffe27a',
  },
  autumn: {
    hills: ['#cfc9b2', '#dccb88', '#c9b56e'],
    crown: ['#cf6a42', '#ea9448', '#f8c468'],
    roof: '#b8665a',
    speckle: '#dd7a42',
  },
  winter: {
    hills: ['#c5d6ec', '#e4eefa', '#f8fbff'],
    crown: ['#5f8f9c', '#b9d2e8', '#ffffff'],
    roof: '#ffffff',
    speckle: '#d3e2f4',
  },
}

const PHASE_TINTS: Record<DayPhase, readonly [Color, number]> = {
  dawn: ['#d9a4bc', 0.28],
  day: ['#ffffff', 0],
  dusk: ['#6b4683', 0.48],
  night: ['#0d144a', 0.84],
}

const COTTAGE_WINDOW: Color = '#7d9cc4'
const TRUNK: Color = '#8a6650'

function drawTree(
  canvas: PixelCanvas,
  x: number,
  groundY: number,
  radius: number,
  crown: Tones,
): void {
  const centerY = groundY - radius * 1.7
  canvas.fillRect(x, centerY, radius > 5 ? 2 : 1, radius * 1.7 + 1, TRUNK)
  const clusters = [
    [0.55, 0.2],
    [-0.55, 0.25],
    [0, -0.35],
  ] as const
  for (const [offsetX, offsetY] of clusters) {
    const [clusterX, clusterY] = [x + offsetX * radius, centerY + offsetY * radius]
    canvas.fillEllipse(clusterX, clusterY, radius * 0.75, radius * 0.7, (column, row) => {
      const shade =
        (column - clusterX + (row - clusterY) * 1.4) / radius + ((column + row) % 2) * 0.18
      if (shade < -0.3) return crown[2]
      return shade < 0.55 ? crown[1] : crown[0]
    })
  }
}

function createCottage(roof: Color): PixelCanvas {
  return PixelCanvas.fromGrid(
    [
      '........t...',
      '..rrrrrrtr..',
      '.rrrrrrrrrr.',
      'rrrrrrrrrrrr',
      '.ssssssssss.',
      '.wggwwwwggw.',
      '.wggwttwggw.',
      '.wwwwttwwww.',
    ],
    { r: roof, s: '#d9c3a8', w: '#fbeed6', g: COTTAGE_WINDOW, t: TRUNK },
  )
}

export function createLandscape(season: Season, phase: DayPhase): PixelCanvas {
  const { hills, crown, roof, speckle } = SEASON_PALETTES[season]
  const canvas = new PixelCanvas(LANDSCAPE_WIDTH, LANDSCAPE_HEIGHT)
  const drawHill = (color: Color, getTopY: (x: number) => number): void => {
    for (let x = 0; x < canvas.width; x++) {
      canvas.fillRect(x, getTopY(x), 1, canvas.height, color)
      canvas.setPixel(x, getTopY(x), mixColors(color, '#ffffff', 0.25))
    }
  }
  drawHill(hills[0], (x) => 17 + 4 * Math.sin(x / 9 + 2) + 2 * Math.sin(x / 4.3))
  drawHill(hills[1], (x) => 27 + 4 * Math.sin(x / 15 + 0.2))
  canvas.drawCanvas(createCottage(roof), 62, 17)
  drawTree(canvas, 56, 27, 4, crown)
  drawTree(canvas, 79, 26, 4, crown)
  drawTree(canvas, 37, 31, 3, crown)
  drawHill(hills[2], (x) => 38 - 3 * Math.sin(x / 17 + 0.6))
  const random = createRandom(3)
  for (let index = 0; index < 30; index++)
    canvas.setPixel(random() * 92, 42 + random() * 10, speckle)
  canvas.fillRect(52, 40, 40, 1, '#d9c3a8')
  for (let x = 53; x < canvas.width; x += 4) canvas.fillRect(x, 38, 1, 6, '#fbeed6')
  drawTree(canvas, 21, 40, 12, crown)

  const [tint, phaseRatio] = PHASE_TINTS[phase]
  // Snow reflects enough light to stay paler than the sky.
  const tintRatio = season === 'winter' ? phaseRatio * 0.6 : phaseRatio
  return canvas.forEachPixel((x, y, color) => {
    const isLitWindow = color === COTTAGE_WINDOW && phase !== 'day'
    canvas.setPixel(x, y, isLitWindow ? '#ffd977' : mixColors(color, tint, tintRatio))
  })
}
