import { RAMPS } from '../lib/palette'
import { SPARKLE_GRID } from './motifs'
import { createBox, createEllipse, createPolygon, mergeShapes } from './shapes'
import { darkenRamp, type Material, SpriteCanvas } from './sprite-canvas'

const { gold, green, red, wood } = RAMPS

const SMALL_COIN_GRID = '.uuY. uYYYy uYoYy YYYyy .yyy.'

function drawCoin(): SpriteCanvas {
  return new SpriteCanvas(16).drawOutlinedGrid(
    1,
    1,
    `
    ....uuuuuY.... ..uuwYYYYYYY.. .uwuYYYYYYYYy. .uuYYYYooooYy. uuYYYoooyyoYyy uYYYooyyuyoYyo uYYYoyyuyyoYyo
    uYYYoyuyyoYYyo uYYYouyyooYYyo YYYYooooYYYYyo .YYoYYYYYYYyo. .yYYYYYYYyyyo. ..yyyyyyyyoo.. ....oooooo....`,
  )
}

function drawCoinStack(x: number, coinCount: number): SpriteCanvas {
  const canvas = new SpriteCanvas(32)
  const top = 30 - coinCount * 3
  return canvas
    .drawShape(createBox(x, top - 2, 11, coinCount * 3 + 2, 1), gold, 'cylinder')
    .fillRect(x, top, 11, coinCount * 3, (_, y) => ((y - top) % 3 === 0 ? gold[1] : undefined))
    .fillRect(x + 1, top - 2, 9, 2, gold[4])
}

function drawCoinHandful(): SpriteCanvas {
  return drawCoinStack(9, 6)
    .drawCanvas(drawCoinStack(2, 3))
    .drawCanvas(drawCoin(), 15, 15)
    .drawGrid(23, 6, SPARKLE_GRID)
}

function drawCoinPouch(): SpriteCanvas {
  return new SpriteCanvas(32)
    .drawOutlinedGrid(11, 2, SMALL_COIN_GRID)
    .drawOutlinedGrid(16, 3, SMALL_COIN_GRID)
    .drawShape(
      mergeShapes(
        createBox(4, 15, 23, 15, 6),
        createPolygon('12,11 18,11 24,17 6,17'),
        createPolygon('8,6 12,7 18,7 22,6 18,12 12,12'),
      ),
      darkenRamp(green),
    )
    .drawOutlinedGrid(11, 11, 'uYYYYYYYy.. ........yY. .........Yy')
    .drawGrid(11, 18, '..uuuY.. .uYYYYy. uYYYooYy uYYouoYy uYYooYYy YYoYYYyy .YYYYyy. ..yyyy..')
    .drawOutlinedGrid(25, 25, SMALL_COIN_GRID)
    .drawGrid(25, 5, SPARKLE_GRID)
}

function drawCoinChest(): SpriteCanvas {
  const planks: Material = (x) => ([5, 6, 25, 26].includes(x) ? gold : darkenRamp(wood))
  return new SpriteCanvas(32)
    .drawBox(3, 4, 26, 14, planks, 3)
    .fillRect(7, 7, 18, 9, red[1])
    .drawShape(createEllipse(15.5, 18, 11.5, 7), (x, y) =>
      (x + y * 3) % 5 < 2 && y % 2 ? darkenRamp(gold) : gold,
    )
    .drawOutlinedGrid(17, 10, SMALL_COIN_GRID)
    .drawOutlinedGrid(9, 13, 'Mm mm')
    .drawBox(2, 19, 28, 11, planks)
    .fillRect(7, 25, 18, 1, wood[1])
    .drawBox(2, 18, 28, 2, gold)
    .drawOutlinedGrid(14, 20, 'uuYy ukky YkYy .yy.')
    .drawGrid(27, 0, SPARKLE_GRID)
    .drawGrid(10, 8, SPARKLE_GRID)
}

export const COIN_ICONS = {
  coin: drawCoin(),
  'coin-handful': drawCoinHandful(),
  'coin-pouch': drawCoinPouch(),
  'coin-chest': drawCoinChest(),
}
