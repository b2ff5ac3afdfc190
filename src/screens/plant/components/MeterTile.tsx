import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { METER_STYLES } from '@/components/care-styles'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { DisplayedMeter, MeterReading } from '@/domain/meter-readings'
import { useTheme } from '@/theme/theme-context'
import { MeterTrack } from './MeterTrack'

/** Two tiles share a row until the player's text size makes one wider than this. */
const MIN_WIDTH = 128

export const POSITION_ICONS = {
  low: 'arrow-downward',
  comfortable: 'check',
  high: 'arrow-upward',
} as const

interface MeterTileProps {
  meter: DisplayedMeter
  reading: MeterReading
  onPress(meter: DisplayedMeter): void
}

function MeterTileView({ meter, reading, onPress }: MeterTileProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const { colors, shadows } = useTheme()
  const { fontScale, width } = useWindowDimensions()
  const { icon, accent } = METER_STYLES[meter]
  const { value, band, position } = reading
  const isComfortable = position === 'comfortable'
  const name = t(`common:meters.${meter}`)
  return (
    <Pressable
      role="button"
      aria-label={t('meters.label', {
        meter: name,
        value,
        status: t(`meters.status.${position}`),
        ...band,
      })}
      accessibilityHint={t('meters.hint')}
      testID={`meter-${meter}`}
      onPress={() => onPress(meter)}
      className="min-w-[45%] grow gap-0.5 rounded-[20px] border-2 bg-card px-2 py-1 active:opacity-70"
      style={[
        shadows.card,
        {
          flexBasis: MIN_WIDTH * fontScale,
          borderColor: isComfortable ? colors.card : colors.danger,
        },
      ]}
    >
      <View className="flex-row items-center gap-1">
        {width >= 360 && <Icon name={icon} size={16} color={accent} />}
        <Text
          variant={width < 380 ? 'caption' : 'label'}
          weight="medium"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {name}
        </Text>
        <View className="flex-row items-center">
          {!isComfortable && <Icon name={POSITION_ICONS[position]} size={14} color="danger" />}
          <Text variant="label" weight="bold" color={isComfortable ? 'foreground' : 'danger'}>
            {value}
          </Text>
        </View>
      </View>
      <MeterTrack reading={reading} accent={accent} />
    </Pressable>
  )
}

/** A care action changes one meter, so the other tiles skip rendering. */
export const MeterTile = memo(
  MeterTileView,
  (previous, next) =>
    previous.meter === next.meter &&
    previous.onPress === next.onPress &&
    previous.reading.value === next.reading.value &&
    previous.reading.position === next.reading.position &&
    previous.reading.band === next.reading.band,
)
