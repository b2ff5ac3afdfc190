import { createTestState } from '@test/factories'
import { getTodaysQuestion } from '@/domain/quiz'
import type { Shot } from '../shot'
import { createPresses } from '../steps'

const route = '/quiz'
const { correctIndex } = getTodaysQuestion(createTestState())
const correctOptionId = `quiz-option-${correctIndex}`
const wrongOptionId = `quiz-option-${correctIndex === 0 ? 1 : 0}`

export const shots: Shot[] = [
  { name: 'question', scenario: 'quiz-streak', route },
  { name: 'correct', scenario: 'showcase', route, prepare: createPresses(correctOptionId) },
  { name: 'wrong', scenario: 'showcase', route, prepare: createPresses(wrongOptionId) },
  {
    name: 'countdown',
    scenario: 'quiz-streak',
    route,
    prepare: createPresses('quiz-option-0', 'tab-settings', 'tab-quiz'),
  },
]
