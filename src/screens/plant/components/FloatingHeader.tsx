import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BackButton } from '@/components/ui/BackButton'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'

export const HEADER_HEIGHT = 68
const FADE_DISTANCE = 48

interface FloatingHeaderProps {
  title: string
  scrollY: SharedValue<number>
  /** The scroll offset at which the panel reaches the header, which then becomes a solid bar. */
  coveredScrollY: number
  onMorePress(): void
}

export function FloatingHeader({
  title,
  scrollY,
  coveredScrollY,
  onMorePress,
}: FloatingHeaderProps): ReactElement {
  const { t } = useTranslation('plant')
  const { top: paddingTop } = useSafeAreaInsets()
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollY.value,
      [coveredScrollY - FADE_DISTANCE, coveredScrollY],
      [0, 1],
      'clamp',
    ),
  }))
  return (
    <View
      pointerEvents="box-none"
      className="absolute top-0 right-0 left-0 z-10 flex-row items-center justify-between px-4"
      style={{ paddingTop, height: paddingTop + HEADER_HEIGHT }}
    >
      {/* The status bar's icons contrast with the background colour, not with the wallpaper. */}
      <View
        className="absolute top-0 right-0 left-0 bg-background opacity-60"
        style={{ height: paddingTop }}
      />
      <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, barStyle]}>
        <View className="flex-1 justify-center bg-background px-[72px]" style={{ paddingTop }}>
          <Text variant="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        </View>
      </Animated.View>
      <BackButton />
      <IconButton
        testID="plant-more"
        icon="more-horiz"
        label={t('more.label')}
        onPress={onMorePress}
      />
    </View>
  )
}
