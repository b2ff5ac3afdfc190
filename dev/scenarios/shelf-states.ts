import { createTestPlant, createTestState } from '@test/factories'
import { DAY_MS, getLocalDate } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { createOneSeedling } from './one-seedling'
import { createShowcase } from './showcase'

/** One weak plant under every notice: the wilt warning, a rescue, an achievement and a gift. */
export function createAllNotices(now: number): GameState {
  return createTestState(
    {
      plants: [createTestPlant({ health: 25, moisture: 5 }, now)],
      progress: { ...createOneSeedling(now).progress, playDayCount: 3 },
      visits: [
        {
          id: 'visit-1',
          at: now - DAY_MS,
          nightDate: getLocalDate(now - DAY_MS),
          visitorId: 'hedgehog',
          coins: 12,
          isCollected: false,
        },
      ],
    },
    now,
  )
}

export function createAllWilted(now: number): GameState {
  const plant = createTestPlant(
    { status: 'dead', stage: 2, health: 0, endedAt: now, damage: { thirsty: 100 } },
    now,
  )
  return createTestState({ plants: [plant] }, now)
}

export function createPaused(now: number): GameState {
  return { ...createShowcase(now), pausedUntil: now + 7 * DAY_MS }
}
