import { PLANT_SLOT_IDS } from '@/content/room-slots'
import { WINDOW_SIDES } from '@/domain/game-state'
import { getRoomViewport } from '@/graphics/room/room-geometry'
import { SLOT_IDS } from '../room-item'
import { type DropZone, findDropTarget, getSlotRect } from '../slot-targets'

const SMALL_VIEWPORT = getRoomViewport(320, 320)

describe.each(WINDOW_SIDES)('with the window on the %s of a 320-point screen', (windowSide) => {
  test('every slot has a 44-point target inside the scene', () => {
    for (const slotId of SLOT_IDS) {
      const { x, y, width, height } = getSlotRect(slotId, windowSide, SMALL_VIEWPORT)
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0)
      expect(x + width).toBeLessThanOrEqual(SMALL_VIEWPORT.width)
      expect(y + height).toBeLessThanOrEqual(SMALL_VIEWPORT.height)
    }
  })

  test('a drop at the centre of a plant slot targets that slot', () => {
    const zones = PLANT_SLOT_IDS.map((target) => ({
      ...getSlotRect(target, windowSide, SMALL_VIEWPORT),
      target,
    }))
    const targets = zones.map(({ x, y, width, height }) =>
      findDropTarget(zones, { x: x + width / 2, y: y + height / 2 }),
    )
    expect(targets).toEqual(PLANT_SLOT_IDS)
  })
})

test('a drop counts just outside a zone but not far from it', () => {
  const zones: DropZone[] = [{ x: 0, y: 0, width: 50, height: 50, target: 'tray' }]
  expect(findDropTarget(zones, { x: 60, y: 25 })).toBe('tray')
  expect(findDropTarget(zones, { x: 100, y: 25 })).toBeNull()
})
