import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { Button } from '@/components/ui/Button'
import { DialogPanel } from '@/components/ui/DialogPanel'
import { ModalTransition } from '@/components/ui/ModalTransition'
import { useHardwareBack } from '@/components/use-hardware-back'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

interface WriteFailureDialogProps {
  onRetry(): void
  onDismiss(): void
}

/** An overlay and not a modal, because it must also cover a sheet that is open. */
export function WriteFailureDialog({ onRetry, onDismiss }: WriteFailureDialogProps): ReactElement {
  const { t } = useTranslation()
  const title = t('errors.write.title')
  useHardwareBack(true, onDismiss)
  useEffect(() => announceMessage(title), [title])

  return (
    <ModalTransition isOpen placement="center" onClose={onDismiss}>
      <DialogPanel
        picture={<PixelIcon name="cracked-pot" size={96} />}
        title={title}
        message={t('errors.write.message')}
      >
        <Button label={t('buttons.retry')} icon="refresh" onPress={onRetry} />
        <Button label={t('buttons.notNow')} variant="ghost" onPress={onDismiss} />
      </DialogPanel>
    </ModalTransition>
  )
}
