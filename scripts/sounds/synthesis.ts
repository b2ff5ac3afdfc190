const SAMPLE_RATE = 22050

/** Mono samples that begin `startSeconds` into the mix. */
export type Voice = { startSeconds: number; samples: number[] }

type VoiceOptions = { startSeconds: number; durationSeconds: number; gain?: number }

type ToneOptions = VoiceOptions & {
  /** Frequencies in hertz, interpolated at equal intervals across the duration. */
  frequencies: number[]
  /** Pairs of frequency ratio and amplitude. */
  partials?: [number, number][]
  attackSeconds?: number
  decayRate?: number
}

type NoiseOptions = VoiceOptions & {
  /** Band-pass centre frequencies in hertz, below a sixth of `SAMPLE_RATE` for filter stability. */
  frequencies: number[]
  attackSeconds?: number
  decayRate?: number
}

function interpolateValues(values: number[], progress: number): number {
  const position = progress * (values.length - 1)
  const lower = values[Math.floor(position)] ?? 0
  const upper = values[Math.ceil(position)] ?? 0
  return lower + (upper - lower) * (position % 1)
}

/** The envelope is zero at both ends, so a voice adds no discontinuity to the mix. */
function getEnvelope(progress: number, attackFraction: number, decayRate: number): number {
  const attack = Math.sin((Math.min(1, progress / attackFraction) * Math.PI) / 2) ** 2
  const release = Math.sin((Math.min(1, (1 - progress) / 0.3) * Math.PI) / 2) ** 2
  return attack * release * Math.exp(-decayRate * progress)
}

export function createTone(options: ToneOptions): Voice {
  const { startSeconds, durationSeconds, frequencies, gain = 1 } = options
  const { partials = [[1, 1]], attackSeconds = 0.006, decayRate = 4 } = options
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE)
  let phase = 0
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const progress = index / (sampleCount - 1)
    phase += (2 * Math.PI * interpolateValues(frequencies, progress)) / SAMPLE_RATE
    const wave = partials.reduce(
      (sum, [ratio, amplitude]) =>
        sum + amplitude * Math.sin(phase * ratio) * Math.exp(-(ratio - 1) * progress),
      0,
    )
    return wave * gain * getEnvelope(progress, attackSeconds / durationSeconds, decayRate)
  })
  return { startSeconds, samples }
}

/** Seeded white noise through a state-variable band-pass filter and a one-pole low-pass filter. */
export function createNoise(options: NoiseOptions): Voice {
  const { startSeconds, durationSeconds, frequencies, gain = 1 } = options
  const { attackSeconds = 0.02, decayRate = 1 } = options
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE)
  let seed = 7919 + Math.round(startSeconds * 100003)
  let lowPass = 0
  let bandPass = 0
  let smoothed = 0
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const progress = index / (sampleCount - 1)
    const coefficient =
      2 * Math.sin((Math.PI * interpolateValues(frequencies, progress)) / SAMPLE_RATE)
    seed = (seed * 48271) % 2147483647
    lowPass += coefficient * bandPass
    bandPass += coefficient * (seed / 1073741823 - 1 - lowPass - 0.7 * bandPass)
    smoothed += 0.5 * (bandPass - smoothed)
    return smoothed * gain * getEnvelope(progress, attackSeconds / durationSeconds, decayRate)
  })
  return { startSeconds, samples }
}

/** Sums `voices` and normalises the result to `peakAmplitude`. */
export function mixVoices(voices: Voice[], peakAmplitude: number): number[] {
  const mix: number[] = []
  for (const { startSeconds, samples } of voices) {
    const offset = Math.round(startSeconds * SAMPLE_RATE)
    samples.forEach((sample, index) => {
      mix[offset + index] = (mix[offset + index] ?? 0) + sample
    })
  }
  const samples = Array.from(mix, (sample) => sample ?? 0)
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
  return samples.map((sample) => (sample / peak) * peakAmplitude)
}

/** Encodes `samples` in the range -1 to 1 as a 16-bit mono PCM WAV file. */
export function encodeWav(samples: number[]): Buffer {
  const buffer = Buffer.alloc(44 + samples.length * 2)
  buffer.write('RIFF', 0)
  buffer.writeUInt32LE(buffer.length - 8, 4)
  buffer.write('WAVEfmt ', 8)
  buffer.writeUInt32LE(16, 16) // Format chunk length
  buffer.writeUInt16LE(1, 20) // PCM
  buffer.writeUInt16LE(1, 22) // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24)
  buffer.writeUInt32LE(SAMPLE_RATE * 2, 28) // Byte rate
  buffer.writeUInt16LE(2, 32) // Block alignment
  buffer.writeUInt16LE(16, 34) // Bits per sample
  buffer.write('data', 36)
  buffer.writeUInt32LE(samples.length * 2, 40)
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * 32767), 44 + index * 2)
  })
  return buffer
}
