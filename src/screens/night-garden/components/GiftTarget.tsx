import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import type { Visit } from '@/domain/game-state'
import type { Rect } from '@/graphics/room/room-layout'
import { useGiftCollection } from '../use-gift-collection'

const TARGET_SIZE = 44

/** A touch target centred on `rect`. Screen readers use the equivalent button in `VisitCard`. */
export function GiftTarget({ visit, rect }: { visit: Visit; rect: Rect }): ReactElement {
  const collectCoins = useGiftCollection()
  return (
    <Pressable
      accessible={false}
      focusable={false}
      testID="scene-gift"
      onPress={() => collectCoins(visit)}
      className="absolute rounded-full active:bg-coin active:opacity-20"
      style={{
        left: rect.x + (rect.width - TARGET_SIZE) / 2,
        top: rect.y + (rect.height - TARGET_SIZE) / 2,
        width: TARGET_SIZE,
        height: TARGET_SIZE,
      }}
    />
  )
}
