import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CoinBalance } from '@/components/CoinBalance'
import { BackHeader } from '@/components/ui/BackHeader'
import { Card } from '@/components/ui/Card'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useColumnCount } from '@/components/use-column-count'
import { SPECIES_IDS, type SpeciesId, STARTER_SPECIES_ID } from '@/content/species'
import { getAdoptionPrice, isSpeciesUnlocked } from '@/domain/adoption'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { LockedSpeciesDialog } from './components/LockedSpeciesDialog'
import { SpeciesCard } from './components/SpeciesCard'

export function AdoptScreen(): ReactElement {
  const { t } = useTranslation('adopt')
  const columnCount = useColumnCount()
  const ownedItems = useGame((game) => game.ownedItems)
  const isFirstAdoption = useGame((game) => game.progress.counters.adoptions === 0)
  const isStarterFree = useGame((game) => getAdoptionPrice(game, STARTER_SPECIES_ID) === 0)
  // `speciesId` outlives `isVisible`, because the dialog navigates with it after its exit.
  const [lockDialog, setLockDialog] = useState<{ speciesId: SpeciesId; isVisible: boolean }>()

  const renderSection = (isLocked: boolean): ReactElement | null => {
    const speciesIds = SPECIES_IDS.filter(
      (speciesId) => isSpeciesUnlocked({ ownedItems }, speciesId) !== isLocked,
    )
    if (speciesIds.length === 0) return null
    return (
      <View className="gap-1">
        <Text role="heading" variant="heading" className="px-1">
          {t(isLocked ? 'sections.locked' : 'sections.available')}
        </Text>
        <View className="-mx-1.5 flex-row flex-wrap">
          {speciesIds.map((speciesId) => (
            <View
              key={speciesId}
              className="p-1.5"
              style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
            >
              <SpeciesCard
                speciesId={speciesId}
                isLocked={isLocked}
                onPress={() =>
                  isLocked
                    ? setLockDialog({ speciesId, isVisible: true })
                    : router.navigate(`/adopt/${speciesId}`)
                }
              />
            </View>
          ))}
        </View>
      </View>
    )
  }

  return (
    <Screen
      header={
        <BackHeader title={t('title')}>
          <CoinBalance />
        </BackHeader>
      }
    >
      {isStarterFree && (
        <Card
          accent="gold"
          radius="row"
          isPadded={false}
          className="flex-row items-center gap-3 px-4 py-2"
        >
          <PixelIcon name="seed-packet" size={48} />
          <Text variant="label" weight="medium" className="flex-1">
            {t(isFirstAdoption ? 'firstIsFree' : 'starterIsFree')}
          </Text>
        </Card>
      )}
      {renderSection(false)}
      {renderSection(true)}
      {lockDialog && (
        <LockedSpeciesDialog
          {...lockDialog}
          onClose={() => setLockDialog({ ...lockDialog, isVisible: false })}
        />
      )}
    </Screen>
  )
}
