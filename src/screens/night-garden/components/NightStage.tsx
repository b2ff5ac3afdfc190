import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useRoomContents } from '@/components/use-room-contents'
import type { VisitorId } from '@/content/visitors'
import { getNightDate } from '@/domain/calendar'
import { findTonightsVisit, findUncollectedVisit } from '@/domain/night-garden'
import { FireflyLayer } from '@/graphics/night/FireflyLayer'
import { GlowingArrival } from '@/graphics/night/GlowingArrival'
import { RoomScene } from '@/graphics/room/RoomScene'
import { getViewportRect, mirrorRect, type RoomViewport } from '@/graphics/room/room-geometry'
import type { Rect } from '@/graphics/room/room-layout'
import { SpriteLayer } from '@/graphics/sprites/SpriteLayer'
import { VisitorLayer } from '@/graphics/sprites/VisitorLayer'
import { useSceneTime } from '@/graphics/use-scene-time'
import { useGame } from '@/store/game-context'
import { GiftTarget } from './GiftTarget'
import { SleepingPlants } from './SleepingPlants'

// Art pixels, with the window on the left.
const VISITOR_FRAMES: Record<VisitorId, Rect> = {
  'luna-moth': { x: 90, y: 197, width: 32, height: 32 },
  hedgehog: { x: 84, y: 282, width: 32, height: 32 },
  owl: { x: 96, y: 13, width: 32, height: 32 },
}
const GIFT_FRAME: Rect = { x: 128, y: 294, width: 16, height: 16 }

export function NightStage({ viewport }: { viewport: RoomViewport }): ReactElement {
  const { t } = useTranslation('night')
  const contents = useRoomContents()
  const time = useSceneTime()
  const isNight = useGame((game) => getNightDate(game.clock.now) !== null)
  const visitorId = useGame((game) => findTonightsVisit(game)?.visitorId)
  const giftVisit = useGame(findUncollectedVisit)
  const visitorFrame = visitorId && mirrorRect(VISITOR_FRAMES[visitorId], contents.windowSide)
  const giftFrame = mirrorRect(GIFT_FRAME, contents.windowSide)

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('sceneDescription')}
        className="overflow-hidden rounded-card bg-inset"
      >
        <RoomScene {...contents} viewport={viewport} time={time} isNightMode>
          {isNight && <FireflyLayer time={time} />}
          {visitorId && visitorFrame && (
            <GlowingArrival key={visitorId} frame={visitorFrame} time={time}>
              <VisitorLayer
                visitorId={visitorId}
                x={visitorFrame.x}
                y={visitorFrame.y}
                time={time}
              />
            </GlowingArrival>
          )}
          {giftVisit && (
            <GlowingArrival frame={giftFrame} time={time}>
              <SpriteLayer name="gift" x={giftFrame.x} y={giftFrame.y} />
            </GlowingArrival>
          )}
        </RoomScene>
      </View>
      <SleepingPlants viewport={viewport} />
      {giftVisit && <GiftTarget visit={giftVisit} rect={getViewportRect(giftFrame, viewport)} />}
    </View>
  )
}
