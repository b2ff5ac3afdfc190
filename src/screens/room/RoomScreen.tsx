import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CoinBalance } from '@/components/CoinBalance'
import { PotSheet } from '@/components/PotSheet'
import { ToxicWarningDialog } from '@/components/ToxicWarningDialog'
import { Screen } from '@/components/ui/Screen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { DecorSheet } from './components/DecorSheet'
import { LampDialog } from './components/LampDialog'
import { PetSheet } from './components/PetSheet'
import { RoomEditor } from './components/RoomEditor'
import type { RoomModal } from './components/RoomToolbar'
import { SelectionHeader } from './components/SelectionHeader'
import { WallpaperSheet } from './components/WallpaperSheet'
import { useRoomActions } from './use-room-actions'
import { useSelection } from './use-selection'

export function RoomScreen(): ReactElement {
  const { t } = useTranslation()
  const [modal, setModal] = useState<RoomModal | null>(null)
  const [potPlantId, setPotPlantId] = useState<string | null>(null)
  const actions = useRoomActions(() => setModal('lamp'))
  const selection = useSelection(actions.moveItem)
  const closeModal = (): void => setModal(null)

  function openPotSheet(plantId: string): void {
    selection.clearSelection()
    setPotPlantId(plantId)
  }

  const header = (
    <View>
      <View aria-hidden={selection.item !== null}>
        <TitleHeader title={t('tabs.room')}>
          <CoinBalance />
        </TitleHeader>
      </View>
      {selection.item && (
        <SelectionHeader item={selection.item} onCancel={selection.clearSelection} />
      )}
    </View>
  )

  return (
    <Screen layout="fill" header={header}>
      <RoomEditor selection={selection} onOpenModal={setModal} onChangePot={openPotSheet} />
      <WallpaperSheet isVisible={modal === 'wallpaper'} onClose={closeModal} />
      <DecorSheet
        isVisible={modal === 'decor'}
        onClose={closeModal}
        onSelect={(id) => selection.selectItem({ kind: 'decor', id })}
      />
      <PetSheet isVisible={modal === 'pet'} onClose={closeModal} onSelect={actions.selectPet} />
      <LampDialog isVisible={modal === 'lamp'} onClose={closeModal} />
      <PotSheet plantId={potPlantId} onClose={() => setPotPlantId(null)} />
      <ToxicWarningDialog
        warning={actions.warning}
        onConfirm={actions.acceptRisk}
        onCancel={actions.declineRisk}
      />
    </Screen>
  )
}
