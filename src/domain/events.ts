import type { CareType, Pest, Plant } from './plant'

export type EventType =
  | 'adopted'
  | 'rescued'
  | 'propagated'
  | 'grew'
  | 'died'
  | 'departed'
  | 'bloomed'
  | 'cuttingTaken'
  | 'pestAppeared'
  | 'pestRemoved'
  | 'rootRotStarted'
  | 'rootRotCured'
  | 'nibbled'
  | 'cared'
  | 'careUndone'

/** Something that happened to a plant. It feeds the journal, summaries and lifetime records. */
export interface GameEvent {
  type: EventType
  at: number
  /** The plant as it was just after the event. */
  plant: Plant
  /** Set on `cared` and `careUndone`. */
  careType?: CareType
  /** Set on `pestAppeared`, `pestRemoved` and a `cared` of type `treat`. */
  pest?: Pest
}
