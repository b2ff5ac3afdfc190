import {
  CLOSE_UP_ANCHOR,
  CLOSE_UP_HEIGHT,
  CLOSE_UP_WIDTH,
  PLANT_ANCHORS,
  type Point,
  ROOM_GLASS,
  ROOM_HEIGHT,
  ROOM_WIDTH,
} from '@/graphics/room/room-layout'
import { RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { applyOpacity, getDitherThreshold } from './shapes'

const { cream, teal, wood } = RAMPS
/** Rows between the rim of a shade and the surface below it. */
const RIM_HEIGHT = 66

const SHADE = PixelCanvas.fromGrid(
  [
    '.........gggg.........',
    '......aaaaaaaaaa......',
    '....aaeeddddccccaa....',
    '..aaeedddddcccccbbaa..',
    '.aeddddddcccccccbbbba.',
    'addddccccccccccbbbbbba',
    'aaaaaaaaaaaaaaaaaaaaaa',
    '.......wwwwwwww.......',
    '.........wwww.........',
  ],
  { a: teal[0], b: teal[1], c: teal[2], d: teal[3], e: teal[4], g: RAMPS.gold[2], w: cream[1] },
)

interface LampScene {
  width: number
  height: number
  cordTopY: number
  anchors: readonly Point[]
}

export const LAMP_SCENES = {
  room: {
    // The glow of the outer lamp reaches into the extended wall.
    width: ROOM_WIDTH + 24,
    height: ROOM_HEIGHT,
    cordTopY: PLANT_ANCHORS['shelf-1'].y + 6,
    anchors: [PLANT_ANCHORS['lamp-1'], PLANT_ANCHORS['lamp-2']],
  },
  closeUp: {
    width: CLOSE_UP_WIDTH,
    height: CLOSE_UP_HEIGHT,
    cordTopY: 0,
    anchors: [CLOSE_UP_ANCHOR],
  },
} satisfies Record<string, LampScene>

/** The light of all lamps of `scene` at a pixel: 1 inside a cone, falling to 0 around it. */
function getLampIntensity({ anchors }: LampScene, x: number, y: number): number {
  const intensities = anchors.map((anchor) => {
    const depth = y - (anchor.y - RIM_HEIGHT)
    const halfWidth = 10 + 20 * Math.sqrt(Math.min(1, Math.max(0, depth) / RIM_HEIGHT))
    const distanceX = Math.max(0, Math.abs(x + 0.5 - anchor.x) - halfWidth)
    const distanceY = Math.max(0, -depth * 1.6, (y - anchor.y - 1) * 1.2)
    const distance = Math.hypot(distanceX, distanceY)
    return distance === 0 ? 1 : Math.max(0, 0.55 - distance / 34)
  })
  return Math.max(...intensities)
}

function fillScene(
  scene: LampScene,
  getColor: (x: number, y: number) => string | null,
): PixelCanvas {
  return new PixelCanvas(scene.width, scene.height).fillRect(
    0,
    0,
    scene.width,
    scene.height,
    getColor,
  )
}

export function createLamp(scene: LampScene, isOn: boolean): PixelCanvas {
  const canvas = fillScene(scene, (x, y) =>
    isOn && getLampIntensity(scene, x, y) === 1 ? '#fff2dc80' : null,
  )
  for (const { x, y } of scene.anchors) {
    const shadeY = y - RIM_HEIGHT - 7
    canvas.fillRect(x - 1, scene.cordTopY, 2, shadeY - scene.cordTopY, wood[0])
    canvas.drawCanvas(SHADE, x - SHADE.width / 2, shadeY)
    if (isOn)
      canvas
        .fillRect(x - 5, shadeY + 7, 10, 1, '#ffffff')
        .fillRect(x - 3, shadeY + 8, 6, 1, '#ffffff')
  }
  return canvas
}

/** Replaces the ambient tint with warm light in proportion to its alpha. */
export function createLightMap(scene: LampScene): PixelCanvas {
  return fillScene(scene, (x, y) => {
    const level = Math.floor(getLampIntensity(scene, x, y) * 8 + getDitherThreshold(x, y)) / 8
    return level > 0 ? applyOpacity('#ffe9dc', level) : null
  })
}

/** Shafts of light from the window, and the four panes that they project on the floor. */
export function createSunbeam(): PixelCanvas {
  const sillY = ROOM_GLASS.y + ROOM_GLASS.height + 10
  return new PixelCanvas(ROOM_WIDTH, ROOM_HEIGHT).fillRect(0, sillY, ROOM_WIDTH, 112, (x, y) => {
    const paneX = x - ROOM_GLASS.x - 6 - Math.floor((y - sillY) / 2)
    if (paneX < 0 || paneX >= 80 || (paneX >= 38 && paneX < 43)) return null
    if (y >= 262 && (y < 282 || y >= 285)) return '#fff3c452'
    return paneX % 43 < 24 || paneX % 43 > 29 ? '#fff3c426' : '#fff3c412'
  })
}
