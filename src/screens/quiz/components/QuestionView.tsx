import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import {
  answerQuiz,
  CORRECT_ANSWER_COINS,
  getTodaysQuestion,
  WRONG_ANSWER_COINS,
} from '@/domain/quiz'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { useQuestionText } from '../use-question-text'
import { MascotCard } from './MascotCard'
import { OptionButton } from './OptionButton'

export function QuestionView({ onAnswered }: { onAnswered(): void }): ReactElement {
  const { t } = useTranslation('quiz')
  const getText = useQuestionText()
  const question = useGame(getTodaysQuestion)
  const { isShort } = useWindowClass()
  const dispatch = useDispatch()
  const playFeedback = useFeedback()

  function reportResult(isCorrect: boolean): void {
    const explanation = getText(question.explanationKey)
    const answer = getText(question.optionKeys[question.correctIndex])
    playFeedback(isCorrect ? 'quizCorrect' : 'quizWrong')
    announceMessage(
      isCorrect
        ? t('result.correctAnnouncement', { coins: CORRECT_ANSWER_COINS, explanation })
        : t('result.wrongAnnouncement', { coins: WRONG_ANSWER_COINS, explanation, answer }),
    )
  }

  function submitAnswer(chosenIndex: number): void {
    dispatch(answerQuiz, { questionId: question.id, chosenIndex }, () => {
      onAnswered()
      reportResult(chosenIndex === question.correctIndex)
    })
  }

  return (
    <>
      <MascotCard
        title={t('question.title')}
        coinText={t('question.reward', {
          count: CORRECT_ANSWER_COINS,
          consolation: WRONG_ANSWER_COINS,
        })}
        mood="content"
      >
        <Text variant={isShort ? 'body' : 'heading'} weight="bold" testID="quiz-question">
          {getText(question.questionKey)}
        </Text>
      </MascotCard>
      <View className="gap-2">
        {question.optionKeys.map((optionKey, index) => (
          <OptionButton
            key={optionKey}
            index={index}
            label={getText(optionKey)}
            onPress={() => submitAnswer(index)}
          />
        ))}
      </View>
    </>
  )
}
