import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { METER_STYLES } from '@/components/care-styles'
import { Card } from '@/components/ui/Card'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { HEALTH_BAND } from '@/domain/comfort'
import type { Plant } from '@/domain/plant'
import { HEALTH_HISTORY_DAYS } from '@/domain/simulation/health'
import { useFormatters } from '@/i18n/formatters'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

/** Each bar's offset from the end of the values, from -15 to -1. */
const BAR_OFFSETS = Array.from(
  { length: HEALTH_HISTORY_DAYS + 1 },
  (_, index) => index - HEALTH_HISTORY_DAYS - 1,
)

/** Above this font scale the heading needs the icon's width. */
const MAX_ICON_FONT_SCALE = 1.3

function getBarColor(health: number, isLatest: boolean): ColorName {
  if (health < HEALTH_BAND.min) return 'health'
  return isLatest ? 'primary' : 'leaf'
}

/** One bar for each recorded day, and a last one for the current health. */
export function HealthChart({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['journal', 'common'])
  const { formatNumber } = useFormatters()
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const history = plant.healthHistory.map(Math.round)
  const latest = Math.round(plant.health)
  const values = [...history, latest]
  const isActive = plant.status === 'active'
  const hasHistory = history.length > 0

  return (
    <Card
      testID="health-chart"
      className="gap-3"
      accessibilityLabel={
        hasHistory
          ? t('chart.label', { values: history.join(', '), latest })
          : t('chart.youngLabel', { latest })
      }
    >
      <View className="flex-row items-center gap-3">
        {fontScale <= MAX_ICON_FONT_SCALE && (
          <IconCircle name={METER_STYLES.health.icon} accent={METER_STYLES.health.accent} />
        )}
        <View className="flex-1">
          <Text weight="bold">{t('common:meters.health')}</Text>
          {(hasHistory || isActive) && (
            <Text variant="label" color="muted">
              {hasHistory ? t('chart.range', { count: history.length }) : t('chart.young')}
            </Text>
          )}
        </View>
        <Text variant="display">{formatNumber(latest)}</Text>
      </View>
      <View className="gap-1.5">
        <View className="h-24 flex-row gap-1">
          {BAR_OFFSETS.map((offset) => {
            const health = values[values.length + offset]
            return (
              <View key={offset} className="flex-1 justify-end overflow-hidden rounded-sm bg-inset">
                {health !== undefined && (
                  <View
                    testID="health-bar"
                    className="min-h-1 rounded-sm"
                    style={{
                      height: `${health}%`,
                      backgroundColor: colors[getBarColor(health, offset === -1)],
                    }}
                  />
                )}
              </View>
            )
          })}
        </View>
        <View className="flex-row justify-between gap-3">
          <Text variant="caption" color="muted">
            {t('chart.earlier')}
          </Text>
          <Text variant="caption" weight="bold">
            {t(isActive ? 'chart.now' : 'chart.final')}
          </Text>
        </View>
      </View>
    </Card>
  )
}
