import { createNoise, createTone, type Voice } from './synthesis'

// Melodic effects share the C major pentatonic scale, so overlapping effects stay consonant.
const NOTE = {
  E4: 330,
  G4: 392,
  C5: 523,
  D5: 587,
  E5: 659,
  G5: 784,
  A5: 880,
  C6: 1047,
  E6: 1319,
  G6: 1568,
  A6: 1760,
}

function createMarimbaNote(startSeconds: number, frequency: number, durationSeconds = 0.25): Voice {
  return createTone({
    startSeconds,
    durationSeconds,
    frequencies: [frequency],
    partials: [
      [1, 1],
      [4, 0.18],
    ],
  })
}

function createChime(startSeconds: number, frequency: number, durationSeconds = 0.35): Voice {
  return createTone({
    startSeconds,
    durationSeconds,
    frequencies: [frequency],
    partials: [
      [1, 1],
      [2, 0.3],
      [3.01, 0.1],
    ],
    gain: 0.5,
  })
}

function createSweep(startSeconds: number, frequencies: number[], durationSeconds = 0.09): Voice {
  return createTone({ startSeconds, durationSeconds, frequencies, decayRate: 2.5, gain: 0.7 })
}

function createImpact(startSeconds: number, frequency: number, gain = 1): Voice {
  return createNoise({
    startSeconds,
    durationSeconds: 0.05,
    frequencies: [frequency],
    attackSeconds: 0.004,
    decayRate: 4,
    gain,
  })
}

function createSwish(startSeconds: number, frequencies: number[], durationSeconds = 0.18): Voice {
  return createNoise({
    startSeconds,
    durationSeconds,
    frequencies,
    attackSeconds: durationSeconds / 3,
    gain: 0.8,
  })
}

export const SOUND_EFFECTS: Record<string, Voice[]> = {
  water: [
    createSwish(0, [700, 1100, 800], 0.75),
    ...[420, 560, 470, 680, 540, 760, 880].map((frequency, index) =>
      createSweep(0.04 + index * 0.09 + (index % 3) * 0.012, [frequency, frequency * 1.7]),
    ),
  ],
  mist: [0, 0.24].map((startSeconds) =>
    createNoise({ startSeconds, durationSeconds: 0.3, frequencies: [2800, 3500], decayRate: 3 }),
  ),
  feed: [
    ...[0, 0.05, 0.08, 0.14, 0.17, 0.22, 0.29, 0.36].map((startSeconds, index) =>
      createImpact(startSeconds, 1800 + ((index * 700) % 1500), 1.8),
    ),
    createMarimbaNote(0.34, NOTE.G5, 0.2),
  ],
  wipe: [
    createSwish(0, [900, 2000]),
    createSwish(0.18, [2000, 1000]),
    createChime(0.34, NOTE.A6, 0.28),
  ],
  treat: [
    createSweep(0, [900, 450]),
    createSweep(0.1, [1100, 550]),
    createMarimbaNote(0.22, NOTE.E5),
    createMarimbaNote(0.32, NOTE.A5),
  ],
  repot: [
    createSwish(0, [500, 1100]),
    createSwish(0.17, [600, 1300]),
    createSweep(0.36, [280, 170], 0.12),
    createMarimbaNote(0.44, NOTE.C5, 0.22),
  ],
  move: [createSwish(0, [500, 1200]), createSweep(0.16, [380, 260], 0.12), createImpact(0.16, 900)],
  cutting: [
    createImpact(0, 3000, 2),
    createImpact(0.08, 2300, 3),
    createSweep(0.2, [NOTE.D5, NOTE.A5], 0.18),
  ],
  coins: [
    createChime(0, NOTE.C6, 0.2),
    createChime(0.07, NOTE.E6, 0.2),
    createChime(0.14, NOTE.A6),
  ],
  growth: [
    ...[NOTE.C5, NOTE.E5, NOTE.G5, NOTE.A5].map((frequency, index) =>
      createMarimbaNote(index * 0.1, frequency, 0.3),
    ),
    ...[NOTE.G5, NOTE.C6, NOTE.E6].map((frequency, index) =>
      createChime(0.42 + index * 0.02, frequency, 0.55),
    ),
  ],
  'quiz-correct': [
    createMarimbaNote(0, NOTE.E5),
    createMarimbaNote(0.09, NOTE.G5),
    createMarimbaNote(0.18, NOTE.C6, 0.35),
  ],
  'quiz-wrong': [createMarimbaNote(0, NOTE.G4), createMarimbaNote(0.15, NOTE.E4, 0.3)],
  pet: [
    createSweep(0, [480, 620], 0.08),
    createTone({
      startSeconds: 0.08,
      durationSeconds: 0.3,
      frequencies: [560, 820, 860, 700],
      partials: [
        [1, 1],
        [2, 0.35],
        [3, 0.15],
      ],
      attackSeconds: 0.05,
      decayRate: 1.5,
    }),
  ],
  visitor: [NOTE.A5, NOTE.E6, NOTE.C6, NOTE.G6, NOTE.A6].map((frequency, index) =>
    createChime(index * 0.12, frequency, 0.5),
  ),
}
