import { readFileSync } from 'node:fs'
import { PNG } from 'pngjs'
import { ACHIEVEMENTS } from '@/content/achievements'
import { getItemsOfKind } from '@/content/items'
import { VISITOR_IDS } from '@/content/visitors'
import { BADGE_IMAGES } from '../badge-images'
import { ICON_IMAGES } from '../icon-images'
import { SPRITE_SHEETS } from '../sprite-sheets'

const SCENE_IDS = [
  ...(['decor', 'pet', 'humidifier'] as const).flatMap((kind) =>
    getItemsOfKind(kind).map((item) => item.id),
  ),
  ...VISITOR_IDS,
]

describe('generated sprite images', () => {
  it('include an icon for every decor item, device, pet and visitor', () => {
    expect(Object.keys(ICON_IMAGES)).toEqual(expect.arrayContaining([...SCENE_IDS, 'grow-lamp']))
  })

  it('include a sheet for every decor item, pet, visitor and the humidifier', () => {
    expect(Object.keys(SPRITE_SHEETS)).toEqual(expect.arrayContaining(SCENE_IDS))
  })

  it('include a distinct badge for every achievement', () => {
    const ids = ACHIEVEMENTS.map((achievement) => achievement.id)
    const contents = ids.map((id) => readFileSync(`assets/sprites/badges/${id}.png`, 'base64'))
    expect(Object.keys(BADGE_IMAGES)).toEqual(ids)
    expect(new Set(contents).size).toBe(ids.length)
  })

  it('match the declared frame size and frame count', () => {
    for (const [name, { width, height, frameCount }] of Object.entries(SPRITE_SHEETS)) {
      const png = PNG.sync.read(readFileSync(`assets/sprites/sheets/${name}.png`))
      expect([name, png.width, png.height]).toEqual([name, width * frameCount, height])
    }
  })
})
