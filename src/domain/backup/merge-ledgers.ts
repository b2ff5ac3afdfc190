import type { GameState, Purchase, QuizAttempt, Visit } from '../game-state'
import { findTonightsVisit } from '../night-garden'
import { findTodaysAttempt } from '../quiz'
import type { Backup } from './backup-schema'

type Ledgers = Pick<GameState, 'coins' | 'purchases' | 'quizAttempts' | 'visits'>

interface MergedRows<Row> {
  rows: readonly Row[]
  /** Coins that the rows have paid, and that the backup's balance does not include. */
  addedCoins: number
}

/**
 * Adds to `backup` what an import must not undo: the device's purchases, today's quiz attempt and
 * tonight's visit, with their coins. The balance starts from the backup's and not the device's, so
 * a repeated import gives the same balance.
 */
export function mergeLedgers(backup: Backup, device: GameState): Ledgers {
  const purchases = mergePurchases(backup.purchases, device.purchases)
  const attempts = mergeTodaysAttempt(backup.quizAttempts, findTodaysAttempt(device))
  const visits = mergeTonightsVisit(backup.visits, findTonightsVisit(device))
  return {
    coins: backup.coins + purchases.addedCoins + attempts.addedCoins + visits.addedCoins,
    purchases: purchases.rows,
    quizAttempts: attempts.rows,
    visits: visits.rows,
  }
}

/** The device's row takes precedence, unless only the backup has granted that purchase. */
function mergePurchases(
  backupRows: readonly Purchase[],
  deviceRows: readonly Purchase[],
): MergedRows<Purchase> {
  const rowsById = new Map(deviceRows.map((row) => [row.id, row]))
  const deviceRowsByTxId = new Map(deviceRows.map((row) => [row.storeTxId, row]))
  deviceRowsByTxId.delete(null)

  for (const row of backupRows) {
    const match = deviceRowsByTxId.get(row.storeTxId) ?? rowsById.get(row.id)
    if (!match) {
      rowsById.set(row.id, row)
    } else if (row.storeTxId && match.storeTxId && row.storeTxId !== match.storeTxId) {
      // Two devices settled one pending row with different transactions, and both were paid for.
      rowsById.set(row.storeTxId, { ...row, id: row.storeTxId })
    } else if (row.status === 'granted' && match.status !== 'granted') {
      rowsById.set(match.id, { ...row, id: match.id, storeTxId: row.storeTxId ?? match.storeTxId })
    }
  }
  const rows = [...rowsById.values()]
  return { rows, addedCoins: Math.max(0, sumGrantedCoins(rows) - sumGrantedCoins(backupRows)) }
}

function sumGrantedCoins(purchases: readonly Purchase[]): number {
  return purchases.reduce((sum, { status, coins }) => sum + (status === 'granted' ? coins : 0), 0)
}

function mergeTodaysAttempt(
  backupRows: readonly QuizAttempt[],
  attempt: QuizAttempt | undefined,
): MergedRows<QuizAttempt> {
  if (!attempt) return { rows: backupRows, addedCoins: 0 }
  if (!backupRows.some(({ date }) => date === attempt.date)) {
    return { rows: [...backupRows, attempt], addedCoins: attempt.coinsAwarded }
  }
  return {
    rows: backupRows.map((row) => (row.date === attempt.date ? attempt : row)),
    addedCoins: 0,
  }
}

function mergeTonightsVisit(
  backupRows: readonly Visit[],
  visit: Visit | undefined,
): MergedRows<Visit> {
  if (!visit) return { rows: backupRows, addedCoins: 0 }
  const match = backupRows.find(({ nightDate }) => nightDate === visit.nightDate)
  if (match && (match.isCollected || !visit.isCollected)) return { rows: backupRows, addedCoins: 0 }
  return {
    rows: [...backupRows.filter((row) => row !== match && row.id !== visit.id), visit],
    addedCoins: visit.isCollected ? visit.coins : 0,
  }
}
