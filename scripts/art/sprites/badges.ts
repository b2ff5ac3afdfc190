import type { Achievement, AchievementId } from '../../../src/content/achievements'
import { getTone, parseColor, RAMPS, type Ramp } from '../lib/palette'
import type { PixelCanvas } from '../lib/pixel-canvas'
import { createEllipse } from './shapes'
import { darkenRamp, SpriteCanvas } from './sprite-canvas'

const { blue, clay, gold, green, grey, navy, pink, purple, red, teal } = RAMPS

/** The background ramp and the emblem grid (at most 13x13) of each medal. */
const EMBLEMS: Record<AchievementId, [Ramp, string]> = {
  'first-plant': [
    blue,
    '.lG...lG. .lGG.GGg. ...GgG... ....g.... TTTTTTTtt .ttttttt. .TkTTTkt. .TTTkTTt. ..TTTtt..',
  ],
  'first-water': [
    blue,
    '....B.... ....B.... ...BBb... ..BBBBb.. .BiBBBBb. BiBBBBBbb BwBBBBBbb BiBBBBbbb .BBBBbbb. ..bbbbb..',
  ],
  'first-mist': [
    teal,
    'b...wwwww. .b.YwwwwwC b....w.Yy. ....w..mm. ......Mmmm .....MmmmB .....MwwwB .....MwbwB .....MmmmB ......BBB.',
  ],
  'first-feed': [
    gold,
    '.NNNNNNN. ..nnnnn.. .NNNNNNN. NNwwwwwNn NNwwGGwNn NNwGGgwNn NNwdgwwNn NNwwwwwNn NNNNNNNnn .nnnnnnn.',
  ],
  'first-quiz': [
    purple,
    '.uuuYY. uYy.uYy uY...Yy ....uYy ...uYy. ..uYy.. ..Yy... ....... ..uY... ..Yy...',
  ],
  'three-days': [
    green,
    '..S.....S.. RRSRRRRRSRr rrrrrrrrrrr wwwwkkkwwwC wwwwwwkwwwC wwwwwkkwwwC wwwwwwkwwwC wwwwkkkwwwC CCCCCCCCCCC',
  ],
  'first-growth': [
    gold,
    '....l.... ...lGG... ..lGGGg.. .lGGGGGg. lGGGGGGgg ...GGg... ...GGg... ...GGg... ...GGg... ...ggg...',
  ],
  'first-purchase': [
    pink,
    '...NNN... ..N...N.. ..N...N.. PPNPPPNpp PPPPPPPPp PPwwPwwPp PPwwwwwPp PPPwwwPPp PPPPwPPPp ppppppppp',
  ],
  'fully-grown': [
    gold,
    '....lGG.... ..llGGGGg.. .lGGGgGGGg. lGGlGGGgGgg lGgGGlGGGgg .GGGgGGggg. ..gggngggd. .....n..... ..TTTTTtt.. ...TTTtt... ...TTttt...',
  ],
  'first-bloom': [
    teal,
    '....PPP.... ...PwPPp... .PP.PPp.PP. PwPPuYYPPPp PPPpYYyPPpp .ppPYyyPpp. ..PPPpPPp.. ..PPp.PPp.. ..pp...pp..',
  ],
  'first-cutting': [
    teal,
    'wS.......wS .wS.....wS. ..wS...wS.. ...wS.wS... ....wSS.... .....y..... ....S.S.... .RRR...RRR. R..r...R..r R..r...R..r .rr.....rr.',
  ],
  'pest-control': [
    green,
    '..k.....k.. ...kkkkk... ...kwkwk... ..RRRkRRr.. .RwRRkRkRr. .RkRRkRRRr. .RRRRkRRrr. .RRkRkRkrr. ..rrrkrrr..',
  ],
  'root-doctor': [
    red,
    '...nnnnn... ...n...n... wwwwwwwwwwC wwwwGGgwwwC wwGGGGGGgwC wwGGGGGggwC wwwwGggwwwC wwwwwwwwwwC CCCCCCCCCCC',
  ],
  'first-rescue': [
    pink,
    '...RR.RR... ...RwRRr... ....RRr.... .....r..... NN.......NN .NnnnnnnnN. .NNNNuNNNN. .NNNNuNNNn. .NNNNNNwwn. .nnnnnnnnn.',
  ],
  'first-visitor': [
    navy,
    '...uuY..... .uuYy...w.. .uYy...www. uYYy....w.. uYYy....... uYYy....... uYYYy....Y. .YYYYy.YYy. .yYYYYYYy.. ...yyyy....',
  ],
  'five-plants': [
    blue,
    '....lG.lG.... .....GgG..... lG.G..g..G.Gg .Gg.TTTTt.gG. ..g..TTt..g.. PPPp.TTt.YYYy PPPp.TTt.YYYy .Pp..Ttt..Yy. NNNNNNNNNNNNN',
  ],
  'quiz-streak': [
    purple,
    '....R.... ....RR... ...RRr..R R.RRRr.Rr RRRRYRRRr RRRYYYRRr RRYYuYYRr RRYuwuYrr .RYuwuYr. ..rYYYr..',
  ],
  'shiny-leaves': [
    purple,
    '.u......lGG uwu..llGGGg .u..lwGGlGg ...lwGGlGgg ..lGGGlGGg. ..lGGlGGgg. ..GGlGGgg.. ..GlGggg..u ..dggg...uw .d........u',
  ],
  'thirty-days': [
    blue,
    '..S.....S.. RRSRRRRRSRr rrrrrrrrrrr wwkkkwkkkwC wwwwkwkwkwC wwwkkwkwkwC wwwwkwkwkwC wwkkkwkkkwC CCCCCCCCCCC',
  ],
  rainmaker: [
    blue,
    '....www...... ...wwwww.ww.. .wwwwwwwwwwC. wwwwkwwwkwwwC wwwPwwkwwPwCC .CCCCCCCCCCC. ............. ..B...B...B.. ..b...B...b.. ......b......',
  ],
  decorator: [
    gold,
    '..RRRRRRr.. .RRRRRRRRr. .RRrRRRrRr. .RRRRRRRRr. RRrrrrrrrRr RRrTTTTTrRr RRrRRRRRrRr rrrrrrrrrrr .n.......n.',
  ],
  'quiz-scholar': [
    purple,
    '.....bbb..... ..bbbBBbbbb.. bbBBbbYYYYbbb ..bbbbbbbbYa. ...aabbbaaY.. ...baaaaaaY.. ...bbaaaa.Yy. ....aaaa..Yy.',
  ],
  'all-visitors': [
    navy,
    'N.........N NNNNNNNNNNn NwwwNNNwwwn wwkwwNwwkww wwkkwNwkkww NwwwYYywwwn NNNNNyNNNNn nNNuNNNuNnn nNuuuuuuunn .nnuuuuunn. ...Y...Y...',
  ],
  'five-rescues': [
    pink,
    '..RRR...RRr.. .RwRRR.RRRRr. RwRRRRRRRRRRr RRRRRRwRRRRRr RRRRRwwwRRRrr .RRRRRwRRRrr. ..RRRRRRRrr.. ...RRRRRrr... ....RRrrr.... ......r......',
  ],
  'all-blooms': [
    pink,
    '....PPP.... .YY.PuP.VV. YwYYPPpVwVv .Yy.GgG.Vv. .GGRRgwwGg. ..NRrGwYN.. ...NNNNn... ....NNn.... ...rrrrr... ....NNn....',
  ],
  'all-species': [
    purple,
    '......u...... u....uYy....Y uY...uYy...Yy uYY.uYYYy.YYy uYYYYYGYYYYYy uYRYYGGgYYBYy .YYYYYgYYYYy. .ooooooooooo. .uYYYYYYYYyy.',
  ],
}

