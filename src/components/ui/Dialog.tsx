import type { ReactElement } from 'react'
import { DialogPanel, type DialogPanelProps } from './DialogPanel'
import { type ModalControlProps, ModalLayer } from './ModalLayer'

export function Dialog({
  isVisible,
  onClose,
  onClosed,
  ...panelProps
}: ModalControlProps & DialogPanelProps): ReactElement {
  return (
    <ModalLayer placement="center" isVisible={isVisible} onClose={onClose} onClosed={onClosed}>
      <DialogPanel {...panelProps} />
    </ModalLayer>
  )
}
