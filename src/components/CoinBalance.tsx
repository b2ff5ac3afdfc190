import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { useTheme } from '@/theme/theme-context'
import { Text } from './ui/Text'

/** A pill, or with `isInline` small text for a subtitle. */
export function CoinBalance({ isInline = false }: { isInline?: boolean }): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const { shadows } = useTheme()
  const coins = useGame((state) => state.coins)
  return (
    <View
      accessible
      aria-label={t('coins.balance', { count: coins })}
      testID="coin-balance"
      className={`flex-row items-center ${isInline ? 'gap-1' : 'min-h-11 gap-1.5 rounded-full bg-card pr-4 pl-3'}`}
      style={isInline ? undefined : shadows.card}
    >
      <PixelIcon name="coin" size={isInline ? 16 : 24} />
      <Text variant={isInline ? 'label' : 'body'} weight="bold" maxFontSizeMultiplier={1.4}>
        {formatNumber(coins)}
      </Text>
    </View>
  )
}
