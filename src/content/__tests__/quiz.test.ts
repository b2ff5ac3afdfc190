import { getQuizQuestion, QUIZ_QUESTIONS, type QuizQuestion } from '@/content/quiz'
import englishQuestions from '@/i18n/locales/en/questions.json'

const OPTION_INDEXES = [0, 1, 2, 3]

const englishTextByKey = new Map(
  Object.entries(englishQuestions).flatMap(([questionId, fields]) =>
    Object.entries(fields).map(([field, text]): [string, string] => [
      `${questionId}.${field}`,
      text,
    ]),
  ),
)

function getEnglishText(key: string): string {
  const text = englishTextByKey.get(key)
  if (!text) throw new Error(`Missing English text for key "${key}"`)
  return text
}

function getTranslationKeys(question: QuizQuestion): string[] {
  return [question.questionKey, ...question.optionKeys, question.explanationKey]
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

describe('QUIZ_QUESTIONS', () => {
  it('contains at least 100 questions', () => {
    expect(QUIZ_QUESTIONS.length).toBeGreaterThanOrEqual(100)
  })

  it('has unique ids', () => {
    expect(new Set(QUIZ_QUESTIONS.map(({ id }) => id)).size).toBe(QUIZ_QUESTIONS.length)
  })

  it('has unique question texts', () => {
    const texts = QUIZ_QUESTIONS.map(({ questionKey }) => getEnglishText(questionKey))
    expect(new Set(texts).size).toBe(QUIZ_QUESTIONS.length)
  })

  it('references every English key exactly once, and no other key', () => {
    expect(QUIZ_QUESTIONS.flatMap(getTranslationKeys).sort()).toEqual(
      [...englishTextByKey.keys()].sort(),
    )
  })

  it.each(OPTION_INDEXES)('has correctIndex %i in about a quarter of questions', (index) => {
    const share = getMean(QUIZ_QUESTIONS.map(({ correctIndex }) => Number(correctIndex === index)))
    expect(share).toBeCloseTo(0.25, 1)
  })
})

describe('getQuizQuestion', () => {
  it('returns the question for each bundled id', () => {
    expect(QUIZ_QUESTIONS.map(({ id }) => getQuizQuestion(id))).toEqual(QUIZ_QUESTIONS)
  })

  it('returns undefined for an unknown id', () => {
    expect(getQuizQuestion('unknownQuestion')).toBeUndefined()
  })
})
