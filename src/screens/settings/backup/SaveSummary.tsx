import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import type { Accent } from '@/theme/color-names'

const MAX_SPRITE_COUNT = 3
const SPRITE_SIZE = 64
const ICON_SIZE = 16

interface SaveSummaryProps {
  title: string
  accent?: Accent
  plants: readonly Plant[]
  coins: number
  itemCount: number
  testID: string
}

export function SaveSummary({
  title,
  accent,
  plants,
  coins,
  itemCount,
  testID,
}: SaveSummaryProps): ReactElement {
  const { t } = useTranslation(['backup', 'common'])
  const shelfPlants = plants.filter(({ status }) => status !== 'departed')
  const activePlants = shelfPlants.filter(({ status }) => status === 'active')
  const shownPlants = activePlants.length > 0 ? activePlants : shelfPlants

  return (
    <Card accent={accent} radius="row" isPadded={false} className="flex-1">
      <View accessible testID={testID} className="flex-1 gap-1 p-3">
        <Text variant="label" weight="bold" className="grow text-center">
          {title}
        </Text>
        <View className="mb-1">
          <View className="flex-row justify-center px-2">
            {shownPlants.slice(0, MAX_SPRITE_COUNT).map((plant) => (
              <View key={plant.id} className="flex-1 items-center">
                <PlantSprite appearance={getAppearance(plant)} size={SPRITE_SIZE} />
              </View>
            ))}
            {shelfPlants.length === 0 && <View style={{ height: SPRITE_SIZE }} />}
          </View>
          <View className="h-1.5 rounded-full bg-wood" />
        </View>
        <SummaryLine
          icon={<Icon name="eco" size={ICON_SIZE} color="primary" />}
          text={t('preview.plants', { count: shelfPlants.length })}
        />
        <SummaryLine
          icon={<PixelIcon name="coin" size={ICON_SIZE} />}
          text={t('common:coins.amount', { count: coins })}
        />
        <SummaryLine
          icon={<Icon name="shopping-bag" size={ICON_SIZE} color="feed" />}
          text={t('preview.items', { count: itemCount })}
        />
      </View>
    </Card>
  )
}

function SummaryLine({ icon, text }: { icon: ReactNode; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {icon}
      <Text variant="label" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
