import { RAMPS } from '../lib/palette'
import { PixelCanvas } from '../lib/pixel-canvas'
import { drawStalk } from './arrangements'
import {
  CENTER_X,
  drawWithShadow,
  type Foliage,
  getFittingOffset,
  getShade,
  type Point,
} from './foliage'

const RAMP = RAMPS.deepGreen

/**
 * Slits are too fine for a procedural blade. Each grid is the half above the midrib, which is the
 * diagonal; the tip is top left. `#` is blade, `v` a vein and `h` a hole.
 */
const BLADES = {
  large: {
    notch: 17,
    rows: [
      '####....###.............',
      ' ####...####...##.......',
      '  ###...#v##...####.....',
      '   ##...#v##...#v###....',
      '    ##.##v##...#v###....',
      '     ####v##...#v##...#.',
      '      ###v##...#v#...##.',
      '       ##v###.##v...##v#',
      '        #v######v#.##v##',
      '         ###hh##v###v###',
      '          ##hh##v##v####',
      '           #####v#v#####',
      '            ####vv#hh###',
      '             ###v##hh###',
      '              ##v#######',
      '               #vvvvv###',
      '                #######.',
      '                 .#####.',
      '                  ..##..',
    ],
  },
  medium: {
    notch: 13,
    rows: [
      '####...##..........',
      ' ###...###...#.....',
      '  ##...#v#...###...',
      '   ##.##v#...#v##..',
      '    ####v#...#v###.',
      '     ###v##.##v###.',
      '      ##v####v#####',
      '       #v###v######',
      '        ###v##hh###',
      '         #v###hh###',
      '          #########',
      '           #vvvv###',
      '            ######.',
      '             .####.',
      '              .##..',
    ],
  },
}

/** `x` and `y` locate the notch. The tip points away from the centre, up (-1) or down (1). */
export type SplitLeaf = readonly [
  x: number,
  y: number,
  blade: keyof typeof BLADES,
  directionY: number,
  shade: number,
]

interface BladeCell {
  x: number
  y: number
  tone: number
  isHole: boolean
}

/** Draws a fenestrated leaf and its stalk. Any droop turns its tip downwards. */
export function drawSplitLeaf(
  foliage: Foliage,
  [baseX, baseY, size, direction, shade]: SplitLeaf,
): void {
  const { canvas, droop } = foliage
  const { rows, notch } = BLADES[size]
  const directionX = baseX < CENTER_X ? -1 : 1
  const directionY = droop > 0 ? 1 : direction
  const sag = droop * (direction < 0 ? 8 : 6) - (directionY === direction ? 0 : 5)
  const cells = rows.flatMap((row, rowIndex) =>
    [...row].flatMap((key, column) => {
      if (key === ' ' || key === '.') return []
      const createCell = (along: number, across: number, tone: number): BladeCell => ({
        x: baseX + (notch - along) * directionX,
        y: Math.round(baseY + sag) + (notch - across) * directionY,
        tone: column === rowIndex ? 4 : tone + (key === 'v' ? 0.5 : 0),
        isHole: key === 'h',
      })
      const upperTone = directionY < 0 ? 3 : 2.5
      return [
        createCell(column, rowIndex, upperTone),
        createCell(rowIndex, column, 5.5 - upperTone),
      ]
    }),
  )
  const [offsetX, offsetY] = getFittingOffset(cells.map(({ x, y }): Point => [x, y]))
  const blade = new PixelCanvas(canvas.width, canvas.height)
  for (const { x, y, tone } of cells) {
    blade.setPixel(x + offsetX, y + offsetY, getShade(RAMP, tone - shade))
  }
  blade.drawOutline(RAMP[0])
  const holes = cells
    .filter(({ isHole }) => isHole)
    .map(({ x, y }): Point => [x + offsetX, y + offsetY])
  for (const [x, y] of holes) blade.setPixel(x - 1, y, RAMP[1]).setPixel(x, y - 1, RAMP[0])
  for (const [x, y] of holes) blade.setPixel(x, y, null)
  // The stalk passes behind leaves that are already drawn.
  const stalk = new PixelCanvas(canvas.width, canvas.height)
  drawStalk({ ...foliage, canvas: stalk, droop: 0 }, [
    baseX + offsetX + directionX,
    baseY + sag + offsetY + directionY,
  ])
  canvas.drawCanvas(stalk.drawCanvas(canvas))
  drawWithShadow(canvas, blade, RAMP[0])
}
