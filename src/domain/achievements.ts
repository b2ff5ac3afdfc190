import {
  ACHIEVEMENTS,
  type Achievement,
  type AchievementId,
  type AchievementMetric,
} from '@/content/achievements'
import { type ActionResult, acceptAction, refuseAction } from './action'
import type { GameState } from './game-state'
import { LAST_STAGE } from './plant'
import { getLongestQuizStreak } from './quiz'

type AchievementState = Pick<GameState, 'progress' | 'quizAttempts' | 'ownedItems' | 'visits'>

export interface AchievementProgress {
  achievement: Achievement
  /** The metric's value, capped at the target. */
  value: number
  status: 'locked' | 'claimable' | 'claimed'
}

export function getMetricValue(state: AchievementState, metric: AchievementMetric): number {
  const { progress, quizAttempts } = state
  switch (metric) {
    case 'playDays':
      return progress.playDayCount
    case 'quizAnswers':
      return quizAttempts.length
    case 'correctQuizAnswers':
      return quizAttempts.filter((attempt) => attempt.correct).length
    case 'longestQuizStreak':
      return getLongestQuizStreak(quizAttempts)
    case 'ownedItems':
      return state.ownedItems.length
    case 'visitorKinds':
      return new Set(state.visits.map((visit) => visit.visitorId)).size
    case 'grownSpecies':
      return Object.values(progress.collection).filter(
        (record) => record.highestStage === LAST_STAGE,
      ).length
    case 'bloomedSpecies':
      return Object.values(progress.collection).filter((record) => record.hasBloomed).length
    default:
      return progress.counters[metric]
  }
}

export function getAchievementProgress(state: AchievementState): AchievementProgress[] {
  return ACHIEVEMENTS.map((achievement) => {
    if (state.progress.claimedAchievementIds.includes(achievement.id)) {
      return { achievement, value: achievement.target, status: 'claimed' }
    }
    const value = Math.min(achievement.target, getMetricValue(state, achievement.metric))
    return { achievement, value, status: value === achievement.target ? 'claimable' : 'locked' }
  })
}

export function claimAchievement(
  state: GameState,
  { achievementId }: { achievementId: AchievementId },
): ActionResult {
  const entry = getAchievementProgress(state).find(
    ({ achievement }) => achievement.id === achievementId,
  )
  if (entry?.status !== 'claimable') {
    return refuseAction(entry?.status === 'claimed' ? 'alreadyDone' : 'notAvailable')
  }
  const claimedAchievementIds = [...state.progress.claimedAchievementIds, achievementId]
  return acceptAction({
    ...state,
    coins: state.coins + entry.achievement.coins,
    progress: { ...state.progress, claimedAchievementIds },
  })
}
