import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { SECOND_MS, useQuizCountdown } from '../use-quiz-countdown'

/** Formats `durationMs` as `hh:mm:ss`. The hours can exceed 24. */
function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / SECOND_MS)
  return [secondCount / 3600, (secondCount / 60) % 60, secondCount % 60]
    .map((value) => String(Math.floor(value)).padStart(2, '0'))
    .join(':')
}

export function Countdown(): ReactElement {
  const { t } = useTranslation('quiz')
  const { formatTimeUntil } = useFormatters()
  const remainingMs = useQuizCountdown()
  return (
    <View
      accessible
      role="timer"
      aria-label={t('countdown.label', { timeUntil: formatTimeUntil(remainingMs) })}
      className="flex-row items-center gap-3"
    >
      <PixelIcon name="hourglass" size={48} />
      <View className="flex-1">
        <Text variant="label" color="muted">
          {t('countdown.title')}
        </Text>
        <Text variant="display" style={{ fontVariant: ['tabular-nums'] }}>
          {formatCountdown(remainingMs)}
        </Text>
      </View>
    </View>
  )
}
