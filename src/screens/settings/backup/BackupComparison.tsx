import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useColumnCount } from '@/components/use-column-count'
import type { Backup } from '@/domain/backup/backup-schema'
import { mergeLedgers } from '@/domain/backup/merge-ledgers'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { SaveSummary } from './SaveSummary'

/** What `backup` holds, beside the save that it would replace. */
export function BackupComparison({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('backup')
  const isStacked = useColumnCount() === 1
  const game = useGame((state) => state)
  const keptCoins = mergeLedgers(backup, game).coins - backup.coins

  return (
    <>
      <View className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
        <SaveSummary
          testID="backup-summary"
          title={t('preview.backup')}
          accent="primary"
          plants={backup.plants}
          coins={backup.coins}
          itemCount={backup.ownedItems.length}
        />
        <SaveSummary
          testID="device-summary"
          title={t('preview.device')}
          plants={[...game.plants.values()]}
          coins={game.coins}
          itemCount={game.ownedItems.length}
        />
      </View>
      <View className="flex-row items-center gap-3 px-1">
        <Icon name="schedule" size={20} color="primary" />
        <Text variant="label" className="flex-1">
          {t('preview.resume')}
        </Text>
      </View>
      {keptCoins > 0 && (
        <View className="flex-row items-center gap-3 px-1">
          <PixelIcon name="coin" size={20} />
          <Text variant="label" className="flex-1">
            {t('preview.keptCoins', { count: keptCoins })}
          </Text>
        </View>
      )}
    </>
  )
}
