import { Group } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import type { WallpaperId } from '@/content/items'
import type { Placement } from '@/content/room-slots'
import type { Season } from '@/domain/calendar'
import { AMBIENT_COLORS, AmbientLight } from './AmbientLight'
import { ContactShadow } from './ContactShadow'
import { getDayPhase } from './day-phase'
import { ImageLayer } from './ImageLayer'
import type { LampState } from './lamp-state'
import { CLOSE_UP_IMAGES, WALLPAPER_IMAGES } from './room-images'
import { CLOSE_UP_ANCHOR, CLOSE_UP_GLASS } from './room-layout'
import { TileLayer } from './TileLayer'
import { WindowView } from './WindowView'

interface CloseUpBackdropProps {
  /** The area to fill from the origin, in art pixels. */
  width: number
  height: number
  /** The first row below the pot. The pot is centred at `Math.floor(width / 2)`. */
  baselineY: number
  placement: Placement
  wallpaperId: WallpaperId
  lamp: LampState
  /** The local hour, 0 to 23. */
  hour: number
  season: Season
  time: SharedValue<number>
}

/** Skia nodes that draw the part of the room behind one plant. */
export function CloseUpBackdrop({
  width,
  height,
  baselineY,
  placement,
  wallpaperId,
  lamp,
  hour,
  season,
  time,
}: CloseUpBackdropProps): ReactNode {
  const phase = getDayPhase(hour)
  const offsetX = Math.floor(width / 2) - CLOSE_UP_ANCHOR.x
  const offsetY = Math.round(baselineY) - CLOSE_UP_ANCHOR.y
  const bounds = { x: -offsetX, y: -offsetY, width: Math.ceil(width), height: Math.ceil(height) }
  const isAtWindow = placement === 'window'
  const visibleLamp = placement === 'lamp' ? lamp : 'notOwned'

  return (
    <Group transform={[{ translateX: offsetX }, { translateY: offsetY }]}>
      {isAtWindow && (
        <WindowView
          glass={CLOSE_UP_GLASS}
          skySource={CLOSE_UP_IMAGES.sky[phase]}
          phase={phase}
          season={season}
          time={time}
        />
      )}
      <AmbientLight
        bounds={bounds}
        color={AMBIENT_COLORS[phase]}
        lightMap={visibleLamp === 'on' && <ImageLayer source={CLOSE_UP_IMAGES.lightMap} />}
      >
        <Group clip={isAtWindow ? CLOSE_UP_GLASS : undefined} invertClip>
          <TileLayer source={WALLPAPER_IMAGES[wallpaperId]} bounds={bounds} />
        </Group>
        <ImageLayer source={CLOSE_UP_IMAGES.furniture[placement]} />
        {visibleLamp !== 'notOwned' && <ImageLayer source={CLOSE_UP_IMAGES.lamp[visibleLamp]} />}
        <ContactShadow centerX={CLOSE_UP_ANCHOR.x} baselineY={CLOSE_UP_ANCHOR.y} />
      </AmbientLight>
    </Group>
  )
}
