import { useFocusEffect } from 'expo-router'
import { type ReactElement, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CoinBalance } from '@/components/CoinBalance'
import { Screen } from '@/components/ui/Screen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { findTodaysAttempt } from '@/domain/quiz'
import { useGame } from '@/store/game-context'
import { AttemptView } from './components/AttemptView'
import { QuestionView } from './components/QuestionView'
import { StreakCard } from './components/StreakCard'

export function QuizScreen(): ReactElement {
  const { t } = useTranslation('quiz')
  const attempt = useGame(findTodaysAttempt)
  const [isReviewing, setIsReviewing] = useState(false)
  // A tab stays mounted, so the review of the answer ends on blur.
  useFocusEffect(useCallback(() => () => setIsReviewing(false), []))

  return (
    <Screen
      // The key resets the scroll offset, which brings the result into view.
      key={attempt ? 'attempt' : 'question'}
      header={
        <TitleHeader title={t('title')}>
          <CoinBalance />
        </TitleHeader>
      }
    >
      {attempt ? (
        <AttemptView attempt={attempt} isReviewing={isReviewing} />
      ) : (
        <QuestionView onAnswered={() => setIsReviewing(true)} />
      )}
      <StreakCard />
    </Screen>
  )
}
