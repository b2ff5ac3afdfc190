import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { clamp, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SpeechBubble } from '@/components/SpeechBubble'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { Screen } from '@/components/ui/Screen'
import { useRoomAmbience } from '@/components/use-room-ambience'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { CareScene } from '@/graphics/care/CareScene'
import type { CareEffect } from '@/graphics/care/care-effects'
import { getCareViewport, getSpeechBottom } from '@/graphics/care/care-geometry'
import { FloatingHeader, HEADER_HEIGHT } from './FloatingHeader'

/** The scene continues behind the panel's round corners. */
const PANEL_RADIUS = 32
const MIN_BOTTOM_MARGIN = 24
const MIN_SCENE_HEIGHT = 256
const MAX_SCENE_HEIGHT = 560
/** Keeps the grow lamp, which hangs above the plant, below the speech bubble. */
const LAMP_CLEARANCE = 24
/** The height that the speech bubble gains when the font scale doubles. */
const SPEECH_HEIGHT_PER_FONT_SCALE = 120

interface SceneLayoutProps {
  plant: Plant
  speechText: string
  effect: CareEffect | null
  /** The height of the panel that must be visible without scrolling. The scene takes the rest. */
  visiblePanelHeight: number
  onPlantPress(): void
  onMorePress(): void
  children: ReactNode
}

/** The live scene, and a panel of `children` that scrolls over it. */
export function SceneLayout({
  plant,
  speechText,
  effect,
  visiblePanelHeight,
  onPlantPress,
  onMorePress,
  children,
}: SceneLayoutProps): ReactElement {
  const { t } = useTranslation('plant')
  const describeSprite = useSpriteDescription()
  const { top: topInset, bottom: safeAreaBottom } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const ambience = useRoomAmbience()
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(windowWidth)
  const scrollY = useSharedValue(0)
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y))

  const scrollRef = useRef<Animated.ScrollView>(null)
  // Take cutting is low in the panel, which by then covers the scene that animates it.
  useEffect(() => {
    if (effect?.type === 'cutting') scrollRef.current?.scrollTo({ y: 0 })
  }, [effect])

  const appearance = getAppearance(plant)
  // The bubble's text stops scaling at 2.
  const speechClearance = (clamp(fontScale, 1, 2) - 1) * SPEECH_HEIGHT_PER_FONT_SCALE
  const lampClearance = plant.placement === 'lamp' ? LAMP_CLEARANCE : 0
  const availableHeight = windowHeight - Math.max(safeAreaBottom, MIN_BOTTOM_MARGIN)
  const sceneHeight = Math.min(
    MAX_SCENE_HEIGHT,
    Math.max(MIN_SCENE_HEIGHT + topInset + speechClearance, availableHeight - visiblePanelHeight),
  )
  const viewport = getCareViewport(width, sceneHeight + PANEL_RADIUS, {
    top: topInset + HEADER_HEIGHT + speechClearance + lampClearance,
    bottom: PANEL_RADIUS,
  })
  return (
    <Screen layout="bleed">
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <CareScene
          {...ambience}
          viewport={viewport}
          placement={plant.placement}
          appearance={appearance}
          effect={effect}
        />
      </View>
      <FloatingHeader
        title={plant.name}
        scrollY={scrollY}
        coveredScrollY={sceneHeight - topInset - HEADER_HEIGHT}
        onMorePress={onMorePress}
      />
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Pressable
          role="button"
          aria-label={describeSprite(appearance)}
          aria-valuetext={speechText}
          accessibilityHint={t('talkHint')}
          onPress={() => onPlantPress()}
          testID="plant-sprite"
          className="px-[68px]"
          style={{ minHeight: sceneHeight }}
        >
          <View
            className="justify-end"
            style={{ minHeight: getSpeechBottom(viewport, plant), paddingTop: topInset + 12 }}
          >
            <SpeechBubble text={speechText} />
          </View>
        </Pressable>
        <View
          className="grow gap-3 rounded-t-card bg-background px-5 pt-3.5"
          style={{ paddingBottom: bottomInset }}
        >
          {children}
        </View>
      </Animated.ScrollView>
    </Screen>
  )
}
