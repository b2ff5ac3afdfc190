import { RAMPS } from '../lib/palette'
import {
  DROP_GRID,
  drawFace,
  drawPot,
  HEART_GRID,
  SNORE_GRID,
  SPARKLE_GRID,
  SPROUT_GRID,
} from './motifs'
import {
  createBox,
  createEllipse,
  createPolygon,
  createRing,
  mergeShapes,
  subtractShape,
} from './shapes'
import { darkenRamp, SpriteCanvas } from './sprite-canvas'

const { blue, clay, cream, dry, gold, green, lime, orange, pink, red, teal, wood } = RAMPS

const SIZE = 48

function drawEmptyShelf(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawPolygon('8,36 13,36 10,43 8,43', darkenRamp(wood))
    .drawPolygon('34,36 39,36 39,43 37,43', darkenRamp(wood))
    .drawBox(2, 33, 44, 4, wood, 1)
    .drawGrid(7, 35, 'nnnn...........nnn.........nnnnn')
    .drawCanvas(drawPot('sleeping'), 10, 14)
    .drawGrid(35, 10, SNORE_GRID)
    .drawGrid(41, 3, SNORE_GRID)
    .drawGrid(4, 8, SPARKLE_GRID)
}

function drawMagnifier(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawStroke('29,29 33,33', 2, gold)
    .drawStroke('34,34 42,42', 3, darkenRamp(wood))
    .drawEllipse(19, 19, 15, 15, gold)
    .fillShape(createEllipse(19, 19, 12), gold[0])
    .fillShape(createEllipse(19, 19, 11), (x, y) =>
      createEllipse(17, 17, 11)(x, y) ? blue[4] : blue[3],
    )
    .drawLeaf(15, 24, 26, 13, 4)
    .drawLine(13, 26, 15, 24, green[0])
    .drawGrid(10, 11, '....www ..ww .ww .w w w')
    .drawGrid(39, 7, SPARKLE_GRID)
}

function drawCrackedPot(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawStroke('22,24 22,17 20,13', 0.8, green)
    .drawLeaf(19, 13, 9, 17, 3)
    .drawLeaf(22, 15, 31, 8, 3, lime)
    .drawEllipse(35, 41, 6, 1, darkenRamp(wood))
    .drawCanvas(drawPot('worried'), 11, 24)
    .fillShape(createPolygon('27,24 32,24 30,27'), null)
    .drawPolyline('26,24 29,28 33,24', clay[0])
    .drawPolyline('29,28 27,31 30,34 29,37', clay[0])
    .drawGrid(14, 25, '...uu .uuCu uCuu uu')
    .drawPolygon('39,41 42,36 45,41', clay)
    .drawPolygon('5,41 6,38 10,41', clay)
    .drawOutlinedGrid(6, 25, DROP_GRID)
}

function drawClosedShop(): SpriteCanvas {
  const awning = createPolygon('7,6 40,6 44,15 3,15')
  return new SpriteCanvas(SIZE)
    .drawBox(6, 14, 36, 28, cream)
    .drawBox(10, 20, 28, 17, (_, y) => (y % 3 ? teal : darkenRamp(teal)))
    .drawBox(3, 41, 42, 3, wood)
    .drawShape(
      (x, y) =>
        awning(x, y) ||
        (x >= 3 && x <= 44 && y > 15 && Math.hypot(((x - 3) % 6) - 2.5, y - 16) < 3.1),
      (x, y) =>
        Math.floor((23.5 + (x - 23.5) * (y < 15 ? 1 + (15 - y) / 38 : 1) - 2.5) / 6) % 2
          ? cream
          : red,
    )
    .drawPolyline('19,27 23,23 24,23 28,27', wood[0])
    .drawBox(16, 27, 16, 8, wood, 1)
    .drawGrid(19, 28, 'kkkkk..... ...k..kkkk ..k.....k. .k.....k.. kkkkk.kkkk')
    .drawOutlinedGrid(37, 33, 'lG.lG .GgG. ..g.. TTTtt .TTt. .TTt. .Ttt.')
}

function drawQuizBook(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawBox(2, 22, 44, 20, darkenRamp(teal), 1)
    .drawPolygon('5,19 15,18 23,21 23,40 15,37 5,38', cream)
    .drawPolygon('42,19 32,18 25,21 25,40 32,37 42,38', cream)
    .drawOutlinedGrid(9, 25, SPROUT_GRID)
    .drawGrid(9, 33, '.nnnnnnn.')
    .fillRect(28, 23, 11, 11, (x, y) => (y % 3 === 0 && (y < 33 || x < 35) ? cream[1] : undefined))
    .drawOutlinedGrid(27, 40, 'RRr RRr RRr R.r')
    .drawOutlinedGrid(
      20,
      3,
      '.uuuYY. uYy.uYy uY...Yy ....uYy ...uYy. ..uYy.. ..Yy... ....... ....... ..uY... ..Yy...',
    )
    .drawGrid(9, 8, SPARKLE_GRID)
    .drawGrid(34, 6, SPARKLE_GRID)
}

