import { Canvas, Group } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import type { PetId, WallpaperId } from '@/content/items'
import type { Season } from '@/domain/calendar'
import { PetLayer } from '../sprites/PetLayer'
import { AMBIENT_COLORS, AmbientLight, LIGHTS_OUT_COLOR } from './AmbientLight'
import { type DayPhase, getDayPhase } from './day-phase'
import { ImageLayer } from './ImageLayer'
import type { LampState } from './lamp-state'
import { RoomItems, type RoomItemsProps } from './RoomItems'
import type { RoomViewport } from './room-geometry'
import { ROOM_IMAGES, WALLPAPER_IMAGES } from './room-images'
import { PET_SPAN, ROOM_GLASS, ROOM_HEIGHT, ROOM_WIDTH, STRING_LIGHTS_HEIGHT } from './room-layout'
import { TileLayer } from './TileLayer'
import { TwinkleLayer } from './TwinkleLayer'
import { WindowView } from './WindowView'

const SUNBEAM_OPACITIES: Record<DayPhase, number> = { dawn: 0.7, day: 1, dusk: 0.7, night: 0.45 }

/** What the room shows, as plain data. */
export interface RoomContents extends Omit<RoomItemsProps, 'time' | 'isNightMode'> {
  wallpaperId: WallpaperId
  lamp: LampState
  petId: PetId | null
  isPetSad: boolean
  /** The local hour, 0 to 23. */
  hour: number
  season: Season
}

interface RoomSceneProps extends RoomContents, RoomItemsProps {
  viewport: RoomViewport
  /** The scene time of the last tap on the pet. */
  pettedAtMs?: SharedValue<number>
  /** Skia nodes in art pixels of the room. They are drawn last, unmirrored and untinted. */
  children?: ReactNode
}

/** The whole room in one canvas. It is decorative: the screen supplies the accessible controls. */
export function RoomScene(props: RoomSceneProps): ReactNode {
  const { viewport, wallpaperId, windowSide, lamp, petId, season, isNightMode, time } = props
  const { width, height, scale, marginX } = viewport
  const phase = isNightMode ? 'night' : getDayPhase(props.hour)
  // marginX is rounded down, so up to 2 more art pixels are visible on one side.
  const overhang = marginX + 2
  const wallBounds = { x: -overhang, y: 0, width: ROOM_WIDTH + 2 * overhang, height: ROOM_HEIGHT }
  const sideTransform = windowSide === 'left' ? [] : [{ translateX: ROOM_WIDTH }, { scaleX: -1 }]

  return (
    <Canvas style={{ width, height }} pointerEvents="none">
      <Group transform={[{ scale }, { translateX: marginX }]}>
        <Group transform={sideTransform}>
          <WindowView
            glass={ROOM_GLASS}
            skySource={ROOM_IMAGES.sky[phase]}
            phase={phase}
            season={season}
            time={time}
          />
        </Group>
        <AmbientLight
          bounds={wallBounds}
          color={isNightMode ? LIGHTS_OUT_COLOR : AMBIENT_COLORS[phase]}
          lightMap={
            <Group transform={sideTransform}>
              {lamp === 'on' && <ImageLayer source={ROOM_IMAGES.lightMap} />}
            </Group>
          }
        >
          <Group transform={sideTransform}>
            <Group clip={ROOM_GLASS} invertClip>
              <TileLayer source={WALLPAPER_IMAGES[wallpaperId]} bounds={wallBounds} />
            </Group>
            <TileLayer source={ROOM_IMAGES.shell} bounds={wallBounds} />
            <ImageLayer source={ROOM_IMAGES.furniture} />
            <ImageLayer source={ROOM_IMAGES.sunbeam} opacity={SUNBEAM_OPACITIES[phase]} />
            {lamp !== 'notOwned' && <ImageLayer source={ROOM_IMAGES.lamp[lamp]} />}
          </Group>
          <RoomItems
            windowSide={windowSide}
            plants={props.plants}
            decor={props.decor}
            hasHumidifier={props.hasHumidifier}
            isNightMode={isNightMode}
            time={time}
          />
          {petId && (
            <PetLayer
              petId={petId}
              span={PET_SPAN}
              time={time}
              isSad={props.isPetSad}
              pettedAtMs={props.pettedAtMs}
            />
          )}
        </AmbientLight>
        {phase !== 'day' && (
          <Group transform={sideTransform}>
            <TwinkleLayer
              evenSource={ROOM_IMAGES.evenBulbs}
              oddSource={ROOM_IMAGES.oddBulbs}
              bounds={{ ...wallBounds, height: STRING_LIGHTS_HEIGHT }}
              time={time}
            />
          </Group>
        )}
        {props.children}
      </Group>
    </Canvas>
  )
}
