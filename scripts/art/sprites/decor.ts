import type { DecorId } from '../../../src/content/items'
import { RAMPS } from '../lib/palette'
import { drawWateringCan } from './care-props'
import {
  createBox,
  createEllipse,
  createPolygon,
  createRing,
  createStroke,
  mergeShapes,
  subtractShape,
} from './shapes'
import { darkenRamp, INK, SpriteCanvas } from './sprite-canvas'

const { blue, clay, cream, dry, gold, green, pink, purple, red, teal, wood } = RAMPS

function drawBotanicalPrint(): SpriteCanvas {
  const canvas = new SpriteCanvas(32)
    .drawPolyline('10,5 15,1 16,1 21,5', wood[1])
    .drawBox(5, 5, 22, 26, wood)
    .fillRect(7, 7, 18, 22, wood[1])
    .fillRect(8, 8, 16, 20, cream[4])
  return canvas.drawGrid(
    9,
    9,
    `
    ......G...... .....GGg..... .....Ggg..... ..GG..d..gg.. ..GGg.d.Ggg.. ...GggdGgg...
    .GG...d...gg. .GGGg.d.GGgg. ..GgggdGggg.. GG....d....gg GGGGg.d.GGggg .GGgggdGgggg.
    ...gg.d.gg... ......d...... .....d....... ............. ...cc.cccc...`,
  )
}

function drawWallClock(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawEllipse(16, 16, 12, 12, teal)
    .fillShape(createEllipse(16, 16, 9), teal[0])
    .fillShape(createEllipse(16, 16, 8), cream[2])
    .fillShape(createEllipse(16.5, 16.5, 7.4), cream[4])
    .drawGrid(
      9,
      9,
      `.......n....... ...c...n...c... ............... .c...........c. ............... ............... ...............
      nn...........nn ............... ............... ............... .c...........c. ............... ...c...n...c... .......n.......`,
    )
    .drawLine(16, 16, 13, 13, INK)
    .drawLine(16, 16, 20, 12, INK)
    .setPixel(16, 16, red[2])
}

function drawMacrame(): SpriteCanvas {
  const weave = createPolygon('7,9 25,9 25,18 16,25 7,18')
  const canvas = new SpriteCanvas(32).drawPolyline('7,6 16,0 25,6', wood[1])
  for (const x of [7, 10, 13, 16, 19, 22, 25]) {
    canvas.drawBox(x, 16, 2, 15 - Math.round(Math.abs(x - 16) * 0.7), cream)
  }
  return canvas
    .drawShape(mergeShapes(weave, createBox(7, 9, 20, 9)), (x, y) => {
      const distance = Math.floor(Math.abs(x - 16.5) + Math.abs(y - 15))
      if (distance < 2) return teal
      return distance === 4 || distance === 5 || distance === 9 ? clay : cream
    })
    .drawBox(3, 6, 28, 2, wood)
    .drawGrid(8, 6, 'w...w...ww...w...w C...C...CC...C...C')
}

function drawRoundMirror(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawPolyline('7,11 16,1 25,11', wood[1])
    .drawOutlinedGrid(15, 1, 'uYy')
    .drawEllipse(16, 19, 11, 11, gold)
    .fillShape(createEllipse(16, 19, 9), gold[1])
    .fillShape(createEllipse(16, 19, 8), (x, y) => {
      if ([29, 30, 31, 34].includes(x + y)) return cream[4]
      return x + y > 40 ? blue[3] : blue[4]
    })
}

function drawBookStack(): SpriteCanvas {
  const canvas = new SpriteCanvas(24)
  for (const [x, y, width, ramp] of [
    [2, 19, 20, blue],
    [4, 14, 17, red],
    [3, 9, 16, teal],
  ] as const) {
    canvas
      .drawBox(x, y, width, 4, darkenRamp(ramp))
      .fillRect(x + 2, y, 1, 4, gold[3])
      .fillRect(x + width - 3, y, 1, 4, gold[3])
    canvas.fillRect(x + 6, y + 1, width - 12, 1, cream[3])
  }
  return canvas
    .fillRect(6, 15, 15, 2, cream[4])
    .fillRect(6, 16, 15, 1, cream[2])
    .drawGrid(16, 16, 'Y Y Y y')
    .drawOutlinedGrid(8, 4, 'wwwwC.. PPPPpCC wwwwC.C .wwC.C.')
}

