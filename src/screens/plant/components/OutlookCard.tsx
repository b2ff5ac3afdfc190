import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CARE_STYLES } from '@/components/care-styles'
import { Card } from '@/components/ui/Card'
import { IconCircle } from '@/components/ui/IconCircle'
import { Text } from '@/components/ui/Text'
import { DAY_MS } from '@/domain/calendar'
import type { Forecast } from '@/domain/simulation/forecast'
import { useFormatters } from '@/i18n/formatters'

/** Further ahead, a weekday could be mistaken for today. */
const MAX_WEEKDAY_LEAD_MS = 6 * DAY_MS

interface OutlookCardProps {
  forecast: Forecast
  dryAirAt: number | null
  now: number
}

/** When the plant next needs misting, water and food. */
export function OutlookCard({ forecast, dryAirAt, now }: OutlookCardProps): ReactElement | null {
  const { t } = useTranslation('plant')
  const { formatTimeUntil, formatWeekday } = useFormatters()
  const needs = [
    { need: 'dryAir', at: dryAirAt, ...CARE_STYLES.mist },
    { need: 'thirst', at: forecast.thirstAt, ...CARE_STYLES.water },
    { need: 'hunger', at: forecast.hungerAt, ...CARE_STYLES.feed },
  ] as const
  if (needs.every(({ at }) => at === null)) return null

  function describeNeed(need: 'dryAir' | 'thirst' | 'hunger', at: number): string {
    const leadMs = at - now
    if (need === 'dryAir') return t('outlook.dryAir', { timeUntil: formatTimeUntil(leadMs) })
    return leadMs >= DAY_MS && leadMs < MAX_WEEKDAY_LEAD_MS
      ? t(`outlook.${need}.onWeekday`, { weekday: formatWeekday(at) })
      : t(`outlook.${need}.relative`, { timeUntil: formatTimeUntil(leadMs) })
  }

  return (
    <Card radius="row" className="gap-2">
      <Text role="heading" weight="bold">
        {t('outlook.title')}
      </Text>
      {needs.map(
        ({ need, at, icon, accent }) =>
          at !== null && (
            <View key={need} className="flex-row items-center gap-2.5">
              <IconCircle name={icon} accent={accent} size={28} />
              <Text variant="label" weight="medium" className="flex-1">
                {describeNeed(need, at)}
              </Text>
            </View>
          ),
      )}
    </Card>
  )
}
