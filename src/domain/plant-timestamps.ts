import type { Plant } from './plant'

/** Returns `plant` with no timestamp later than `now`. */
export function clampPlantTimestamps(plant: Plant, now: number): Plant {
  const clampTime = (timestampMs: number): number => Math.min(timestampMs, now)
  return {
    ...plant,
    createdAt: clampTime(plant.createdAt),
    lastTickAt: clampTime(plant.lastTickAt),
    lastCuttingAt: plant.lastCuttingAt === null ? null : clampTime(plant.lastCuttingAt),
    endedAt: plant.endedAt === null ? null : clampTime(plant.endedAt),
    infestations: plant.infestations.map((infestation) => ({
      ...infestation,
      startedAt: clampTime(infestation.startedAt),
    })),
  }
}
