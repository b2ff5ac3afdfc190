import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { showToast } from '@/components/ui/toast'
import type { Backup } from '@/domain/backup/backup-schema'
import { useServices } from '@/services/services-context'
import { exportBackup, pickBackup } from '@/store/backup'
import { useGameStore } from '@/store/game-context'
import { useTheme } from '@/theme/theme-context'
import { type BackupRefusal, RefusalDialog, type Transfer } from './RefusalDialog'
import { RestoreSheet } from './RestoreSheet'
import { waitForPaint } from './wait-for-paint'

export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup')
  const { colors } = useTheme()
  const store = useGameStore()
  const services = useServices()
  const [activeTransfer, setActiveTransfer] = useState<Transfer | null>(null)
  const [backup, setBackup] = useState<Backup | null>(null)
  const [refusal, setRefusal] = useState<BackupRefusal | null>(null)
  // A second tap can arrive before `activeTransfer` renders.
  const isBusy = useRef(false)

  async function runExport(): Promise<void> {
    await waitForPaint()
    const result = await exportBackup(store, services)
    if (!result.ok) setRefusal(result)
    else if (result.omittedEntryCount > 0) showToast(t('export.shortened'), { icon: 'info' })
  }

  async function runImport(): Promise<void> {
    const result = await pickBackup(services)
    if (result?.ok) setBackup(result.backup)
    else setRefusal(result)
  }

  async function startTransfer(transfer: Transfer): Promise<void> {
    if (isBusy.current) return
    isBusy.current = true
    setActiveTransfer(transfer)
    if (transfer === 'export') announceMessage(t('export.busy'))
    await (transfer === 'export' ? runExport() : runImport())
    isBusy.current = false
    setActiveTransfer(null)
  }

  return (
    <>
      <RowGroup title={t('title')} footer={t('footer')}>
        {(['export', 'import'] as const).map((transfer) => {
          const isActive = transfer === activeTransfer
          return (
            <ListRow
              key={transfer}
              testID={`backup-${transfer}-row`}
              icon={transfer === 'export' ? 'save-alt' : 'settings-backup-restore'}
              accent={transfer === 'export' ? 'primary' : 'water'}
              title={t(`${transfer}.title`)}
              subtitle={t(`${transfer}.${isActive ? 'busy' : 'subtitle'}`)}
              trailing={isActive ? <ActivityIndicator color={colors.primary} /> : undefined}
              onPress={() => startTransfer(transfer)}
            />
          )
        })}
      </RowGroup>
      <RestoreSheet backup={backup} onClose={() => setBackup(null)} />
      <RefusalDialog refusal={refusal} onClose={() => setRefusal(null)} onRetry={startTransfer} />
    </>
  )
}
