import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'

/**
 * Warns that the plant dies in `deathInMs` without care. It replaces `GrowthProgress`, and its
 * negative margins give both the same layout height, so the care buttons keep their position.
 */
export function DangerBanner({ deathInMs }: { deathInMs: number }): ReactElement {
  const { t } = useTranslation('plant')
  const { formatTimeUntil } = useFormatters()
  return (
    <View
      accessible
      testID="danger-banner"
      className="-mt-1.5 -mb-1 flex-row items-center gap-2 rounded-md bg-danger-tint px-2.5 py-1"
    >
      <PixelIcon name="hourglass" size={32} />
      <View className="flex-1">
        <Text variant="label" weight="bold" color="danger">
          {t('outlook.dangerTitle')}
        </Text>
        <Text variant="caption">
          {t('outlook.dangerMessage', { timeUntil: formatTimeUntil(deathInMs) })}
        </Text>
      </View>
    </View>
  )
}
