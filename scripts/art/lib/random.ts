const MODULUS = 2 ** 32

/** Returns a deterministic generator of numbers in [0, 1) for the integer `seed`. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return (Math.imul(state ^ (state >>> 15), 0x85ebca6b) >>> 0) / MODULUS
  }
}
