import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { InfoCard } from '@/components/InfoCard'
import type { PixelIconName } from '@/graphics/sprites/icon-sources'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import { SWATCHES } from '@/theme/swatches'
import { ThemeProvider } from '@/theme/theme-context'

interface NightCardProps {
  icon: PixelIconName
  title: string
  message: string
  children?: ReactNode
}

/** A card in the midnight palette, on any background. */
export function NightCard({ icon, ...cardProps }: NightCardProps): ReactElement {
  const language = useGame((game) => game.settings.language)
  return (
    // ThemeProvider fills the main axis. In a row, its height follows the card.
    <View className="flex-row">
      <ThemeProvider backgroundColor={SWATCHES.midnight} language={language}>
        <InfoCard picture={<PixelIcon name={icon} size={48} />} {...cardProps} />
      </ThemeProvider>
    </View>
  )
}
