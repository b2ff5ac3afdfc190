import { useIsFocused } from 'expo-router'
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from 'react'
import { Modal } from 'react-native'
import { ThemeScope } from '@/theme/theme-context'
import { EXIT_TIMING, ModalTransition } from './ModalTransition'
import {
  MODAL_HANDOFF_MS,
  ModalQueueProvider,
  useModalQueue,
  useParentModalQueue,
} from './modal-queue'

export interface ModalControlProps {
  isVisible: boolean
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose(): void
  /** Called once the modal has left the screen: the time to navigate or to open a system picker. */
  onClosed?(): void
}

interface ModalLayerProps extends ModalControlProps {
  placement: 'bottom' | 'center'
  children: ReactNode
}

/** The backdrop, motion and queueing that sheets and dialogs share. */
export function ModalLayer({
  isVisible,
  onClose,
  onClosed,
  placement,
  children,
}: ModalLayerProps): ReactElement | null {
  const id = useId()
  const { activeId, enqueueModal, urgentOverlay, isOpen: isParentOpen } = useParentModalQueue()
  // An alert can open another screen over this one. The modal then waits for the player's return.
  const isFocused = useIsFocused()
  const isRequested = isVisible && isParentOpen && isFocused
  const isOpen = isRequested && activeId === id
  const childQueue = useModalQueue(isOpen, urgentOverlay)

  // The last content stays mounted through the exit animation.
  const [content, setContent] = useState<ReactNode>(null)
  if (isOpen && content !== children) setContent(children)
  const isMounted = content !== null

  const isQueued = isRequested || isMounted
  useEffect(() => (isQueued ? enqueueModal(id) : undefined), [isQueued, enqueueModal, id])

  const unmountContent = useEffectEvent(() => {
    setContent(null)
    if (onClosed && (isFocused || !isVisible)) setTimeout(onClosed, MODAL_HANDOFF_MS)
  })
  // iOS cannot dismiss a modal while it still presents another.
  const isExiting = isMounted && !isOpen && childQueue.activeId === undefined
  useEffect(() => {
    if (!isExiting) return
    const timeout = setTimeout(() => unmountContent(), EXIT_TIMING.duration)
    return () => clearTimeout(timeout)
  }, [isExiting])

  if (!isMounted) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => onClose()}
    >
      <ThemeScope>
        <ModalQueueProvider queue={childQueue}>
          <ModalTransition isOpen={isOpen} placement={placement} onClose={onClose}>
            {content}
          </ModalTransition>
        </ModalQueueProvider>
      </ThemeScope>
    </Modal>
  )
}
