import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { IconName } from '@/components/ui/Icon'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { OptionRow } from '@/components/ui/OptionRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { getSeason, HEMISPHERES, type Hemisphere, type Season } from '@/domain/calendar'
import { updateSettings } from '@/domain/settings'
import { useDispatch, useGame } from '@/store/game-context'
import type { Accent } from '@/theme/color-names'

const SEASON_STYLES: Record<Season, { icon: IconName; accent: Accent }> = {
  winter: { icon: 'ac-unit', accent: 'water' },
  spring: { icon: 'local-florist', accent: 'primary' },
  summer: { icon: 'wb-sunny', accent: 'light' },
  autumn: { icon: 'eco', accent: 'feed' },
}

function HemisphereOption({
  hemisphere,
  onChange,
}: {
  hemisphere: Hemisphere
  onChange(): void
}): ReactElement {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const isSelected = useGame((state) => state.settings.hemisphere === hemisphere)
  const season = useGame((state) => getSeason(state.clock.now, hemisphere))
  return (
    <OptionRow
      {...SEASON_STYLES[season]}
      title={t(`game.hemispheres.${hemisphere}`)}
      subtitle={t(`game.currentSeason.${season}`)}
      isSelected={isSelected}
      onPress={() => dispatch(updateSettings, { hemisphere }, onChange)}
    />
  )
}

export function HemisphereSheet(props: ModalControlProps): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Sheet title={t('game.hemisphere')} {...props}>
      <RowGroup footer={t('game.hemisphereExplanation')}>
        {HEMISPHERES.map((hemisphere) => (
          <HemisphereOption key={hemisphere} hemisphere={hemisphere} onChange={props.onClose} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
