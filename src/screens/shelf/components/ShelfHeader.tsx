import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { CoinBalance } from '@/components/CoinBalance'
import { IconButton } from '@/components/ui/IconButton'
import { TitleHeader } from '@/components/ui/TitleHeader'
import type { Season } from '@/domain/calendar'
import { useGame } from '@/store/game-context'

/** The window width at which the title, the buttons and a three-digit coin pill share one row. */
const MIN_PILL_WIDTH = 390
const EXTRA_DIGIT_WIDTH = 16
/** The header's text does not scale further. */
const MAX_FONT_SCALE = 1.5

function useHasSpaceForPill(): boolean {
  const { width, fontScale } = useWindowDimensions()
  const extraDigitCount = useGame((game) => Math.max(0, String(game.coins).length - 3))
  const requiredWidth = MIN_PILL_WIDTH + extraDigitCount * EXTRA_DIGIT_WIDTH
  return width / Math.min(fontScale, MAX_FONT_SCALE) >= requiredWidth
}

interface ShelfHeaderProps {
  season: Season
  plantCount: number
}

/** Without space for the coin pill, the balance replaces the plant count in the subtitle. */
export function ShelfHeader({ season, plantCount }: ShelfHeaderProps): ReactElement {
  const { t } = useTranslation(['shelf', 'common'])
  const hasPill = useHasSpaceForPill()
  const seasonName = t(`common:seasons.${season}`)
  return (
    <TitleHeader
      title={t('title')}
      subtitle={
        hasPill && plantCount > 0
          ? t('subtitle', { season: seasonName, count: plantCount })
          : seasonName
      }
      subtitleTrailing={!hasPill && <CoinBalance isInline />}
    >
      {hasPill && <CoinBalance />}
      <IconButton
        icon="nights-stay"
        label={t('nightGarden')}
        testID="shelf-night-garden"
        onPress={() => router.navigate('/night-garden')}
      />
      <IconButton
        icon="add"
        variant="primary"
        label={t('adopt')}
        testID="shelf-adopt"
        onPress={() => router.navigate('/adopt')}
      />
    </TitleHeader>
  )
}
