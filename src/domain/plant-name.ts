import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme'

/** Counted in graphemes, so an emoji sequence is one character. */
export const MAX_NAME_LENGTH = 20

/** Fits 20 of the longest emoji sequences, and refuses unbounded runs of combining marks. */
const MAX_NAME_CODE_UNITS = 400

const WHITESPACE_RUN = /\p{White_Space}+/gu
/** Invisible characters that no script or emoji needs. Joiners and variation selectors stay. */
const REMOVABLE_CHARACTER =
  /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00AD\u200B\u2060\u2800\u3164\uFEFF\uFFA0]/gu
const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{M}]/u

export type NameRefusalReason = 'blankName' | 'nameTooLong'
export type PlantNameResult = { ok: true; name: string } | { ok: false; reason: NameRefusalReason }

function normalizeName(input: string): string {
  return input
    .replace(WHITESPACE_RUN, ' ')
    .replace(REMOVABLE_CHARACTER, '')
    .replace(WHITESPACE_RUN, ' ')
    .trim()
    .normalize('NFC')
}

/** The length of `input` that `parsePlantName` compares with `MAX_NAME_LENGTH`. */
export function countNameCharacters(input: string): number {
  return countGraphemes(normalizeName(input))
}

/** Reduces `input` to one trimmed line of 1 to `MAX_NAME_LENGTH` characters, or refuses it. */
export function parsePlantName(input: string): PlantNameResult {
  const name = normalizeName(input)
  if (!VISIBLE_CHARACTER.test(name)) return { ok: false, reason: 'blankName' }
  if (name.length > MAX_NAME_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH) {
    return { ok: false, reason: 'nameTooLong' }
  }
  return { ok: true, name }
}

/** Applies `formatName` to the longest prefix of `parentName` that gives a valid name. */
export function createCuttingName(
  parentName: string,
  formatName: (parentName: string) => string,
): string {
  const graphemes = collectGraphemes(parentName)
  for (let length = graphemes.length; length > 0; length--) {
    const result = parsePlantName(formatName(graphemes.slice(0, length).join('')))
    if (result.ok) return result.name
  }
  return parentName
}
