import type { Season } from '@/domain/calendar'
import type { DayPhase } from '@/graphics/room/day-phase'
import type { Rect } from '@/graphics/room/room-layout'
import { type Color, mixColors } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createRandom } from '../lib/random'
import { getDitherThreshold } from './shapes'

/** From the zenith to the horizon. */
const SKY_COLORS: Record<DayPhase, readonly Color[]> = {
  dawn: ['#8fa6dc', '#aeb3e2', '#d5bcdc', '#f5c6cc', '#ffd9bd', '#ffeec2'],
  day: ['#6db9ee', '#82c5f2', '#98d1f5', '#afdcf7', '#c6e8f9', '#ddf2f8'],
  dusk: ['#585098', '#8560a6', '#bb6f9f', '#ea8a8a', '#f9ac78', '#ffd48a'],
  night: ['#11143a', '#161b48', '#1d2457', '#252f67', '#303c78', '#3e4b88'],
}

const CLOUD_COLORS: Record<DayPhase, readonly [Color, Color]> = {
  dawn: ['#fff0ea', '#f3c4cf'],
  day: ['#ffffff', '#dcedfa'],
  dusk: ['#f8bfae', '#d98a9e'],
  night: ['#39437e', '#2c356c'],
}

const PARTICLE_COLORS: Record<Season, readonly Color[]> = {
  spring: ['#ffe0ec', '#f5a9c8'],
  summer: ['#fffbe0'],
  autumn: ['#e8822e', '#d44a48', '#f7d15c'],
  winter: ['#ffffff', '#eef6ff'],
}
const PARTICLE_COUNTS: Record<Season, number> = { spring: 9, summer: 3, autumn: 8, winter: 26 }

export function createSky({ width, height }: Rect, phase: DayPhase): PixelCanvas {
  const colors = SKY_COLORS[phase]
  const horizonY = height - 30
  const canvas = new PixelCanvas(width, height).fillRect(0, 0, width, height, (x, y) => {
    const position = (y / horizonY) * (colors.length - 1) + (getDitherThreshold(x, y) - 0.5) * 0.45
    return colors[Math.max(0, Math.min(colors.length - 1, Math.round(position)))]
  })
  const isLow = phase === 'dawn' || phase === 'dusk'
  const x = Math.round(width * (phase === 'dawn' ? 0.3 : 0.68))
  const y = isLow ? height - 42 : Math.round(height * 0.17)
  const color = phase === 'night' ? '#fbf3d0' : '#fff3b0'
  for (const radius of [15, 11]) {
    canvas.fillEllipse(x, y, radius + 0.4, radius + 0.4, (column, row) =>
      mixColors(canvas.getPixel(column, row) ?? color, color, phase === 'night' ? 0.08 : 0.24),
    )
  }
  canvas.fillEllipse(x, y, 7.4, 7.4, color)
  if (phase !== 'night') return canvas.fillEllipse(x, y, 5.4, 5.4, '#fffbdc')
  return canvas
    .fillEllipse(x + 2, y + 3, 2, 1.6, '#ded6b4')
    .fillEllipse(x - 3, y - 1, 1.2, 1.2, '#ded6b4')
    .fillRect(x + 2, y - 4, 2, 2, '#ded6b4')
}

/** A tile that repeats in both directions. */
export function createClouds(phase: DayPhase): PixelCanvas {
  const [litColor, shadeColor] = CLOUD_COLORS[phase]
  const canvas = new PixelCanvas(150, 110)
  const clouds = [
    [26, 18, 1],
    [104, 32, 0.75],
    [62, 56, 1.15],
    [128, 74, 0.9],
    [18, 84, 0.6],
  ] as const
  for (const [x, y, size] of clouds) {
    const puffs = [
      [-10, -1, 5],
      [-2, -4, 7],
      [7, -2, 5.5],
      [13, 0, 3.5],
    ] as const
    for (const [offsetX, offsetY, radius] of puffs) {
      canvas.fillEllipse(
        x + offsetX * size,
        y + offsetY * size,
        radius * size * 1.2,
        radius * size,
        (column, row) => {
          if (row > y + 2) return undefined
          return row > y - Math.sin(column / 3) ? shadeColor : litColor
        },
      )
    }
  }
  return canvas
}

export function createStars(seed: number): PixelCanvas {
  const random = createRandom(seed)
  const canvas = new PixelCanvas(92, 96)
  for (let index = 0; index < 17; index++) {
    const [x, y] = [Math.round(2 + random() * 88), Math.round(2 + random() * 92)]
    if (index % 6 === 0)
      canvas.fillRect(x - 1, y, 3, 1, '#aab4ea').fillRect(x, y - 1, 1, 3, '#aab4ea')
    canvas.setPixel(x, y, index % 2 ? '#c3ccf7' : '#fff6d0')
  }
  return canvas
}

/** Petals, seeds, leaves or snow, as a tile that repeats in both directions. */
export function createParticles(season: Season): PixelCanvas {
  const random = createRandom(7)
  const colors = PARTICLE_COLORS[season]
  const canvas = new PixelCanvas(64, 64)
  for (let index = 0; index < PARTICLE_COUNTS[season]; index++) {
    const [x, y] = [Math.floor(random() * 62), Math.floor(random() * 62)]
    const color = colors[index % colors.length] ?? null
    canvas.setPixel(x, y, color)
    if (season === 'spring' || season === 'autumn')
      canvas.setPixel(x + 1, y, color).setPixel(x + 1, y + 1, color)
    if (season === 'winter' && index % 4 === 0) canvas.fillRect(x, y, 2, 2, color)
  }
  return canvas
}