function drawHourglass(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawBox(10, 8, 2, 32, wood)
    .drawBox(36, 8, 2, 32, wood)
    .drawPolygon('15,8 32,8 32,15 25,23 25,24 32,32 32,39 15,39 15,32 22,24 22,23 15,15', [
      blue[1],
      blue[3],
      blue[3],
      blue[4],
      cream[4],
    ])
    .fillShape(
      mergeShapes(
        createPolygon('17,15 30,15 24,22 23,22'),
        createPolygon('23,32 24,32 31,37 31,39 16,39 16,37'),
      ),
      (x) => (x > 25 ? gold[2] : gold[3]),
    )
    .fillRect(23, 22, 1, 10, gold[2])
    .drawGrid(17, 10, 'w w w')
    .drawBox(8, 4, 32, 4, wood, 1)
    .drawBox(8, 40, 32, 4, wood, 1)
}

function drawMoon(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawShape(subtractShape(createEllipse(22, 24, 18), createEllipse(32, 15, 13)), gold)
    .drawCanvas(drawFace('sleeping'), 10, 28)
    .drawGrid(8, 17, '.yy yyy .y')
    .drawGrid(25, 35, 'yy yy')
    .drawOutlinedGrid(31, 10, '...u... ..uuY.. uuuYYYy .uYYYy. ..YYy.. .Yy.yy.')
    .drawGrid(41, 3, SPARKLE_GRID)
    .drawShape(mergeShapes(createEllipse(36, 39, 4), createBox(27, 39, 19, 6, 2)), [
      blue[0],
      blue[3],
      blue[3],
      blue[4],
      cream[4],
    ])
}

function drawSun(): SpriteCanvas {
  const canvas = new SpriteCanvas(SIZE)
  for (let rayIndex = 0; rayIndex < 12; rayIndex++) {
    const directionX = Math.cos((rayIndex * Math.PI) / 6)
    const directionY = Math.sin((rayIndex * Math.PI) / 6)
    canvas.drawStroke(
      `${23.5 + directionX * 17},${23.5 + directionY * 17} ${23.5 + directionX * 20},${23.5 + directionY * 20}`,
      1.3,
      orange,
    )
  }
  return canvas
    .drawEllipse(23.5, 23.5, 12.5, 12.5, gold)
    .drawCanvas(drawFace('smiling'), 18, 22)
    .drawGrid(15, 15, '..uuu .uu uu u')
}

function drawRescueBox(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawBox(9, 24, 30, 6, darkenRamp(wood))
    .drawStroke('24,17 24,10 22,7', 0.8, green)
    .drawLeaf(21, 6, 11, 9, 3, dry)
    .drawLeaf(25, 9, 35, 6, 3, lime)
    .drawCanvas(drawPot('worried'), 12, 14)
    .drawBox(8, 30, 32, 15, wood)
    .drawPolygon('8,30 2,25 4,22 10,27', wood)
    .drawPolygon('39,30 45,25 43,22 37,27', wood)
    .drawGrid(20, 34, HEART_GRID.replaceAll('R', 'r'))
    .drawGrid(10, 41, 'nnnnnn ...... nnnn')
    .drawGrid(31, 33, 'wwwww wcccw wwwww')
}

function drawSuitcase(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawShape(subtractShape(createBox(17, 8, 14, 10, 3), createBox(19, 10, 10, 8, 1)), wood)
    .drawBox(4, 15, 40, 26, teal, 3)
    .drawBox(10, 15, 3, 26, wood)
    .drawBox(35, 15, 3, 26, wood)
    .drawOutlinedGrid(
      10,
      22,
      'uYy......................uYy YkY......................YkY Yyy......................Yyy',
    )
    .drawEllipse(22, 26, 5, 5, cream)
    .drawGrid(18, 23, SPROUT_GRID)
    .drawOutlinedGrid(26, 33, HEART_GRID)
    .drawOutlinedGrid(8, 42, 'nnn..........................nnn')
}

