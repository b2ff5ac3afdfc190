import { Group, type Transforms3d } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import type { Season } from '@/domain/calendar'
import type { DayPhase } from './day-phase'
import { ImageLayer } from './ImageLayer'
import { VIEW_IMAGES } from './room-images'
import { LANDSCAPE_HEIGHT, LANDSCAPE_WIDTH, type Rect } from './room-layout'
import { TileLayer } from './TileLayer'
import { TwinkleLayer } from './TwinkleLayer'

const CLOUD_MS_PER_PIXEL = 700
const PARTICLE_MS_PER_PIXEL = 130

interface WindowViewProps {
  glass: Rect
  skySource: number
  phase: DayPhase
  season: Season
  time: SharedValue<number>
}

/** The sky, weather and landscape behind `glass`. Motion is in whole art pixels. */
export function WindowView({ glass, skySource, phase, season, time }: WindowViewProps): ReactNode {
  const bounds = { x: 0, y: 0, width: glass.width, height: glass.height }
  const cloudTransform = useDerivedValue<Transforms3d>(() => [
    { translateX: Math.floor(time.get() / CLOUD_MS_PER_PIXEL) },
  ])
  const particleTransform = useDerivedValue<Transforms3d>(() => {
    const distance = time.get() / PARTICLE_MS_PER_PIXEL
    return [
      { translateX: Math.floor(distance / 3 + 2 * Math.sin(distance / 6)) },
      { translateY: Math.floor(distance) },
    ]
  })
  const isNight = phase === 'night'

  return (
    <Group transform={[{ translateX: glass.x }, { translateY: glass.y }]} clip={bounds}>
      <ImageLayer source={skySource} />
      {isNight && (
        <TwinkleLayer
          evenSource={VIEW_IMAGES.evenStars}
          oddSource={VIEW_IMAGES.oddStars}
          bounds={bounds}
          time={time}
        />
      )}
      <TileLayer
        source={VIEW_IMAGES.clouds[phase]}
        bounds={bounds}
        transform={cloudTransform}
        opacity={isNight ? 0.45 : 1}
      />
      <ImageLayer
        source={VIEW_IMAGES.landscape[season][phase]}
        x={(glass.width - LANDSCAPE_WIDTH) / 2}
        y={glass.height - LANDSCAPE_HEIGHT}
      />
      <TileLayer
        source={VIEW_IMAGES.particles[season]}
        bounds={bounds}
        transform={particleTransform}
        opacity={isNight ? 0.4 : 1}
      />
    </Group>
  )
}
