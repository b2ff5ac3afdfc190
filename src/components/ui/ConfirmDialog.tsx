import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Dialog } from './Dialog'
import type { IconName } from './Icon'
import { IconCircle } from './IconCircle'

interface ConfirmDialogProps {
  isVisible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  icon?: IconName
  /** A picture in place of `icon`. */
  picture?: ReactNode
  isDestructive?: boolean
  onConfirm(): void
  onCancel(): void
  onClosed?(): void
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  icon,
  picture,
  isDestructive = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  const accent = isDestructive ? 'danger' : 'primary'
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      picture={icon ? <IconCircle name={icon} accent={accent} size={64} /> : picture}
    >
      <Button label={confirmLabel} variant={accent} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('buttons.cancel')} variant="ghost" onPress={onCancel} />
    </Dialog>
  )
}
