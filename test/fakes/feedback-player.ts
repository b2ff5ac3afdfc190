import type { FeedbackEvent, FeedbackPlayer } from '@/services/services'

export interface FakeFeedbackPlayer extends FeedbackPlayer {
  playedEvents: FeedbackEvent[]
}

export function createFakeFeedbackPlayer(): FakeFeedbackPlayer {
  const playedEvents: FeedbackEvent[] = []
  return {
    playedEvents,
    play(event: FeedbackEvent): void {
      playedEvents.push(event)
    },
  }
}
