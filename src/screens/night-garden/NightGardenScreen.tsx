import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { CoinBalance } from '@/components/CoinBalance'
import { BackHeader } from '@/components/ui/BackHeader'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { Screen } from '@/components/ui/Screen'
import { getRoomViewport } from '@/graphics/room/room-geometry'
import { ROOM_HEIGHT } from '@/graphics/room/room-layout'
import { NightStage } from './components/NightStage'
import { NightStatus } from './components/NightStatus'
import { VisitorLog } from './components/VisitorLog'
import { useVisitorRoll } from './use-visitor-roll'

/** Points that the scene leaves free, so that the gift button is visible without scrolling. */
const STATUS_HEIGHT = 180

export function NightGardenScreen(): ReactElement {
  const { t } = useTranslation('night')
  const windowSize = useWindowDimensions()
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height })
  const bottomInset = useBottomInset()
  const viewport = getRoomViewport(size.width, Math.max(ROOM_HEIGHT, size.height - STATUS_HEIGHT))
  useVisitorRoll()

  return (
    <Screen
      layout="fill"
      header={
        <BackHeader title={t('title')}>
          <CoinBalance />
        </BackHeader>
      }
    >
      <ScrollView onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <NightStage viewport={viewport} />
        <View className="gap-5 px-5 pt-3" style={{ paddingBottom: bottomInset }}>
          <NightStatus />
          <VisitorLog />
        </View>
      </ScrollView>
    </Screen>
  )
}
