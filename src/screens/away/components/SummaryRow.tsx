import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { EVENT_STYLES } from '@/components/event-styles'
import { ListRow } from '@/components/ui/ListRow'
import { useWindowClass } from '@/components/use-window-class'
import { getAppearance } from '@/domain/appearance'
import type { SummaryGroup } from '@/domain/away-summary'
import { PlantSprite } from '@/graphics/plant/PlantSprite'

const WIDE_WINDOW_WIDTH = 520

export function SummaryRow({ group }: { group: SummaryGroup }): ReactElement {
  const { t } = useTranslation('away')
  const { width, fontScale } = useWindowDimensions()
  const { isNarrow } = useWindowClass()
  const { type, plantCount, samplePlants } = group

  function formatNames(): string {
    const [first = '', second = '', third = ''] = samplePlants.map(({ name }) => name)
    if (plantCount === 1) return first
    if (plantCount === 2) return t('names.pair', { first, second })
    if (plantCount === 3) return t('names.triple', { first, second, third })
    return t('names.overflow', { first, second, count: plantCount - 2 })
  }

  const sprites = (
    <View className="-my-2 flex-row">
      {samplePlants
        .slice(0, width / fontScale >= WIDE_WINDOW_WIDTH ? undefined : 1)
        .map((plant) => (
          <PlantSprite key={plant.id} appearance={getAppearance(plant)} size={64} />
        ))}
    </View>
  )

  return (
    <ListRow
      testID={`away-group-${type}`}
      title={t(`groups.${type}`)}
      subtitle={formatNames()}
      {...(isNarrow ? { leading: sprites } : { ...EVENT_STYLES[type], trailing: sprites })}
    />
  )
}
