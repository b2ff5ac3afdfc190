import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics'
import type { FeedbackEvent, FeedbackPlayer } from '../services'

const HAPTICS: Record<FeedbackEvent, () => Promise<void>> = {
  water: () => impactAsync(ImpactFeedbackStyle.Medium),
  mist: () => impactAsync(ImpactFeedbackStyle.Soft),
  feed: () => impactAsync(ImpactFeedbackStyle.Light),
  wipe: () => selectionAsync(),
  treat: () => impactAsync(ImpactFeedbackStyle.Rigid),
  repot: () => impactAsync(ImpactFeedbackStyle.Heavy),
  move: () => impactAsync(ImpactFeedbackStyle.Light),
  cutting: () => notificationAsync(NotificationFeedbackType.Success),
  coins: () => notificationAsync(NotificationFeedbackType.Success),
  growth: () => notificationAsync(NotificationFeedbackType.Success),
  quizCorrect: () => notificationAsync(NotificationFeedbackType.Success),
  quizWrong: () => notificationAsync(NotificationFeedbackType.Warning),
  pet: () => impactAsync(ImpactFeedbackStyle.Soft),
  visitor: () => impactAsync(ImpactFeedbackStyle.Soft),
}

export const deviceHaptics: FeedbackPlayer = {
  play(event: FeedbackEvent): void {
    HAPTICS[event]().catch(console.warn)
  },
}
