import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MINUTE_MS } from '@/domain/calendar'
import type { CareUndo } from '@/domain/care-actions'
import { getMood } from '@/domain/mood'
import type { CareType, Plant } from '@/domain/plant'
import { hashText } from '@/domain/random'
import { useAbsence, useGame } from '@/store/game-context'

const REMARK_MS = 5000
/** How long after an adoption or a return the plant still remarks on it. */
const ARRIVAL_WINDOW_MS = 2 * MINUTE_MS

/** The key, under a personality, of a line that replaces the mood line for `REMARK_MS`. */
type Remark =
  `thanks.${CareType | 'cutting'}` | `tooMuch.${CareUndo['careType']}` | `greeting.line${1 | 2}`

export interface Speech {
  text: string
  /** Null returns to the mood line at once. */
  setRemark(remark: Remark | null): void
  /** Moves to another line for the present mood. */
  advanceLine(): void
}

export function useSpeech(plant: Plant): Speech {
  const { t } = useTranslation('voice')
  const absence = useAbsence()
  const now = useGame((game) => game.clock.now)
  // Each remark is a new object, so that a repeated one restarts the timeout.
  const [remark, setRemark] = useState<{ key: Remark } | null>(null)
  const [tapCount, setTapCount] = useState(0)
  const [hasInteracted, setHasInteracted] = useState(false)
  const seed = Math.abs(hashText(plant.id))

  const isGreetingDue =
    absence !== null &&
    plant.createdAt <= absence.startedAt &&
    now - absence.endedAt < ARRIVAL_WINDOW_MS
  // `absence` also changes when its summary closes, which restarts the greeting timeout.
  useEffect(() => {
    if (!absence || !isGreetingDue) return
    setRemark({ key: (seed + absence.endedAt) % 2 === 0 ? 'greeting.line1' : 'greeting.line2' })
  }, [absence, isGreetingDue, seed])

  useEffect(() => {
    if (!remark) return
    const timeout = setTimeout(() => setRemark(null), REMARK_MS)
    return () => clearTimeout(timeout)
  }, [remark])

  function getText(): string {
    const { personality, status } = plant
    if (status === 'departed') return t(`${personality}.goodbye`)
    if (status === 'active' && remark) return t(`${personality}.${remark.key}`)
    const mood = getMood(plant)
    const isNew = !hasInteracted && now - plant.createdAt < ARRIVAL_WINDOW_MS
    if (isNew && mood === 'content') return t(`${personality}.hello`)
    const lineNumber = (((seed + tapCount) % 3) + 1) as 1 | 2 | 3
    return t(`${personality}.mood.${mood}.line${lineNumber}`)
  }

  function replaceRemark(key: Remark | null): void {
    setHasInteracted(true)
    setRemark(key && { key })
  }

  return {
    text: getText(),
    setRemark: replaceRemark,
    advanceLine(): void {
      replaceRemark(null)
      setTapCount((count) => count + 1)
    },
  }
}
