import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { InfoCard } from '@/components/InfoCard'
import { Icon } from '@/components/ui/Icon'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { addDays, getStartOfDate, type LocalDate } from '@/domain/calendar'
import { getQuizStreak } from '@/domain/quiz'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0]
const FILL_CLASSES = { correct: 'bg-primary', wrong: 'bg-primary-tint', unanswered: 'bg-inset' }

function StreakDay({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const { t } = useTranslation('quiz')
  const { formatWeekday, formatNarrowWeekday } = useFormatters()
  const attempt = useGame((game) => game.quizAttempts.find((item) => item.date === date))
  const answeredStatus = attempt?.correct ? 'correct' : 'wrong'
  const status = attempt ? answeredStatus : 'unanswered'
  const timestampMs = getStartOfDate(date)
  return (
    <View
      accessible
      aria-label={t(`streak.day.${status}`, { weekday: formatWeekday(timestampMs) })}
      className="flex-1 items-center gap-1"
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${FILL_CLASSES[status]} ${isToday ? 'border-2 border-primary' : ''}`}
      >
        {status === 'correct' && <Icon name="check" size={18} color="onAccent" />}
        {status === 'wrong' && <Icon name="eco" size={18} color="primary" />}
      </View>
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isToday ? 'foreground' : 'muted'}
      >
        {formatNarrowWeekday(timestampMs)}
      </Text>
    </View>
  )
}

export function StreakCard(): ReactElement {
  const { t } = useTranslation('quiz')
  const today = useGame((game) => game.clock.latestDate)
  const streak = useGame(getQuizStreak)
  return (
    <InfoCard
      picture={<IconCircle name="local-fire-department" accent="feed" size={44} />}
      title={streak > 0 ? t('streak.title', { count: streak }) : t('streak.empty')}
      message={t('streak.hint')}
    >
      <View testID="quiz-streak" className="flex-row">
        {DAY_OFFSETS.map((offset) => (
          <StreakDay key={offset} date={addDays(today, offset)} isToday={offset === 0} />
        ))}
      </View>
    </InfoCard>
  )
}
