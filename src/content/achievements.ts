/** An achievement unlocks when its `metric` reaches `target`. Metrics are in `domain/achievements`. */
export const ACHIEVEMENTS = [
  { id: 'first-plant', metric: 'adoptions', target: 1, coins: 10 },
  { id: 'first-water', metric: 'waterings', target: 1, coins: 5 },
  { id: 'first-mist', metric: 'mistings', target: 1, coins: 5 },
  { id: 'first-feed', metric: 'feedings', target: 1, coins: 5 },
  { id: 'first-quiz', metric: 'quizAnswers', target: 1, coins: 10 },
  { id: 'three-days', metric: 'playDays', target: 3, coins: 15 },
  { id: 'first-growth', metric: 'stageAdvances', target: 1, coins: 10 },
  { id: 'first-purchase', metric: 'ownedItems', target: 1, coins: 10 },
  { id: 'fully-grown', metric: 'grownSpecies', target: 1, coins: 25 },
  { id: 'first-bloom', metric: 'bloomedSpecies', target: 1, coins: 30 },
  { id: 'first-cutting', metric: 'cuttings', target: 1, coins: 20 },
  { id: 'pest-control', metric: 'pestsRemoved', target: 5, coins: 20 },
  { id: 'root-doctor', metric: 'rootRotCures', target: 1, coins: 20 },
  { id: 'first-rescue', metric: 'rescues', target: 1, coins: 25 },
  { id: 'first-visitor', metric: 'visitorKinds', target: 1, coins: 15 },
  { id: 'five-plants', metric: 'adoptions', target: 5, coins: 25 },
  { id: 'quiz-streak', metric: 'longestQuizStreak', target: 7, coins: 30 },
  { id: 'shiny-leaves', metric: 'wipes', target: 25, coins: 25 },
  { id: 'thirty-days', metric: 'playDays', target: 30, coins: 50 },
  { id: 'rainmaker', metric: 'waterings', target: 100, coins: 50 },
  { id: 'decorator', metric: 'ownedItems', target: 12, coins: 40 },
  { id: 'quiz-scholar', metric: 'correctQuizAnswers', target: 50, coins: 75 },
  { id: 'all-visitors', metric: 'visitorKinds', target: 3, coins: 50 },
  { id: 'five-rescues', metric: 'rescues', target: 5, coins: 75 },
  { id: 'all-blooms', metric: 'bloomedSpecies', target: 8, coins: 100 },
  { id: 'all-species', metric: 'grownSpecies', target: 12, coins: 150 },
] as const

export type Achievement = (typeof ACHIEVEMENTS)[number]
export type AchievementId = Achievement['id']
export type AchievementMetric = Achievement['metric']
