import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast'
import type { Backup } from '@/domain/backup/backup-schema'
import { useFormatters } from '@/i18n/formatters'
import { useServices } from '@/services/services-context'
import { importBackup } from '@/store/backup'
import { useGameStore } from '@/store/game-context'
import { BackupComparison } from './BackupComparison'
import { waitForPaint } from './wait-for-paint'

interface RestoreSheetProps {
  backup: Backup | null
  onClose(): void
}

export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const { formatLongDate, formatTime } = useFormatters()
  const store = useGameStore()
  const services = useServices()
  const [status, setStatus] = useState<'idle' | 'restoring' | 'failed'>('idle')
  const hasRestored = useRef(false)

  async function confirmRestore(): Promise<void> {
    if (!backup) return
    setStatus('restoring')
    await waitForPaint()
    hasRestored.current = importBackup(store, services, backup)
    if (hasRestored.current) return onClose()
    setStatus('failed')
    announceMessage(t('common:errors.write.message'))
  }

  // The toast waits for the sheet to close, by which time `t` has the backup's language.
  function finishRestore(): void {
    if (hasRestored.current) showToast(t('import.done'), { icon: 'check-circle' })
    hasRestored.current = false
    setStatus('idle')
  }

  const buttonLabels = {
    idle: t('preview.confirm'),
    restoring: t('preview.busy'),
    failed: t('common:buttons.retry'),
  }
  const savedAt = backup?.exportedAt ?? 0
  return (
    <Sheet
      isVisible={backup !== null}
      onClose={() => status !== 'restoring' && onClose()}
      onClosed={finishRestore}
      title={t('preview.title')}
      subtitle={t('preview.savedAt', { date: formatLongDate(savedAt), time: formatTime(savedAt) })}
    >
      {backup && <BackupComparison backup={backup} />}
      <Text
        variant="label"
        weight="medium"
        color={status === 'failed' ? 'danger' : 'foreground'}
        className="text-center"
      >
        {status === 'failed' ? t('common:errors.write.message') : t('preview.warning')}
      </Text>
      <Button
        testID="backup-confirm"
        variant="danger"
        label={buttonLabels[status]}
        isLoading={status === 'restoring'}
        onPress={confirmRestore}
      />
    </Sheet>
  )
}
