import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { InfoCard } from '@/components/InfoCard'
import { Card } from '@/components/ui/Card'
import { getQuizQuestion } from '@/content/quiz'
import type { QuizAttempt } from '@/domain/game-state'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useQuestionText } from '../use-question-text'
import { AnswerReview } from './AnswerReview'
import { Countdown } from './Countdown'
import { MascotCard } from './MascotCard'

interface AttemptViewProps {
  attempt: QuizAttempt
  /** Shows the question with its answers. Without it, the countdown replaces them. */
  isReviewing: boolean
}

export function AttemptView({ attempt, isReviewing }: AttemptViewProps): ReactElement {
  const { t } = useTranslation('quiz')
  const getText = useQuestionText()
  const question = getQuizQuestion(attempt.questionId)
  const coinText = t('result.earned', { count: attempt.coinsAwarded })
  const explanationCard = question && (
    <InfoCard
      accent="gold"
      picture={<PixelIcon name="quiz-book" size={48} />}
      title={t('result.explanationTitle')}
      message={getText(question.explanationKey)}
    />
  )

  if (!isReviewing || !question) {
    return (
      <>
        <MascotCard title={t('done')} coinText={coinText} mood="thriving">
          <Countdown />
        </MascotCard>
        {explanationCard}
      </>
    )
  }
  return (
    <>
      <MascotCard
        title={t(attempt.correct ? 'result.correct' : 'result.wrong')}
        titleColor={attempt.correct ? 'primary' : 'warning'}
        coinText={coinText}
        mood={attempt.correct ? 'blooming' : 'recovering'}
      >
        <AnswerReview question={question} chosenIndex={attempt.chosenIndex} />
      </MascotCard>
      {explanationCard}
      <Card radius="row">
        <Countdown />
      </Card>
    </>
  )
}
