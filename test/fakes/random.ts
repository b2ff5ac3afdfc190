import type { RandomSource } from '@/domain/random'

const MODULUS = 2 ** 32

export interface FakeRandom extends RandomSource {
  /** `getRandom` returns `values` in order before it resumes the seeded sequence. */
  enqueue(...values: number[]): void
}

/** Sequential UUIDs, and values from a linear congruential generator with a fixed seed. */
export function createFakeRandom(): FakeRandom {
  const queuedValues: number[] = []
  let generatorState = 20_260_415
  let idCount = 0
  return {
    createId(): string {
      idCount += 1
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
    },
    getRandom(): number {
      generatorState = (generatorState * 1_664_525 + 1_013_904_223) % MODULUS
      return queuedValues.shift() ?? generatorState / MODULUS
    },
    enqueue(...values: number[]): void {
      queuedValues.push(...values)
    },
  }
}
