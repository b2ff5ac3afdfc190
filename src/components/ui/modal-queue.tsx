import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react'
import { View } from 'react-native'

/** The delay between the dismissal of one modal and the next presentation, which iOS requires. */
export const MODAL_HANDOFF_MS = 50

/** iOS presents one modal at a time from each window or modal, so siblings wait in a queue. */
interface ModalQueue {
  activeId: string | undefined
  /** False while the modal that owns this queue is closing. */
  isOpen: boolean
  /** Covers the topmost surface, whichever modal that is. It cannot wait in the queue. */
  urgentOverlay: ReactNode
  /** Returns the function that removes `id` from the queue. */
  enqueueModal(id: string): () => void
}

const ModalQueueContext = createContext<ModalQueue | null>(null)

export function useParentModalQueue(): ModalQueue {
  const queue = useContext(ModalQueueContext)
  if (!queue) throw new Error('A Sheet or Dialog requires a ModalHost ancestor')
  return queue
}

export function useModalQueue(isOpen: boolean, urgentOverlay: ReactNode): ModalQueue {
  const [entries, setEntries] = useState<readonly { id: string }[]>([])
  const enqueueModal = useCallback((id: string) => {
    const entry = { id }
    setEntries((current) => [...current, entry])
    return () => {
      setTimeout(
        () => setEntries((current) => current.filter((other) => other !== entry)),
        MODAL_HANDOFF_MS,
      )
    }
  }, [])
  const activeId = entries[0]?.id
  return useMemo(
    () => ({ activeId, isOpen, urgentOverlay, enqueueModal }),
    [activeId, isOpen, urgentOverlay, enqueueModal],
  )
}

export function ModalQueueProvider({
  queue,
  children,
}: {
  queue: ModalQueue
  children: ReactNode
}): ReactElement {
  const overlay = queue.isOpen && queue.activeId === undefined ? queue.urgentOverlay : null
  return (
    <ModalQueueContext value={queue}>
      <View aria-hidden={Boolean(overlay)} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlay}
    </ModalQueueContext>
  )
}

interface ModalHostProps {
  urgentOverlay?: ReactNode
  children: ReactNode
}

export function ModalHost({ urgentOverlay, children }: ModalHostProps): ReactElement {
  const queue = useModalQueue(true, urgentOverlay)
  return <ModalQueueProvider queue={queue}>{children}</ModalQueueProvider>
}
