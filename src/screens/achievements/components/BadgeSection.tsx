import { type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { type AchievementProgress, getAchievementProgress } from '@/domain/achievements'
import { useGame } from '@/store/game-context'
import { AchievementRow } from './AchievementRow'
import { SummaryCard } from './SummaryCard'

const STATUS_ORDER = ['claimable', 'locked', 'claimed'] as const

function getSortedIds(entries: readonly AchievementProgress[]): string[] {
  return STATUS_ORDER.flatMap((status) =>
    entries.filter((entry) => entry.status === status).map(({ achievement }) => achievement.id),
  )
}

export function BadgeSection(): ReactElement {
  const state = useGame(
    useShallow(({ progress, quizAttempts, ownedItems, visits }) => ({
      progress,
      quizAttempts,
      ownedItems,
      visits,
    })),
  )
  const entries = useMemo(() => getAchievementProgress(state), [state])
  // The order is fixed on mount: otherwise a double tap would claim the row that moved up.
  const [sortedIds] = useState(() => getSortedIds(entries))
  const sortedEntries = sortedIds.flatMap(
    (id) => entries.find(({ achievement }) => achievement.id === id) ?? [],
  )
  const earnedCount = entries.filter(({ status }) => status !== 'locked').length

  return (
    <>
      <SummaryCard
        icon="trophy"
        totals={[{ textKey: 'earned', value: earnedCount, target: entries.length }]}
      />
      <View className="gap-3">
        {sortedEntries.map((entry) => (
          <AchievementRow key={entry.achievement.id} {...entry} />
        ))}
      </View>
    </>
  )
}
