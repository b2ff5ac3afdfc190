import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { QuizQuestion } from '@/content/quiz'
import { useQuestionText } from '../use-question-text'

function AnswerRow({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactElement {
  const { t } = useTranslation('quiz')
  const color = isCorrect ? 'primary' : 'warning'
  return (
    <Animated.View entering={FadeInDown.duration(240)}>
      <View
        accessible
        testID={isCorrect ? 'quiz-correct-answer' : 'quiz-wrong-answer'}
        className={`flex-row items-center gap-3 rounded-md px-3 py-2 ${isCorrect ? 'bg-primary-tint' : 'bg-warning-tint'}`}
      >
        <Icon name={isCorrect ? 'check-circle' : 'cancel'} size={28} color={color} />
        <View className="flex-1">
          <Text variant="caption" weight="bold" color={color}>
            {t(isCorrect ? 'result.correctOption' : 'result.chosenOption')}
          </Text>
          <Text weight="medium">{text}</Text>
        </View>
      </View>
    </Animated.View>
  )
}

interface AnswerReviewProps {
  question: QuizQuestion
  chosenIndex: number
}

export function AnswerReview({ question, chosenIndex }: AnswerReviewProps): ReactElement {
  const getText = useQuestionText()
  const chosenKey = question.optionKeys[chosenIndex]
  const correctKey = question.optionKeys[question.correctIndex]
  return (
    <View className="gap-2">
      <Text weight="bold" className="mb-1">
        {getText(question.questionKey)}
      </Text>
      {chosenKey && chosenKey !== correctKey && (
        <AnswerRow text={getText(chosenKey)} isCorrect={false} />
      )}
      <AnswerRow text={getText(correctKey)} isCorrect />
    </View>
  )
}
