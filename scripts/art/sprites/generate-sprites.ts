import { ACHIEVEMENTS } from '../../../src/content/achievements'
import { writeAssetModule, writeModule, writePng } from '../lib/output'
import { PixelCanvas } from '../lib/pixel-canvas'
import { createLockedBadge, drawBadge } from './badges'
import { CARE_PROP_FRAMES, drawLargeGift } from './care-props'
import { COIN_ICONS } from './coins'
import { DECOR_FRAMES, drawGrowLamp, HUMIDIFIER_FRAMES } from './decor'
import { ILLUSTRATIONS } from './illustrations'
import { PET_FRAMES, PET_PORTRAITS } from './pets'
import { VISITOR_FRAMES } from './visitors'

const ASSET_DIRECTORY = 'assets/sprites'
const MODULE_DIRECTORY = 'src/graphics/sprites'

// React Native's Image has no nearest-neighbour sampling, so its bitmaps are enlarged beforehand.
const ICON_SCALE = 8
const BADGE_SCALE = 6

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  )
}

function getFirstFrame([frame]: PixelCanvas[]): PixelCanvas {
  if (!frame) throw new Error('frames must not be empty')
  return frame
}

/** Returns the visible pixels of `source`, centred on a square of at least `minimumSize`. */
function centerInSquare(source: PixelCanvas, minimumSize: number): PixelCanvas {
  const columns: number[] = []
  const rows: number[] = []
  source.forEachPixel((x, y) => {
    columns.push(x)
    rows.push(y)
  })
  const [left, right, top, bottom] = [
    Math.min(...columns),
    Math.max(...columns),
    Math.min(...rows),
    Math.max(...rows),
  ]
  const size = Math.max(minimumSize, right - left + 1, bottom - top + 1)
  return new PixelCanvas(size, size).drawCanvas(
    source,
    Math.floor((size - 1 - left - right) / 2),
    Math.floor((size - 1 - top - bottom) / 2),
  )
}

function generateIcons(): void {
  const icons: Record<string, PixelCanvas> = {
    ...COIN_ICONS,
    ...ILLUSTRATIONS,
    ...PET_PORTRAITS,
    ...mapValues(
      { ...DECOR_FRAMES, ...VISITOR_FRAMES, humidifier: HUMIDIFIER_FRAMES },
      getFirstFrame,
    ),
    'grow-lamp': drawGrowLamp(),
    gift: drawLargeGift(),
  }
  const paths = mapValues(icons, (icon, name) =>
    writePng(
      `${ASSET_DIRECTORY}/icons/${name}.png`,
      centerInSquare(icon, Math.min(icon.width, icon.height)),
      ICON_SCALE,
    ),
  )
  writeAssetModule(`${MODULE_DIRECTORY}/icon-images.ts`, { ICON_IMAGES: paths })
}

function generateBadges(): void {
  const entries = ACHIEVEMENTS.map((achievement) => {
    const badge = drawBadge(achievement)
    const basePath = `${ASSET_DIRECTORY}/badges/${achievement.id}`
    const unlocked = writePng(`${basePath}.png`, badge, BADGE_SCALE)
    const locked = writePng(`${basePath}-locked.png`, createLockedBadge(badge), BADGE_SCALE)
    return [achievement.id, { unlocked, locked }]
  })
  writeAssetModule(`${MODULE_DIRECTORY}/badge-images.ts`, {
    BADGE_IMAGES: Object.fromEntries(entries),
  })
}

/** Writes each animation as one row of frames, at one image pixel per art pixel. */
function generateSheets(): void {
  const animations = {
    ...PET_FRAMES,
    ...VISITOR_FRAMES,
    ...DECOR_FRAMES,
    ...CARE_PROP_FRAMES,
    humidifier: HUMIDIFIER_FRAMES,
  }
  const entries = Object.entries(animations).map(([name, frames]) => {
    const { width, height } = getFirstFrame(frames)
    const sheet = new PixelCanvas(width * frames.length, height)
    for (const [index, frame] of frames.entries()) sheet.drawCanvas(frame, index * width, 0)
    const path = writePng(`${ASSET_DIRECTORY}/sheets/${name}.png`, sheet)
    return `'${name}': { source: require('../../../${path}') as number, width: ${width}, height: ${height}, frameCount: ${frames.length} }`
  })
  writeModule(
    `${MODULE_DIRECTORY}/sprite-sheets.ts`,
    `export const SPRITE_SHEETS = {\n${entries.join(',\n')}}\n\nexport type SpriteName = keyof typeof SPRITE_SHEETS`,
  )
}

export function generateSprites(): void {
  generateIcons()
  generateBadges()
  generateSheets()
}
