import { RAMPS, type Ramp } from '../lib/palette'
import { DROP_GRID, HEART_GRID, SPARKLE_GRID } from './motifs'
import { createBox, createPolygon, createRing, createStroke, mergeShapes } from './shapes'
import { darkenRamp, SpriteCanvas } from './sprite-canvas'

const { blue, cream, gold, green, grey, pink, purple, red, teal, wood } = RAMPS

const FLOWER_GRID = '..w.. .wYw. ..w.. g.g.g .ggg.'

export function drawWateringCan(ramp: Ramp): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawShape(createRing(25, 21, 5, 6, 1.6), ramp)
    .drawShape(createRing(18.5, 15, 5.5, 6, 1.6), ramp)
    .drawStroke('12,26 5,16', 1.3, ramp)
    .drawPolygon('1,15 5,11 7,14 6,16 4,17', gold)
    .drawPolygon('12,16 25,16 26,30 11,30', ramp, 'cylinder')
    .drawShape(createBox(12, 15, 14, 2), ramp, 'cylinder')
    .fillRect(11, 28, 16, 1, ramp[1])
    .drawGrid(16, 20, FLOWER_GRID)
}

function drawPouringCan(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawShape(createRing(23, 10, 6, 6, 1.6), blue)
    .drawShape(createRing(14, 10, 5.5, 5.5, 1.6), blue)
    .drawStroke('17,22 5,20', 1.3, blue)
    .drawPolygon('2,17 5,19 5,21 3,24 2,24', gold)
    .drawPolygon('10,15 19,6 30,16 20,26', blue)
    .drawStroke('10,15 19,6', 0.8, blue)
    .drawLine(19, 24, 28, 15, blue[1])
    .drawGrid(17, 14, FLOWER_GRID)
}

function drawSprayBottle(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawStroke('10,6 8,10', 0.7, gold)
    .drawShape(
      mergeShapes(createBox(9, 13, 11, 10, 2), createPolygon('13,8 15,8 18,14 10,14')),
      teal,
      'cylinder',
    )
    .drawOutlinedGrid(5, 3, '..wwwwwwwwwC. YywwwwwwwwwCC ..CCCCCwwwCC. .......uYYYy.')
    .drawGrid(12, 15, 'wwwww wwBwC wBBbC wwbwC CCCCC')
}

function drawScoop(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawStroke('14,14 21,10', 1.3, wood)
    .drawOutlinedGrid(3, 9, '....wG.... ..GYGgwG.. .wGgwYGgY. GYgwGgYwGg GgYGgwGgYg')
    .drawPolygon('1,14 14,13 15,16 13,19 6,19', RAMPS.orange)
}

function drawCloth(): SpriteCanvas {
  return new SpriteCanvas(16)
    .drawPolygon('1,4 6,2 12,1 13,6 14,12 9,13 4,14 3,9', (x, y) =>
      x % 4 === 1 || y % 4 === 0 ? darkenRamp(purple) : purple,
    )
    .drawPolygon('10,13 11,10 14,11', cream)
}

function drawSwab(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawStroke('5,18 18,5', 0.8, pink)
    .drawStroke('3,20 5,18', 2, cream)
    .drawStroke('18,5 20,3', 2, cream)
}

function drawTrowel(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawStroke('10,13 15,8', 0.8, grey)
    .drawStroke('15,8 20,3', 1.7, green)
    .drawPolygon('1,22 3,14 8,10 13,15 9,20', grey)
    .drawLine(5, 18, 10, 13, grey[1])
}

function drawScissors(spread: number): SpriteCanvas {
  const canvas = new SpriteCanvas(24)
  for (const side of [-1, 1]) {
    const handleY = 12 - side * (3 + spread / 2)
    canvas
      .drawShape(
        mergeShapes(
          createPolygon(`1,${12 + side * spread} 12,11 12,13 7,${12 + side * (spread / 2 + 1.5)}`),
          createStroke(`12,12 16,${handleY + side}`, 0.8),
        ),
        grey,
      )
      .drawShape(createRing(19, handleY, 3, 2.6, 1.2), red)
  }
  return canvas.setPixel(12, 12, gold[2])
}

function drawGift(): SpriteCanvas {
  return new SpriteCanvas(16)
    .drawBox(2, 8, 12, 7, pink)
    .drawBox(1, 5, 14, 3, pink)
    .drawOutlinedGrid(4, 1, 'uY....uY Y.Y..Y.y .YyYYyy.')
    .drawGrid(7, 5, 'uY uY Yy oo Yy Yy Yy Yy Yy yy')
}

export function drawLargeGift(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawBox(5, 16, 22, 14, (x, y) => (y % 4 === 2 && (x + y / 2) % 4 === 1 ? cream : pink))
    .drawBox(14, 16, 4, 14, gold)
    .drawBox(3, 11, 26, 5, pink)
    .drawBox(13, 11, 6, 5, gold)
    .drawPolygon('14,9 10,3 7,3 6,6 8,9', gold)
    .drawPolygon('17,9 21,3 24,3 25,6 23,9', gold)
    .drawGrid(9, 6, 'oo..........oo .ooo......ooo.')
    .drawBox(14, 7, 4, 3, gold)
}

export const CARE_PROP_FRAMES = {
  'can-upright': [drawWateringCan(blue)],
  'can-pouring': [drawPouringCan()],
  'spray-bottle': [drawSprayBottle()],
  scoop: [drawScoop()],
  cloth: [drawCloth()],
  swab: [drawSwab()],
  trowel: [drawTrowel()],
  scissors: [5, 0].map(drawScissors),
  sparkle: [
    new SpriteCanvas(9).drawGrid(3, 3, '.Y. YwY .Y.'),
    new SpriteCanvas(9).drawGrid(2, 2, SPARKLE_GRID),
    new SpriteCanvas(9).drawGrid(
      0,
      0,
      '....y.... ....Y.... ....u.... ...YwY... yYuwwwuYy ...YwY... ....u.... ....Y.... ....y....',
    ),
  ],
  heart: [new SpriteCanvas(9, 8).drawOutlinedGrid(1, 1, HEART_GRID)],
  drop: [new SpriteCanvas(5, 7).drawOutlinedGrid(1, 1, DROP_GRID)],
  gift: [drawGift()],
}
