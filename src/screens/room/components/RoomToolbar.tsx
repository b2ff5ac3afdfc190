import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { Chip, ChipRow } from '@/components/ui/Chip'
import { useRoomAmbience } from '@/components/use-room-ambience'
import { chooseWindowSide, switchLamp } from '@/domain/room'
import { useDispatch, useGame } from '@/store/game-context'

export type RoomModal = 'wallpaper' | 'pet' | 'decor' | 'lamp'

const LAMP_LABEL_KEYS = {
  notOwned: 'toolbar.lamp',
  on: 'toolbar.lampOn',
  off: 'toolbar.lampOff',
} as const
const WINDOW_LABEL_KEYS = { left: 'toolbar.windowLeft', right: 'toolbar.windowRight' } as const

export function RoomToolbar({ onOpen }: { onOpen(modal: RoomModal): void }): ReactElement {
  const { t } = useTranslation('room')
  const dispatch = useDispatch()
  const { lamp } = useRoomAmbience()
  const windowSide = useGame((game) => game.room.windowSide)

  function toggleLamp(): void {
    const lampOn = lamp === 'off'
    dispatch(switchLamp, { lampOn }, () =>
      announceMessage(t(LAMP_LABEL_KEYS[lampOn ? 'on' : 'off'])),
    )
  }

  function toggleWindowSide(): void {
    const nextSide = windowSide === 'left' ? 'right' : 'left'
    dispatch(chooseWindowSide, { windowSide: nextSide }, () =>
      announceMessage(t(WINDOW_LABEL_KEYS[nextSide])),
    )
  }

  return (
    <View testID="room-toolbar" className="px-5">
      <ChipRow>
        <Chip label={t('toolbar.wallpaper')} icon="wallpaper" onPress={() => onOpen('wallpaper')} />
        <Chip
          label={t(LAMP_LABEL_KEYS[lamp])}
          icon={lamp === 'notOwned' ? 'lock-outline' : 'lightbulb'}
          isSelected={lamp === 'on'}
          onPress={lamp === 'notOwned' ? () => onOpen('lamp') : toggleLamp}
        />
        <Chip label={t('toolbar.pet')} icon="pets" onPress={() => onOpen('pet')} />
        <Chip label={t('toolbar.decor')} icon="chair" onPress={() => onOpen('decor')} />
        <Chip
          label={t(WINDOW_LABEL_KEYS[windowSide])}
          icon="swap-horiz"
          onPress={toggleWindowSide}
        />
      </ChipRow>
    </View>
  )
}
