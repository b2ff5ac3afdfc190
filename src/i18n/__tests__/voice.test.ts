import { MOODS, PERSONALITIES, type Personality } from '@/domain/plant'
import voice from '../locales/en/voice.json'

const LINES_PER_MOOD = 3
const MAX_LINE_LENGTH = 65

function getMoodLines(personality: Personality): string[] {
  return MOODS.flatMap((mood) => Object.values(voice[personality].mood[mood]))
}

describe.each(PERSONALITIES)('the %s voice', (personality) => {
  test.each(MOODS)('has three distinct lines for the %s mood', (mood) => {
    const lines = voice[personality].mood[mood]

    expect(Object.keys(lines)).toEqual(['line1', 'line2', 'line3'])
    expect(new Set(Object.values(lines)).size).toBe(LINES_PER_MOOD)
  })

  test(`has no mood line that is blank or longer than ${MAX_LINE_LENGTH} characters`, () => {
    const invalidLines = getMoodLines(personality).filter(
      (line) => line.trim() === '' || line.length > MAX_LINE_LENGTH,
    )

    expect(invalidLines).toEqual([])
  })

  test('has no interpolation placeholder', () => {
    expect(JSON.stringify(voice[personality])).not.toContain('{{')
  })
})

test('no mood line is shared between moods or personalities', () => {
  const lines = PERSONALITIES.flatMap(getMoodLines)

  expect(new Set(lines).size).toBe(PERSONALITIES.length * MOODS.length * LINES_PER_MOOD)
})
