import { Atlas, Group, Points, Skia, useImage } from '@shopify/react-native-skia'
import { type ReactElement, useMemo } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { Pest } from '@/domain/plant'
import { NEAREST_SAMPLING } from '../pixel-sampling'
import { SHEET_IMAGES } from '../plant/plant-images'
import { getOverlayCell } from '../plant/sheet-layout'
import { SpriteLayer } from '../sprites/SpriteLayer'
import type { SpriteName } from '../sprites/sprite-sheets'
import { CARE_EFFECTS, type CareEffect } from './care-effects'
import {
  createFlights,
  type Emitter,
  type Flight,
  getFlightPosition,
  getSpritePose,
  type Keyframe,
} from './effect-motion'

interface ProgressProps {
  /** 0 to 1. Nothing is drawn at either end. */
  progress: SharedValue<number>
}

const PEST_FLIGHTS: readonly Flight[] = [
  { start: 0.18, end: 0.7, from: { x: 22, y: 22 }, to: { x: -80, y: 30 }, arc: 20 },
  { start: 0.34, end: 0.86, from: { x: 34, y: 26 }, to: { x: 134, y: 44 }, arc: 24 },
  { start: 0.48, end: 1, from: { x: 26, y: 28 }, to: { x: -80, y: 56 }, arc: 16 },
]

function AnimatedSprite({
  name,
  keyframes,
  progress,
}: ProgressProps & { name: SpriteName; keyframes: readonly Keyframe[] }): ReactElement {
  const pose = useDerivedValue(() => getSpritePose(keyframes, progress.value))
  const x = useDerivedValue(() => pose.value.x)
  const y = useDerivedValue(() => pose.value.y)
  const frameIndex = useDerivedValue(() => pose.value.frameIndex)
  return <SpriteLayer name={name} x={x} y={y} frameIndex={frameIndex} />
}

/** The share of the particles of `emitter` that has the colour at `colorIndex`. */
function Particles({
  emitter,
  colorIndex,
  progress,
}: ProgressProps & { emitter: Emitter; colorIndex: number }): ReactElement {
  const { colors, size = 1 } = emitter
  const flights = useMemo(
    () => createFlights(emitter).filter((_, index) => index % emitter.colors.length === colorIndex),
    [emitter, colorIndex],
  )
  const points = useDerivedValue(() =>
    flights.map((flight) => {
      const { x, y } = getFlightPosition(flight, progress.value)
      return { x: x + size / 2, y: y + size / 2 }
    }),
  )
  return (
    <Points
      points={points}
      mode="points"
      style="stroke"
      strokeCap="square"
      strokeWidth={size}
      color={colors[colorIndex]}
      antiAlias={false}
    />
  )
}

function FleeingPests({ pest, progress }: ProgressProps & { pest: Pest }): ReactElement {
  const sheet = useImage(SHEET_IMAGES.overlays.original)
  const cells = useMemo(() => PEST_FLIGHTS.map(() => getOverlayCell(pest, 0)), [pest])
  const transforms = useDerivedValue(() =>
    PEST_FLIGHTS.map((flight) => {
      const { x, y } = getFlightPosition(flight, progress.value)
      return Skia.RSXform(1, 0, x, y)
    }),
  )
  return <Atlas image={sheet} sprites={cells} transforms={transforms} sampling={NEAREST_SAMPLING} />
}

/** The tools and particles of `effect`. Its origin is the top left of the plant's frame. */
export function CareEffectLayer({
  effect,
  progress,
}: ProgressProps & { effect: CareEffect }): ReactElement {
  const { sprites, emitters } = CARE_EFFECTS[effect.type]
  return (
    <Group key={effect.type}>
      {emitters.flatMap((emitter) =>
        emitter.colors.map((color, colorIndex) => (
          <Particles
            key={`${color}-${emitter.span[0]}`}
            emitter={emitter}
            colorIndex={colorIndex}
            progress={progress}
          />
        )),
      )}
      {effect.pest && <FleeingPests pest={effect.pest} progress={progress} />}
      {sprites.map((track) => (
        <AnimatedSprite
          key={`${track.name}-${track.keyframes[0]?.[0]}`}
          {...track}
          progress={progress}
        />
      ))}
    </Group>
  )
}
