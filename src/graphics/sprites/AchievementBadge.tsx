import type { ReactElement } from 'react'
import { Image } from 'react-native'
import type { AchievementId } from '@/content/achievements'
import { BADGE_IMAGES } from './badge-images'

type AchievementBadgeProps = {
  achievementId: AchievementId
  isLocked: boolean
  /** Width and height in points. */
  size: number
}

/** Hidden from screen readers: the caller labels the achievement and its state. */
export function AchievementBadge({
  achievementId,
  isLocked,
  size,
}: AchievementBadgeProps): ReactElement {
  return (
    <Image
      source={BADGE_IMAGES[achievementId][isLocked ? 'locked' : 'unlocked']}
      style={{ width: size, height: size }}
      fadeDuration={0}
      aria-hidden
    />
  )
}
