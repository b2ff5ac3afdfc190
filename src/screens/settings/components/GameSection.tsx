import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { updateSettings } from '@/domain/settings'
import { useDispatch, useGame } from '@/store/game-context'
import { HemisphereSheet } from './HemisphereSheet'

export function GameSection(): ReactElement {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const hemisphere = useGame((state) => state.settings.hemisphere)
  const isSoundOn = useGame((state) => state.settings.isSoundOn)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  return (
    <>
      <RowGroup title={t('game.title')}>
        <ListRow
          testID="hemisphere-row"
          icon="public"
          accent="mist"
          title={t('game.hemisphere')}
          subtitle={t(`game.hemispheres.${hemisphere}`)}
          onPress={() => setIsSheetVisible(true)}
        />
        <ToggleRow
          icon={isSoundOn ? 'volume-up' : 'volume-off'}
          accent="feed"
          title={t('game.sound')}
          subtitle={t('game.soundSummary')}
          isOn={isSoundOn}
          onChange={(isOn) => dispatch(updateSettings, { isSoundOn: isOn })}
        />
      </RowGroup>
      <HemisphereSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}
