import { getTodaysQuestion } from '@/domain/quiz'
import { createI18n } from '@/i18n/create-i18n'
import { createTestState } from './factories'

interface QuestionText {
  question: string
  correctOption: string
  wrongOption: string
  explanation: string
}

/** The English text of the first question of `createTestState()`. */
export function getQuestionText(): QuestionText {
  const i18n = createI18n('en')
  const getText = (key: string): string => i18n.getResource('en', 'questions', key)
  const { questionKey, optionKeys, correctIndex, explanationKey } = getTodaysQuestion(
    createTestState(),
  )
  return {
    question: getText(questionKey),
    correctOption: getText(optionKeys[correctIndex]),
    wrongOption: getText(optionKeys[correctIndex === 0 ? 1 : 0]),
    explanation: getText(explanationKey),
  }
}
