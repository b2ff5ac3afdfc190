import { VISITOR_IDS } from '@/content/visitors'
import { type ActionResult, acceptAction, refuseAction } from './action'
import { getNightDate } from './calendar'
import type { GameState, Visit } from './game-state'
import { pickOption, type RandomSource } from './random'

const MIN_GIFT_COINS = 5
const MAX_GIFT_COINS = 20
const VISITOR_CHANCE = 0.15

/** The visit of the current night, if the visitor has come. */
export function findTonightsVisit(state: Pick<GameState, 'visits' | 'clock'>): Visit | undefined {
  const nightDate = getNightDate(state.clock.now)
  return state.visits.find((visit) => visit.nightDate === nightDate)
}

/** The most recent visit whose gift is uncollected. */
export function findUncollectedVisit({ visits }: Pick<GameState, 'visits'>): Visit | undefined {
  return visits.filter(({ isCollected }) => !isCollected).pop()
}

/** Rolls for the visitor once for each opening of the Night Garden. It comes once a night. */
export function enterNightGarden(
  state: GameState,
  _params: undefined,
  random: RandomSource,
): ActionResult {
  const nightDate = getNightDate(state.clock.now)
  if (nightDate === null) return refuseAction('notAvailable')
  if (findTonightsVisit(state)) return refuseAction('alreadyDone')
  if (random.getRandom() >= VISITOR_CHANCE) return acceptAction(state)

  const visit: Visit = {
    id: random.createId(),
    at: state.clock.now,
    nightDate,
    visitorId: pickOption(VISITOR_IDS, random.getRandom()),
    coins: MIN_GIFT_COINS + Math.floor(random.getRandom() * (MAX_GIFT_COINS - MIN_GIFT_COINS + 1)),
    isCollected: false,
  }
  return acceptAction({ ...state, visits: [...state.visits, visit] })
}

/** A gift waits, by day too, until it is collected. */
export function collectGift(state: GameState, { visitId }: { visitId: string }): ActionResult {
  const visit = state.visits.find(({ id }) => id === visitId)
  if (!visit) return refuseAction('notAvailable')
  if (visit.isCollected) return refuseAction('alreadyDone')
  const visits = state.visits.map((item) =>
    item === visit ? { ...item, isCollected: true } : item,
  )
  return acceptAction({ ...state, visits, coins: state.coins + visit.coins })
}
