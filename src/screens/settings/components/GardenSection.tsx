import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'

export function GardenSection(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <RowGroup>
      <ListRow
        icon="emoji-events"
        accent="gold"
        title={t('garden.achievements')}
        subtitle={t('garden.achievementsSummary')}
        onPress={() => router.navigate('/achievements')}
      />
      <ListRow
        icon="spa"
        accent="wipe"
        title={t('garden.memorial')}
        subtitle={t('garden.memorialSummary')}
        onPress={() => router.navigate('/memorial')}
      />
    </RowGroup>
  )
}
