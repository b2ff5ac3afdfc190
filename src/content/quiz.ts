import * as v from 'valibot'
import quizData from './quiz.json'

/** A key in the `questions` translation namespace, in the form `<id>.<field>`. */
function createKeySchema<Field extends string>(
  ...fields: Field[]
): v.GenericSchema<`${string}.${Field}`> {
  return v.custom<`${string}.${Field}`>(
    (key) => typeof key === 'string' && fields.some((field) => key.endsWith(`.${field}`)),
  )
}

const optionKeySchema = createKeySchema('a', 'b', 'c', 'd')

const quizQuestionSchema = v.object({
  /** Stored in saved quiz attempts, so it must stay stable across releases. */
  id: v.pipe(v.string(), v.nonEmpty()),
  questionKey: createKeySchema('question'),
  optionKeys: v.strictTuple([optionKeySchema, optionKeySchema, optionKeySchema, optionKeySchema]),
  /** Index into `optionKeys`. */
  correctIndex: v.picklist([0, 1, 2, 3]),
  explanationKey: createKeySchema('explanation'),
})
export type QuizQuestion = v.InferOutput<typeof quizQuestionSchema>

export const QUIZ_QUESTIONS: readonly QuizQuestion[] = v.parse(
  v.array(quizQuestionSchema),
  quizData,
)

const questionsById = new Map(QUIZ_QUESTIONS.map((question) => [question.id, question]))

/** Returns `undefined` when `questionId` is not bundled, as can occur in an imported backup. */
export function getQuizQuestion(questionId: string): QuizQuestion | undefined {
  return questionsById.get(questionId)
}
