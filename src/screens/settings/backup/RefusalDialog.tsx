import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Text } from '@/components/ui/Text'
import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup-schema'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { ExportRefusal, PickRefusal } from '@/store/backup'

export type Transfer = 'export' | 'import'
export type BackupRefusal = ExportRefusal | PickRefusal

interface RefusalDialogProps {
  refusal: BackupRefusal | null
  onClose(): void
  /** Called once the dialog has left the screen, when a system sheet can open. */
  onRetry(transfer: Transfer): void
}

export function RefusalDialog({ refusal, onClose, onRetry }: RefusalDialogProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const requestedRetry = useRef<Transfer | null>(null)
  const reason = refusal?.reason ?? 'readFailed'
  const field = refusal?.reason === 'invalidField' ? refusal.field : ''
  const isImport = reason !== 'shareFailed' && reason !== 'saveTooLarge'

  function requestRetry(): void {
    requestedRetry.current = isImport ? 'import' : 'export'
    onClose()
  }

  function runRequestedRetry(): void {
    if (requestedRetry.current) onRetry(requestedRetry.current)
    requestedRetry.current = null
  }

  return (
    <Dialog
      isVisible={refusal !== null}
      onClose={onClose}
      onClosed={runRequestedRetry}
      picture={<PixelIcon name={isImport ? 'magnifier' : 'suitcase'} size={96} />}
      title={t(`errors.${reason}.title`)}
      message={t(`errors.${reason}.message`, { field, limit: MAX_BACKUP_MEGABYTES })}
    >
      {isImport && (
        <Text variant="label" weight="medium" className="mb-2 text-center">
          {t('errors.unchanged')}
        </Text>
      )}
      {reason !== 'saveTooLarge' && (
        <Button
          label={isImport ? t('errors.chooseAnother') : t('common:buttons.retry')}
          onPress={requestRetry}
        />
      )}
      <Button label={t('common:buttons.close')} variant="ghost" onPress={onClose} />
    </Dialog>
  )
}
