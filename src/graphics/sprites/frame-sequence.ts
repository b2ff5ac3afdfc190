/** A looping animation: sheet frame indices, each shown for `frameDurationMs`. */
export type FrameSequence = { frameIndices: readonly number[]; frameDurationMs: number }

export function getFrameIndex(sequence: FrameSequence, timeMs: number): number {
  'worklet'
  const { frameIndices, frameDurationMs } = sequence
  return frameIndices[Math.floor(timeMs / frameDurationMs) % frameIndices.length] ?? 0
}