function drawBell(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawEllipse(23.5, 39, 3.5, 3, orange)
    .drawShape(
      mergeShapes(
        createEllipse(23.5, 22, 10.5, 10),
        createPolygon('13,22 34,22 35,30 38,35 9,35 12,30'),
      ),
      gold,
      'cylinder',
    )
    .drawShape(createBox(8, 34, 32, 4, 1), gold, 'cylinder')
    .drawCanvas(drawFace('smiling'), 18, 24)
    .drawOutlinedGrid(20, 4, SPROUT_GRID)
    .drawPolyline('8,13 5,17 4,22', gold[2])
    .drawPolyline('39,13 42,17 43,22', gold[2])
}

function drawSeedPacket(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawBox(9, 5, 27, 38, cream)
    .drawBox(9, 5, 27, 6, green)
    .fillRect(11, 8, 23, 1, (x) => (x % 2 ? green[1] : undefined))
    .drawBox(13, 15, 19, 18, blue, 2)
    .fillRect(14, 30, 17, 3, wood[1])
    .fillRect(22, 23, 1, 8, green[1])
    .drawGrid(18, 26, 'lG.....lG .Gg...Gg. ..gg.gg')
    .drawOutlinedGrid(19, 17, '..PPP.. .PPPPp. PPuYYpp PPYYypp .PpPpp. ..ppp..')
    .drawGrid(14, 36, 'nnn.nnnnnnn.nnnnn ................. ...ccccccccccc')
    .drawOutlinedGrid(
      38,
      35,
      '.NN.... NNn.... ....... ....... ....... ....NN. ....NNn NN..... Nn.....',
    )
}

function drawPressedLeaf(): SpriteCanvas {
  const canvas = new SpriteCanvas(SIZE)
    .drawBox(7, 3, 34, 42, wood, 1)
    .drawBox(11, 7, 26, 34, [wood[1], cream[2], cream[3], cream[3], cream[4]])
    .drawLeaf(20, 31, 30, 10, 6, lime)
    .drawLine(17, 37, 20, 31, lime[0])
  for (const [x, y] of [
    [22, 27],
    [24, 23],
    [26, 19],
  ] as const) {
    canvas.drawLine(x, y, x - 2, y - 4, lime[2]).drawLine(x, y, x + 4, y - 1, lime[2])
  }
  return canvas.fillRect(15, 33, 7, 2, pink[3]).drawGrid(30, 34, 'RR.RR RRRRr .RRr. ..r..')
}

function drawJournal(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawBox(8, 36, 27, 6, cream)
    .drawOutlinedGrid(15, 40, 'RRr RRr RRr RRr R.r')
    .drawBox(7, 5, 29, 33, darkenRamp(green), 1)
    .drawBox(6, 5, 4, 37, darkenRamp(wood), 1)
    .drawBox(15, 11, 16, 15, cream, 2)
    .drawOutlinedGrid(18, 15, SPROUT_GRID)
    .drawGrid(16, 30, 'YYYYYYYYYYYYYY .............. ...yyyyyyyy')
    .drawOutlinedGrid(
      40,
      14,
      'PPp PPp SSs uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy uYy NNN NNN .k.',
    )
}

function drawTrophy(): SpriteCanvas {
  return new SpriteCanvas(SIZE)
    .drawShape(mergeShapes(createRing(11, 19, 6, 6, 2), createRing(36, 19, 6, 6, 2)), gold)
    .drawOutlinedGrid(20, 2, SPROUT_GRID)
    .drawPolygon(
      '13,12 34,12 34,21 31,27 26,31 26,35 30,38 17,38 21,35 21,31 16,27 13,21',
      gold,
      'cylinder',
    )
    .drawShape(createBox(11, 10, 26, 3), gold, 'cylinder')
    .drawCanvas(drawFace('smiling'), 18, 18)
    .drawBox(13, 39, 22, 6, darkenRamp(wood))
    .drawGrid(19, 41, 'uYYYYYYYYy Yyyyyyyyyy')
    .drawGrid(3, 4, SPARKLE_GRID)
    .drawGrid(39, 30, SPARKLE_GRID)
}

export const ILLUSTRATIONS = {
  'empty-shelf': drawEmptyShelf(),
  magnifier: drawMagnifier(),
  'cracked-pot': drawCrackedPot(),
  'closed-shop': drawClosedShop(),
  'quiz-book': drawQuizBook(),
  hourglass: drawHourglass(),
  moon: drawMoon(),
  sun: drawSun(),
  'rescue-box': drawRescueBox(),
  suitcase: drawSuitcase(),
  bell: drawBell(),
  'seed-packet': drawSeedPacket(),
  'pressed-leaf': drawPressedLeaf(),
  journal: drawJournal(),
  trophy: drawTrophy(),
}
