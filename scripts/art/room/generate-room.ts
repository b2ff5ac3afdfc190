import type { Season } from '@/domain/calendar'
import { DAY_PHASES } from '@/graphics/room/day-phase'
import { CLOSE_UP_GLASS, type Rect, ROOM_GLASS } from '@/graphics/room/room-layout'
import { type AssetTree, writeAssetModule, writePng } from '../lib/output'
import type { PixelCanvas } from '../lib/pixel-canvas'
import {
  createCloseUpShelf,
  createCloseUpStand,
  createCloseUpWindow,
  createRoomFurniture,
} from './furniture'
import { createLandscape } from './landscape'
import { createLamp, createLightMap, createSunbeam, LAMP_SCENES } from './lighting'
import { createShell, createStringLights } from './shell'
import { createClouds, createParticles, createSky, createStars } from './sky'
import { SLOT_FILLER_FACTORIES } from './slot-fillers'
import { WALLPAPER_FACTORIES } from './wallpapers'

const SEASONS: readonly Season[] = ['spring', 'summer', 'autumn', 'winter']
/** A plain `Image` smooths when it enlarges, so a swatch is stored at 96 points times 3. */
const SWATCH_SCALE = 6

function writeImage(name: string, canvas: PixelCanvas, scale = 1): string {
  return writePng(`assets/room/${name}.png`, canvas, scale)
}

function createTree<Key extends string>(
  keys: readonly Key[],
  getValue: (key: Key) => string | AssetTree,
): AssetTree {
  return Object.fromEntries(keys.map((key) => [key, getValue(key)]))
}

function writeImages(
  prefix: string,
  factories: Record<string, () => PixelCanvas>,
  scale = 1,
): AssetTree {
  return Object.fromEntries(
    Object.entries(factories).map(([key, createImage]) => [
      key,
      writeImage(`${prefix}-${key}`, createImage(), scale),
    ]),
  )
}

function writeSceneImages(
  prefix: string,
  sceneKey: keyof typeof LAMP_SCENES,
  glass: Rect,
): AssetTree {
  const scene = LAMP_SCENES[sceneKey]
  return {
    sky: createTree(DAY_PHASES, (phase) =>
      writeImage(`${prefix}-sky-${phase}`, createSky(glass, phase)),
    ),
    lamp: {
      off: writeImage(`${prefix}-lamp-off`, createLamp(scene, false)),
      on: writeImage(`${prefix}-lamp-on`, createLamp(scene, true)),
    },
    lightMap: writeImage(`${prefix}-light-map`, createLightMap(scene)),
  }
}

export function generateRoom(): void {
  writeAssetModule('src/graphics/room/room-images.ts', {
    WALLPAPER_IMAGES: writeImages('wallpaper', WALLPAPER_FACTORIES),
    SWATCH_IMAGES: writeImages('swatch', WALLPAPER_FACTORIES, SWATCH_SCALE),
    SLOT_FILLER_IMAGES: writeImages('filler', SLOT_FILLER_FACTORIES),
    ROOM_IMAGES: {
      ...writeSceneImages('room', 'room', ROOM_GLASS),
      shell: writeImage('room-shell', createShell()),
      furniture: writeImage('room-furniture', createRoomFurniture()),
      sunbeam: writeImage('room-sunbeam', createSunbeam()),
      evenBulbs: writeImage('room-even-bulbs', createStringLights(0)),
      oddBulbs: writeImage('room-odd-bulbs', createStringLights(1)),
    },
    CLOSE_UP_IMAGES: {
      ...writeSceneImages('close-up', 'closeUp', CLOSE_UP_GLASS),
      furniture: {
        window: writeImage('close-up-window', createCloseUpWindow()),
        shelf: writeImage('close-up-shelf', createCloseUpShelf()),
        lamp: writeImage('close-up-stand', createCloseUpStand()),
      },
    },
    VIEW_IMAGES: {
      clouds: createTree(DAY_PHASES, (phase) => writeImage(`clouds-${phase}`, createClouds(phase))),
      evenStars: writeImage('stars-even', createStars(1)),
      oddStars: writeImage('stars-odd', createStars(2)),
      particles: createTree(SEASONS, (season) =>
        writeImage(`particles-${season}`, createParticles(season)),
      ),
      landscape: createTree(SEASONS, (season) =>
        createTree(DAY_PHASES, (phase) =>
          writeImage(`landscape-${season}-${phase}`, createLandscape(season, phase)),
        ),
      ),
    },
  })
}
