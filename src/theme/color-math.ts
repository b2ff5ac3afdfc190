/** WCAG 2 level AA for body text. */
const MIN_TEXT_CONTRAST = 4.5
const CONTRAST_STEP_COUNT = 50

export const WHITE = '#FFFFFF'
export const BLACK = '#000000'

function parseChannel(color: string, channelIndex: number): number {
  return Number.parseInt(color.slice(1 + channelIndex * 2, 3 + channelIndex * 2), 16)
}

/** Interpolates two `#RRGGBB` colours: `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(parseChannel(from, index) * (1 - ratio) + parseChannel(to, index) * ratio)
      .toString(16)
      .padStart(2, '0'),
  )
  return `#${channels.join('')}`.toUpperCase()
}

function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = parseChannel(color, index) / 255
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

/** The WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** Moves `color` towards `limit` until it is readable on every one of `surfaces`. */
export function ensureContrast(color: string, limit: string, surfaces: readonly string[]): string {
  for (let step = 0; step < CONTRAST_STEP_COUNT; step++) {
    const candidate = mixColors(color, limit, step / CONTRAST_STEP_COUNT)
    if (surfaces.every((surface) => getContrastRatio(candidate, surface) >= MIN_TEXT_CONTRAST)) {
      return candidate
    }
  }
  return limit
}
