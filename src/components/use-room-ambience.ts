import { useShallow } from 'zustand/react/shallow'
import { getSeason } from '@/domain/calendar'
import type { GameState } from '@/domain/game-state'
import { isItemOwned } from '@/domain/inventory'
import type { LampState } from '@/graphics/room/lamp-state'
import type { RoomContents } from '@/graphics/room/RoomScene'
import { useGame } from '@/store/game-context'

type RoomAmbience = Pick<RoomContents, 'wallpaperId' | 'lamp' | 'hour' | 'season'>

function getLampState(game: GameState): LampState {
  if (!isItemOwned(game, 'grow-lamp')) return 'notOwned'
  return game.room.lampOn ? 'on' : 'off'
}

/** What every view of the player's room shares. */
export function useRoomAmbience(): RoomAmbience {
  return useGame(
    useShallow((game) => ({
      wallpaperId: game.room.wallpaperId,
      lamp: getLampState(game),
      hour: new Date(game.clock.now).getHours(),
      season: getSeason(game.clock.now, game.settings.hemisphere),
    })),
  )
}