function drawCandle(flameGrid: string): SpriteCanvas {
  return new SpriteCanvas(24)
    .fillShape(createEllipse(11, 5, 5), '#ffd25c30')
    .drawShape(createRing(19, 18, 3, 3, 1), gold)
    .drawShape(createBox(8, 10, 7, 11), cream, 'cylinder')
    .drawGrid(8, 10, 'uuuuuuY u.uu.uY ..u...Y ..u')
    .drawPolygon('4,20 18,20 16,22 6,22', gold, 'cylinder')
    .drawGrid(9, 2, flameGrid)
    .setPixel(11, 8, INK)
}

function drawTeapot(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawShape(createRing(18.5, 15, 3.5, 4, 1.4), blue)
    .drawStroke('7,18 4,16 2,11', 1.2, cream)
    .drawShape(mergeShapes(createEllipse(11.5, 16, 6.5, 5), createBox(8, 21, 8, 2)), cream)
    .drawOutlinedGrid(8, 6, '...iB... ...Bb... .iiBBBb. iBBBBBbb')
    .drawGrid(7, 14, '...b.... ..bYb..b g..b..bYb .g...g.b')
    .fillRect(8, 22, 8, 1, blue[2])
}

function drawRadio(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawLine(15, 8, 20, 2, RAMPS.grey[1])
    .drawGrid(20, 1, 'Rr rr')
    .drawOutlinedGrid(4, 22, 'nn............nn')
    .drawBox(1, 9, 22, 13, darkenRamp(red), 2)
    .fillShape(createBox(3, 11, 10, 9, 1), (_, y) => (y % 2 ? cream[3] : dry[2]))
    .drawGrid(14, 11, 'uuuuruu uouorou uuuuruu')
    .drawGrid(14, 16, 'wwC.wwC wkC.wkC CCC.CCC')
}

function drawYarnBasket(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawLine(20, 14, 25, 5, wood[1])
    .drawLine(21, 15, 29, 9, wood[1])
    .drawGrid(25, 4, 'Yy yy ..... ..... ....Yy ....yy')
    .drawEllipse(15, 13, 4, 4, (x, y) => ((x + y) % 3 ? gold : darkenRamp(gold)))
    .drawEllipse(21, 17, 4, 4, (x, y) => ((x + y) % 3 ? teal : darkenRamp(teal)))
    .drawEllipse(10, 16, 5, 5, (x, y) => ((x - y) % 3 ? pink : darkenRamp(pink)))
    .drawPolygon('5,21 26,21 24,29 22,30 9,30 7,29', (x, y) =>
      (Math.floor(x / 3) + Math.floor(y / 2)) % 2 ? wood : darkenRamp(wood),
    )
    .drawBox(4, 19, 24, 3, wood, 1)
    .drawPolyline('7,18 6,21 6,24 3,27 3,30 0,31', pink[2])
}

function drawPouffe(): SpriteCanvas {
  const canvas = new SpriteCanvas(32)
    .drawOutlinedGrid(7, 28, 'NNn............NNn Nnn............Nnn Nn..............Nn')
    .drawBox(3, 13, 26, 15, pink, 5)
    .fillShape(createEllipse(15.5, 17, 11.5, 3), pink[2])
    .fillShape(createEllipse(15.5, 16, 10.5, 2.6), pink[3])
  for (const seam of [
    '6,20 5,22 6,25',
    '12,21 11,23 12,26',
    '19,21 20,23 19,26',
    '25,20 26,22 25,25',
    '9,17 22,15',
    '10,15 21,17',
  ]) {
    canvas.drawPolyline(seam, pink[2])
  }
  return canvas
    .drawGrid(15, 15, 'uY yo')
    .drawGrid(8, 22, 'w......ww......w ................ w......ww......w')
}

