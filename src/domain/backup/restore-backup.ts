import type { GameState } from '../game-state'
import type { Save } from '../journal'
import { PAUSED_INDEFINITELY } from '../pause'
import type { Plant } from '../plant'
import { clampPlantTimestamps } from '../plant-timestamps'
import { refreshLight } from '../room-layout'
import type { Backup } from './backup-schema'
import { mergeLedgers } from './merge-ledgers'

/**
 * The save that importing `backup` over `device` gives. The time since the export is not simulated:
 * plants resume at `device.clock.now`. History keeps its dates, except that none is in the future.
 */
export function restoreBackup(backup: Backup, device: GameState): Save {
  const { clock } = device
  const { progress } = backup
  const isPlayDateInFuture = progress.lastPlayDate > clock.latestDate
  const ledgers = mergeLedgers(backup, device)
  const clampRow = <Row extends { at: number }>(row: Row): Row =>
    row.at > clock.now ? { ...row, at: clock.now } : row

  const state: GameState = {
    ...ledgers,
    clock,
    plants: new Map(),
    room: backup.room,
    celebrations: backup.celebrations,
    settings: { ...device.settings, ...backup.settings },
    ownedItems: backup.ownedItems.map((item) => ({
      ...item,
      acquiredAt: Math.min(item.acquiredAt, clock.now),
    })),
    visits: ledgers.visits.map(clampRow),
    progress: isPlayDateInFuture ? { ...progress, lastPlayDate: clock.latestDate } : progress,
    pausedUntil: restorePause(backup, clock.now),
  }

  function resumePlant(plant: Plant): Plant {
    const clampedPlant = clampPlantTimestamps(plant, clock.now)
    if (plant.status !== 'active' || plant.lastTickAt === clock.now) return clampedPlant
    return refreshLight(state, { ...clampedPlant, lastTickAt: clock.now })
  }

  const plants = new Map(backup.plants.map((plant) => [plant.id, resumePlant(plant)]))
  return { state: { ...state, plants }, journal: backup.journal.map(clampRow) }
}

/** A pause keeps its end date. If the export is in the future, it keeps its remaining duration. */
function restorePause({ pausedUntil, exportedAt }: Backup, now: number): number | null {
  if (pausedUntil === null || pausedUntil === PAUSED_INDEFINITELY || exportedAt <= now) {
    return pausedUntil
  }
  return pausedUntil > exportedAt ? now + pausedUntil - exportedAt : null
}
