import { LANGUAGES, type Language } from '@/content/languages'
import { QUIZ_QUESTIONS, type QuizQuestion } from '@/content/quiz'

const OPTION_COUNT = 4
const LENGTH_RANKS = [
  { rankName: 'shortest', lengthRank: 0 },
  { rankName: 'second shortest', lengthRank: 1 },
  { rankName: 'second longest', lengthRank: 2 },
  { rankName: 'longest', lengthRank: 3 },
]
// Random guessing scores 0.25.
const MIN_SCORE = 0.17
const MAX_SCORE = 0.33

type QuestionTable = Record<string, Record<string, string>>

/** Reads the table directly, because i18next would replace a missing option with English. */
function getOptionTexts(language: Language, question: QuizQuestion): string[] {
  const table: QuestionTable = require(`../locales/${language}/questions.json`)
  return question.optionKeys.map((key) => {
    const text = table[question.id]?.[key.slice(`${question.id}.`.length)]
    if (!text) throw new Error(`Missing text for key "${key}" in language "${language}"`)
    return text
  })
}

/** Expected score of choosing the option at `lengthRank` (0 is shortest), ties at random. */
function getLengthRankScore(
  language: Language,
  question: QuizQuestion,
  lengthRank: number,
): number {
  const lengths = getOptionTexts(language, question).map((text) => text.length)
  const chosenLength = [...lengths].sort((left, right) => left - right)[lengthRank]
  if (lengths[question.correctIndex] !== chosenLength) return 0
  return 1 / lengths.filter((length) => length === chosenLength).length
}

describe.each(LANGUAGES)('the %s quiz options', (language) => {
  test('are distinct within every question', () => {
    const invalidQuestionIds = QUIZ_QUESTIONS.filter(
      (question) => new Set(getOptionTexts(language, question)).size !== OPTION_COUNT,
    ).map(({ id }) => id)

    expect(invalidQuestionIds).toEqual([])
  })

  test.each(LENGTH_RANKS)(
    `score between ${MIN_SCORE} and ${MAX_SCORE} when the $rankName is always chosen`,
    ({ lengthRank }) => {
      const totalScore = QUIZ_QUESTIONS.reduce(
        (sum, question) => sum + getLengthRankScore(language, question, lengthRank),
        0,
      )
      const meanScore = totalScore / QUIZ_QUESTIONS.length

      expect(meanScore).toBeGreaterThanOrEqual(MIN_SCORE)
      expect(meanScore).toBeLessThanOrEqual(MAX_SCORE)
    },
  )
})
