import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PlantStand } from '@/components/PlantStand'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import { getSpecies, type SpeciesId } from '@/content/species'
import { getAdoptionPrice } from '@/domain/adoption'
import { LAST_STAGE } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { useTraitLabels } from '../use-trait-labels'
import { SpeciesTraits } from './SpeciesTraits'

interface SpeciesCardProps {
  speciesId: SpeciesId
  isLocked: boolean
  onPress(): void
}

export function SpeciesCard({ speciesId, isLocked, onPress }: SpeciesCardProps): ReactElement {
  const { t } = useTranslation(['adopt', 'common', 'species'])
  const { formatNumber } = useFormatters()
  const { isNarrow } = useWindowClass()
  const traitLabels = useTraitLabels(speciesId)
  const price = useGame((game) => getAdoptionPrice(game, speciesId))
  const species = t(`species:${speciesId}.name`)
  const unlockedPriceLabel = price === 0 ? t('free') : t('common:coins.amount', { count: price })
  const priceLabel = isLocked ? t('locked') : unlockedPriceLabel
  const hasCoinPrice = !isLocked && price > 0

  return (
    <Card
      radius="row"
      isPadded={false}
      accessibilityLabel={t('speciesLabel', { species, ...traitLabels, price: priceLabel })}
      testID={`species-card-${speciesId}`}
      onPress={onPress}
      className="grow p-1.5"
    >
      <PlantStand
        appearance={getSpeciesAppearance(speciesId, LAST_STAGE, getSpecies(speciesId).canBloom)}
        isMuted={isLocked}
      />
      <View className={`grow gap-1 py-2 ${isNarrow ? 'px-1' : 'px-2'}`}>
        <Text variant={isNarrow ? 'label' : 'body'} weight="bold">
          {species}
        </Text>
        <SpeciesTraits speciesId={speciesId} isCompact />
      </View>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-[18px] px-2 ${isLocked ? 'bg-inset' : hasCoinPrice ? 'bg-gold-tint' : 'bg-primary'}`}
      >
        {isLocked && <Icon name="lock" size={16} color="muted" />}
        {hasCoinPrice && <PixelIcon name="coin" size={16} />}
        <Text
          variant="label"
          weight="bold"
          color={isLocked || hasCoinPrice ? 'foreground' : 'onAccent'}
          className="shrink"
        >
          {hasCoinPrice ? formatNumber(price) : priceLabel}
        </Text>
      </View>
    </Card>
  )
}
