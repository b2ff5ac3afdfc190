import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CoinBalance } from '@/components/CoinBalance'
import { IconButton } from '@/components/ui/IconButton'
import { TitleHeader } from '@/components/ui/TitleHeader'
import type { Season } from '@/domain/calendar'

interface ShelfHeaderProps {
  season: Season
  plantCount: number
}

export function ShelfHeader({ season, plantCount }: ShelfHeaderProps): ReactElement {
  const { t } = useTranslation(['shelf', 'common'])
  const seasonName = t(`common:seasons.${season}`)
  return (
    <TitleHeader
      title={t('title')}
      subtitle={
        plantCount > 0 ? t('subtitle', { season: seasonName, count: plantCount }) : seasonName
      }
    >
      <CoinBalance />
      <IconButton
        icon="nights-stay"
        label={t('nightGarden')}
        testID="shelf-night-garden"
        onPress={() => router.navigate('/night-garden')}
      />
      <IconButton
        icon="add"
        variant="primary"
        label={t('adopt')}
        testID="shelf-adopt"
        onPress={() => router.navigate('/adopt')}
      />
    </TitleHeader>
  )
}
