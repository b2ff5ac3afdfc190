import { useFocusEffect } from 'expo-router'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { dismissToast, showToast } from '@/components/ui/toast'
import { type CareUndo, UNDO_WINDOW_MS, undoCare } from '@/domain/care-actions'
import { useDispatch } from '@/store/game-context'

interface UndoOffer {
  offerUndo(undo: CareUndo): void
  withdrawUndo(): void
}

/** Offers to undo an overshoot until `UNDO_WINDOW_MS` passes or the screen loses focus. */
export function useUndoOffer(onUndone: () => void): UndoOffer {
  const { t } = useTranslation(['plant', 'common'])
  const dispatch = useDispatch()
  const offer = useRef<{ undo: CareUndo; expiryTimeout: ReturnType<typeof setTimeout> }>(null)

  const withdrawUndo = useCallback((): void => {
    if (offer.current === null) return
    clearTimeout(offer.current.expiryTimeout)
    offer.current = null
    dismissToast()
  }, [])
  useFocusEffect(useCallback(() => withdrawUndo, [withdrawUndo]))

  function applyUndo(undo: CareUndo): void {
    // A double tap can arrive before the toast has gone.
    if (offer.current?.undo !== undo) return
    withdrawUndo()
    dispatch(undoCare, undo, () => {
      announceMessage(t('results.undone'))
      onUndone()
    })
  }

  /** Repeated overshoots of one kind are undone together. */
  function offerUndo(latestUndo: CareUndo): void {
    const pendingUndo = offer.current?.undo
    const undo =
      pendingUndo?.careType === latestUndo.careType
        ? { ...pendingUndo, careTimes: [...latestUndo.careTimes, ...pendingUndo.careTimes] }
        : latestUndo
    withdrawUndo()
    offer.current = { undo, expiryTimeout: setTimeout(withdrawUndo, UNDO_WINDOW_MS) }
    showToast(t(`overshoot.${undo.careType}`), {
      icon: 'warning',
      action: { label: t('common:buttons.undo'), onPress: () => applyUndo(undo) },
    })
  }

  return { offerUndo, withdrawUndo }
}
