import { Canvas, Group, Image, useImage } from '@shopify/react-native-skia'
import { type ComponentProps, type ReactElement, useEffect } from 'react'
import {
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import type { PlantAppearance } from '@/domain/appearance'
import type { Celebration } from '@/domain/game-state'
import type { CareViewport } from '../care/care-geometry'
import { getArcHeight } from '../care/effect-motion'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import { PLANT_SIZE, POT_BASE_Y } from '../plant/geometry'
import { PlantLayer } from '../plant/PlantLayer'
import { CloseUpBackdrop } from '../room/CloseUpBackdrop'
import { ICON_IMAGES } from '../sprites/icon-images'
import { SpriteLayer } from '../sprites/SpriteLayer'
import { useSceneTime } from '../use-scene-time'
import { ConfettiLayer } from './ConfettiLayer'

export const DEPARTURE_MS = 900

const HOP_PERIOD_MS = 1800
const HOP_MS = 320
const DEPARTURE_HOP_COUNT = 3
const ACCENT_PERIOD_MS = 1400
const SUITCASE_RECT = { x: 44, y: POT_BASE_Y - 28, width: 32, height: 32 }
/** Positions in the plant's frame. `phase` is a fraction of `ACCENT_PERIOD_MS`. */
const ACCENTS = [
  { x: -8, y: 30, phase: 0.15 },
  { x: 62, y: 18, phase: 0.4 },
  { x: 2, y: 8, phase: 0.65 },
  { x: 54, y: 2, phase: 0.85 },
]
const CONFETTI_COLORS: Record<Celebration['type'], readonly string[]> = {
  grew: ['#F7D15C', '#F2789A', '#5AA9F0', '#7FC456', '#FFFFFF'],
  bloomed: ['#F2789A', '#FFC2D4', '#D9A0F0', '#FFFFFF'],
  departed: ['#F7D15C', '#FFF1B0'],
}

interface AccentSpriteProps {
  name: 'heart' | 'sparkle'
  x: number
  y: number
  phase: number
  time: SharedValue<number>
}

function AccentSprite({ name, x, y, phase, time }: AccentSpriteProps): ReactElement {
  const fraction = useDerivedValue(() => (time.value / ACCENT_PERIOD_MS + phase) % 1)
  const currentY = useDerivedValue(() => y - fraction.value * 8)
  const frameIndex = useDerivedValue(() => getArcHeight(fraction.value, 0, 1, 2.9))
  const opacity = useDerivedValue(() => Math.min(1, getArcHeight(fraction.value, 0, 1, 2)))
  return <SpriteLayer name={name} x={x} y={currentY} frameIndex={frameIndex} opacity={opacity} />
}

interface CelebrationSceneProps
  extends Omit<ComponentProps<typeof CloseUpBackdrop>, 'width' | 'height' | 'baselineY' | 'time'> {
  viewport: CareViewport
  type: Celebration['type']
  appearance: PlantAppearance
  /** Moves the plant out through the right edge over `DEPARTURE_MS`. */
  isDeparting: boolean
}

/** A hopping plant under confetti. A departed rescue has a suitcase and hearts. */
export function CelebrationScene({
  viewport: { width, height, scale, baselineY },
  type,
  appearance,
  isDeparting,
  ...backdropProps
}: CelebrationSceneProps): ReactElement {
  const time = useSceneTime()
  const suitcase = useImage(ICON_IMAGES.suitcase)
  const departure = useSharedValue(0)
  useEffect(() => {
    if (isDeparting) departure.set(withTiming(1, { duration: DEPARTURE_MS, easing: Easing.linear }))
  }, [isDeparting, departure])

  const artSize = { width: width / scale, height: height / scale }
  const plantX = Math.floor(artSize.width / 2) - PLANT_SIZE / 2
  const exitDistance = artSize.width - plantX
  const hopTransform = useDerivedValue(() => {
    const cycleMs = time.value % HOP_PERIOD_MS
    const hopHeight =
      departure.value > 0
        ? getArcHeight((departure.value * DEPARTURE_HOP_COUNT) % 1, 0, 1, 8)
        : getArcHeight(cycleMs, 0, HOP_MS, 6) + getArcHeight(cycleMs, HOP_MS, HOP_MS * 2, 3)
    return [
      { translateX: Math.round(departure.value * exitDistance) },
      { translateY: -Math.round(hopHeight) },
    ]
  })

  const isGoodbye = type === 'departed'
  return (
    <Canvas style={{ width, height }}>
      <Group transform={[{ scale }]}>
        <CloseUpBackdrop {...backdropProps} {...artSize} baselineY={baselineY} time={time} />
        <Group transform={[{ translateX: plantX }, { translateY: baselineY - POT_BASE_Y }]}>
          <Group transform={hopTransform}>
            <PlantLayer x={0} y={0} appearance={appearance} isAsleep={false} time={time} />
            {isGoodbye && <Image image={suitcase} {...SUITCASE_RECT} sampling={NEAREST_SAMPLING} />}
          </Group>
          {ACCENTS.map((accent) => (
            <AccentSprite
              key={accent.phase}
              name={isGoodbye ? 'heart' : 'sparkle'}
              time={time}
              {...accent}
            />
          ))}
        </Group>
        {CONFETTI_COLORS[type].map((color, index) => (
          <ConfettiLayer key={color} color={color} seed={index} time={time} {...artSize} />
        ))}
      </Group>
    </Canvas>
  )
}
