import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { METER_STYLES } from '@/components/care-styles'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { Species } from '@/content/species'
import { getComfortBands } from '@/domain/comfort'
import { Section } from './Section'

const MIN_TILE_WIDTH = 128

export function GameNeeds({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'common'])
  const { fontScale } = useWindowDimensions()
  const needs = [
    {
      ...METER_STYLES.moisture,
      title: t('common:meters.moisture'),
      text: t('game.water', { count: Math.round(species.waterEvery / 24) }),
    },
    {
      ...METER_STYLES.humidity,
      title: t('common:meters.humidity'),
      text: t('game.humidity', { ...getComfortBands(species.id).humidity }),
    },
    {
      ...METER_STYLES.nutrients,
      title: t('common:meters.nutrients'),
      text: t('game.feed', { count: species.feedEvery }),
    },
    {
      ...METER_STYLES.light,
      title: t('common:meters.light'),
      text: t(`game.light.${species.lightNeed}`),
    },
    {
      icon: 'trending-up',
      accent: 'primary',
      title: t('game.growthTitle'),
      text: t('game.growth', { count: species.growthRate }),
    },
    {
      icon: 'local-florist',
      accent: 'health',
      title: t('game.bloomTitle'),
      text: t(species.canBloom ? 'game.canBloom' : 'game.cannotBloom'),
    },
  ] as const

  return (
    <Section title={t('game.title')}>
      <View className="flex-row flex-wrap gap-2">
        {needs.map(({ icon, accent, title, text }) => (
          <View
            key={icon}
            accessible
            className="min-w-[45%] grow"
            style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
          >
            <Card radius="row" isPadded={false} className="grow gap-1 px-3.5 py-3">
              <View className="flex-row items-center gap-1.5">
                <Icon name={icon} size={18} color={accent} />
                <Text variant="label" weight="bold" className="flex-1">
                  {title}
                </Text>
              </View>
              <Text variant="label" color="muted">
                {text}
              </Text>
            </Card>
          </View>
        ))}
      </View>
    </Section>
  )
}
