import { memo, type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { getAchievementProgress } from '@/domain/achievements'
import { getAppearance, type PlantAppearance } from '@/domain/appearance'
import { createRescuePlant, getRescueOffer } from '@/domain/rescue'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame, useGameStore } from '@/store/game-context'
import { useIsCompact } from '../use-is-compact'
import { Notice, type NoticeProps } from './Notice'

const MAX_NOTICE_WIDTH = 280
/** Leaves the start of the next notice visible, which shows that the row scrolls. */
const NOTICE_WIDTH_RATIO = 0.78

function useRescueAppearance(): PlantAppearance | null {
  const store = useGameStore()
  const offer = useGame(useShallow(getRescueOffer))
  return useMemo(
    () =>
      offer && getAppearance(createRescuePlant(store.getState().game, offer, { id: '', name: '' })),
    [store, offer],
  )
}

function useNotices(): NoticeProps[] {
  const { t } = useTranslation('shelf')
  const rescueAppearance = useRescueAppearance()
  const hasGift = useGame((game) => game.visits.some((visit) => !visit.isCollected))
  const claimableRewards = useGame(
    useShallow((game) =>
      getAchievementProgress(game)
        .filter(({ status }) => status === 'claimable')
        .map(({ achievement }) => achievement.coins),
    ),
  )

  const notices: NoticeProps[] = []
  if (rescueAppearance) {
    notices.push({
      title: t('notices.rescueTitle'),
      message: t('notices.rescueMessage'),
      picture: <PlantSprite appearance={rescueAppearance} size={48} />,
      accent: 'health',
      href: '/rescue',
    })
  }
  if (claimableRewards.length > 0) {
    const totalCoins = claimableRewards.reduce((sum, coins) => sum + coins, 0)
    notices.push({
      title: t('notices.achievementsTitle', { count: claimableRewards.length }),
      message: t('notices.achievementsMessage', { count: totalCoins }),
      picture: <PixelIcon name="trophy" size={48} />,
      accent: 'gold',
      href: '/achievements',
    })
  }
  if (hasGift) {
    notices.push({
      title: t('notices.giftTitle'),
      message: t('notices.giftMessage'),
      picture: <PixelIcon name="gift" size={40} />,
      accent: 'wipe',
      href: '/night-garden',
    })
  }
  return notices
}

/** Several notices share one scrolling row, so they never push the grid off the screen. */
export const NoticeRow = memo(function NoticeRow(): ReactElement | null {
  const notices = useNotices()
  const { width, fontScale } = useWindowDimensions()
  const isCompact = useIsCompact()
  const [firstNotice] = notices
  if (!firstNotice) return null
  if (notices.length === 1) {
    return (
      <View>
        <Notice {...firstNotice} isMessageHidden={isCompact} />
      </View>
    )
  }
  const noticeWidth = Math.min(MAX_NOTICE_WIDTH * fontScale, width * NOTICE_WIDTH_RATIO)
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -my-3 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-5 py-3"
    >
      {notices.map((notice) => (
        <View key={notice.accent} className="grow" style={{ width: noticeWidth }}>
          <Notice {...notice} isMessageHidden={isCompact} />
        </View>
      ))}
    </ScrollView>
  )
})