function drawGnome(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawBox(9, 18, 14, 11, darkenRamp(blue), 3)
    .fillRect(9, 25, 14, 1, wood[1])
    .drawOutlinedGrid(9, 29, '.NNNn....NNNn. Nnnnn....nnnnn')
    .drawOutlinedGrid(7, 22, 'TT..............TT Tt..............Tt')
    .drawPolygon('10,14 21,14 21,20 16,26 15,26 10,20', cream)
    .drawGrid(
      11,
      14,
      'TTTTTTTTTT TTkTTTTkTT RTkTRRTkTR ....Rr.... ..CC..CC.. .......... ...C...... ......C...',
    )
    .drawPolygon('9,13 12,7 15,2 19,1 18,4 20,8 22,13', darkenRamp(red))
    .drawGrid(13, 7, '...w .... .... w....w')
}

function drawHumidifierBody(): SpriteCanvas {
  return new SpriteCanvas(24)
    .drawShape(
      subtractShape(
        mergeShapes(createEllipse(11.5, 15, 8.5, 7), createPolygon('10,5 13,5 17,11 6,11')),
        createBox(0, 20, 24, 4),
      ),
      cream,
    )
    .drawShape(createPolygon('4,19 19,19 17,22 6,22'), wood, 'cylinder')
    .drawGrid(10, 5, 'sSSs')
    .drawGrid(10, 11, '..B. .iBB iBBb .bb.')
    .drawGrid(11, 20, 'MM')
}

/** One frame of a 6-frame loop in which three mist puffs rise, expand and fade. */
function drawHumidifier(frameIndex: number): SpriteCanvas {
  const canvas = new SpriteCanvas(24, 40)
  for (const puffIndex of [2, 1, 0]) {
    const progress = (puffIndex + frameIndex / 6) / 3
    const x = 11.5 + Math.sin(progress * 7) * 2.5 * progress
    const y = 19 - progress * 15
    const alpha = Math.round(245 - progress ** 2 * 225)
      .toString(16)
      .padStart(2, '0')
    canvas
      .fillShape(
        createEllipse(x + 0.5, y + 1, 1.2 + progress * 3, 1.2 + progress * 2),
        `${blue[3]}${alpha}`,
      )
      .fillShape(createEllipse(x, y, 1.2 + progress * 3, 1.2 + progress * 2), `#eef7ff${alpha}`)
  }
  return canvas.drawCanvas(drawHumidifierBody(), 0, 16)
}

export function drawGrowLamp(): SpriteCanvas {
  return new SpriteCanvas(32)
    .fillShape(createPolygon('8,14 23,14 29,31 2,31'), (_, y) =>
      y < 22 ? `${pink[3]}99` : `${purple[3]}55`,
    )
    .fillRect(15, 0, 2, 4, teal[0])
    .drawEllipse(15.5, 14, 3, 2, pink)
    .drawBox(14, 3, 4, 3, gold)
    .drawShape(subtractShape(createEllipse(15.5, 14, 10, 8), createBox(0, 14, 32, 12)), teal)
    .drawShape(createStroke('16,30 16,26', 0.5), green)
    .drawLeaf(15, 26, 10, 22, 1.5)
    .drawLeaf(17, 26, 22, 21, 1.5)
}

export const HUMIDIFIER_FRAMES = [0, 1, 2, 3, 4, 5].map(drawHumidifier)

export const DECOR_FRAMES: Record<DecorId, SpriteCanvas[]> = {
  'botanical-print': [drawBotanicalPrint()],
  'wall-clock': [drawWallClock()],
  macrame: [drawMacrame()],
  'round-mirror': [drawRoundMirror()],
  'book-stack': [drawBookStack()],
  candle: [
    '..t.. ..y.. .tYt. .yuy. tYwYt .yuy.',
    '..... .t... .yyt. tYuy. tYwYt .yuy.',
    '...t. ..ty. .tYy. .yuYt tYwYt .yuy.',
  ].map(drawCandle),
  teapot: [drawTeapot()],
  radio: [drawRadio()],
  'watering-can': [drawWateringCan(RAMPS.teal)],
  'yarn-basket': [drawYarnBasket()],
  pouffe: [drawPouffe()],
  gnome: [drawGnome()],
}
