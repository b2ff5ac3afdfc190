import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { announceMessage } from '@/components/ui/announce'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import { type AchievementProgress, claimAchievement } from '@/domain/achievements'
import { AchievementBadge } from '@/graphics/sprites/AchievementBadge'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useDispatch } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'

export const AchievementRow = memo(function AchievementRow({
  achievement: { id, target, coins },
  value,
  status,
}: AchievementProgress): ReactElement {
  const { t } = useTranslation(['achievements', 'common'])
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const { isNarrow } = useWindowClass()
  const badgeScale = useSharedValue(1)
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: badgeScale.get() }] }))
  const name = t(`items.${id}.name`)
  const progressText = t('progress', { value, target })

  function claimReward(): void {
    dispatch(claimAchievement, { achievementId: id }, () => {
      playFeedback('coins')
      announceMessage(t('claimResult', { count: coins }))
      badgeScale.set(withSequence(withTiming(1.3, { duration: 120 }), withSpring(1)))
    })
  }

  const reward = (
    <>
      {status === 'claimable' && (
        <Button
          label={t('claim', { count: coins })}
          accessibilityLabel={t('claimLabel', { name, count: coins })}
          leading={<PixelIcon name="coin" size={20} />}
          variant="coin"
          size="small"
          testID={`claim-${id}`}
          onPress={claimReward}
        />
      )}
      {status === 'claimed' && (
        // As tall as the button that it replaces, so that the rows below keep their positions.
        <View className={`min-h-11 justify-center ${isNarrow ? 'items-center' : 'items-start'}`}>
          <Badge label={t('claimed')} icon="check" size="large" />
        </View>
      )}
    </>
  )

  return (
    <Card
      radius="row"
      accent={status === 'claimable' ? 'gold' : undefined}
      testID={`achievement-${id}`}
      className="gap-3"
    >
      <View className="flex-row items-center gap-4">
        <Animated.View style={badgeStyle}>
          <AchievementBadge achievementId={id} isLocked={status === 'locked'} size={64} />
        </Animated.View>
        <View className="flex-1 gap-2">
          <View accessible>
            <Text weight="bold">{name}</Text>
            <Text variant="label" color="muted">
              {t(`items.${id}.description`)}
            </Text>
          </View>
          {!isNarrow && reward}
          {status === 'locked' && (
            <View className="gap-1">
              <ProgressBar progress={value / target} label={name} valueText={progressText} />
              <View className="flex-row flex-wrap items-center gap-x-1">
                <Text variant="caption" color="muted" className="grow">
                  {progressText}
                </Text>
                <PixelIcon name="coin" size={16} />
                <Text variant="caption" weight="bold" color="gold">
                  {t('common:coins.amount', { count: coins })}
                </Text>
              </View>
            </View>
          )}
        </View>
      </View>
      {isNarrow && reward}
    </Card>
  )
})
