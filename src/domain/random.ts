/** Entropy for actions. The simulation never uses it: its draws are seeded. */
export interface RandomSource {
  createId(): string
  /** A uniform value in [0, 1). */
  getRandom(): number
}

/** The 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  }
  return hash
}

/** A uniform value in [0, 1) that depends only on `seed` and `index` (the SplitMix32 mixer). */
export function getSeededRandom(seed: number, index: number): number {
  let value = (seed + Math.imul(index + 1, 0x9e3779b9)) | 0
  value = Math.imul(value ^ (value >>> 16), 0x21f0aaad)
  value = Math.imul(value ^ (value >>> 15), 0x735a2d97)
  return ((value ^ (value >>> 15)) >>> 0) / 2 ** 32
}

/** The element of the non-empty `options` that `random`, in [0, 1), selects. */
export function pickOption<Option>(options: readonly Option[], random: number): Option {
  return options[Math.floor(random * options.length)] as Option
}
