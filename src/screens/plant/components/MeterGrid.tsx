import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { METER_STYLES } from '@/components/care-styles'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { IconCircle } from '@/components/ui/IconCircle'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { DISPLAYED_METERS, type DisplayedMeter, getMeterReading } from '@/domain/meter-readings'
import type { Plant } from '@/domain/plant'
import { MeterTile, POSITION_ICONS } from './MeterTile'
import { MeterTrack } from './MeterTrack'

/** The six meters. Pressing one opens its explanation. */
export function MeterGrid({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const [explainedMeter, setExplainedMeter] = useState<DisplayedMeter | null>(null)
  const sheetMeter = explainedMeter ?? 'health'
  const reading = getMeterReading(plant, sheetMeter)
  const { icon, accent } = METER_STYLES[sheetMeter]
  return (
    <View className="flex-row flex-wrap gap-2">
      {DISPLAYED_METERS.map((meter) => (
        <MeterTile
          key={meter}
          meter={meter}
          reading={getMeterReading(plant, meter)}
          onPress={setExplainedMeter}
        />
      ))}
      <Sheet
        isVisible={explainedMeter !== null}
        onClose={() => setExplainedMeter(null)}
        title={t(`common:meters.${sheetMeter}`)}
      >
        <Card radius="row" className="gap-3">
          <View className="flex-row flex-wrap items-center gap-3">
            <IconCircle name={icon} accent={accent} size={44} />
            <Text variant="display" className="grow">
              {reading.value}
            </Text>
            <Badge
              size="large"
              label={t(`meters.status.${reading.position}`)}
              icon={POSITION_ICONS[reading.position]}
              accent={reading.position === 'comfortable' ? 'primary' : 'danger'}
            />
          </View>
          <MeterTrack reading={reading} accent={accent} />
          <Text variant="label" color="muted">
            {t('meters.band', { ...reading.band })}
          </Text>
        </Card>
        <Text className="px-1 pb-2">{t(`meters.explanations.${sheetMeter}`)}</Text>
      </Sheet>
    </View>
  )
}
