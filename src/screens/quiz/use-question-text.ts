import type { ParseKeys } from 'i18next'
import { useTranslation } from 'react-i18next'
import type { QuizQuestion } from '@/content/quiz'

type QuestionTextKey =
  QuizQuestion['questionKey' | 'explanationKey'] | QuizQuestion['optionKeys'][number]

/** Returns a translator for the keys of quiz.json, whose ids are typed only as `string`. */
export function useQuestionText(): (key: QuestionTextKey) => string {
  const { t } = useTranslation('questions')
  return (key) => t(key as ParseKeys<'questions'>)
}