function getMetalRamp(rewardCoins: number): Ramp {
  if (rewardCoins >= 50) return gold
  return rewardCoins >= 20 ? grey : clay
}

/** The metal (bronze, silver or gold) follows the achievement's reward. */
export function drawBadge({ id, coins }: Achievement): PixelCanvas {
  const [ramp, emblem] = EMBLEMS[id]
  const metal = getMetalRamp(coins)
  const rows = emblem.split(' ')
  const emblemWidth = Math.max(...rows.map((row) => row.length))
  const scallopDepth = metal === gold ? 0.9 : 0
  return new SpriteCanvas(32)
    .drawPolygon('9,20 15,23 12,30 10,28 6,29', darkenRamp(ramp))
    .drawPolygon('23,20 17,23 20,30 22,28 26,29', darkenRamp(ramp))
    .drawShape(
      (x, y) =>
        Math.hypot(x - 16, y - 13) <=
        12.4 + scallopDepth * (Math.cos(Math.atan2(y - 13, x - 16) * 12) - 0.4),
      metal,
    )
    .fillShape(createEllipse(16, 13, 10), (x, y) => (x + y < 29 ? metal[1] : metal[4]))
    .fillShape(createEllipse(16, 13, 9), (x, y) =>
      createEllipse(17, 14, 9)(x, y) ? ramp[4] : ramp[3],
    )
    .drawOutlinedGrid(
      16 - Math.floor(emblemWidth / 2),
      13 - Math.floor((rows.length - 1) / 2),
      emblem,
    )
}

/** Returns a translucent, low-contrast greyscale copy that reads on light and dark backgrounds. */
export function createLockedBadge(badge: PixelCanvas): PixelCanvas {
  const lockedRamp: Ramp = ['#70757f', '#888d97', '#9ea3ac', '#b3b7bf', '#c6c9d0']
  const canvas = new SpriteCanvas(32)
  badge.forEachPixel((x, y, color) => {
    const [redChannel, greenChannel, blueChannel] = parseColor(color)
    const luminance = redChannel * 0.3 + greenChannel * 0.6 + blueChannel * 0.1
    canvas.setPixel(x, y, `${getTone(lockedRamp, (luminance - 50) / 45)}b0`)
  })
  return canvas.drawOutlinedGrid(23, 21, '..SSS.. .S...s. .S...s. wSSSSSs SSSkSSs SSSkSSs sssssss')
}
