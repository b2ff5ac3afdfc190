import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, type IconName } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { OptionRow } from '@/components/ui/OptionRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { useShopLink } from '@/components/use-shop-link'
import { PLACEMENTS, type Placement } from '@/content/room-slots'
import { getComfortBands } from '@/domain/comfort'
import { getAvailablePlacements, getLight } from '@/domain/environment'
import { getBandPosition } from '@/domain/meter-readings'
import type { Plant } from '@/domain/plant'
import { useEnvironment } from '@/store/use-environment'

const PLACEMENT_ICONS: Record<Placement, IconName> = {
  shelf: 'shelves',
  window: 'window',
  lamp: 'light',
}

interface MoveSheetProps {
  plant: Plant
  isVisible: boolean
  onMove(placement: Placement): void
  onClose(): void
}

export function MoveSheet({ plant, isVisible, onMove, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const environment = useEnvironment()
  const { openShop, onClosed } = useShopLink(onClose, 'grow-lamp')
  const band = getComfortBands(plant.speciesId).light
  const isLampOff = environment.hasLamp && !environment.isLampOn

  function choosePlacement(placement: Placement): void {
    if (placement !== plant.placement || (placement === 'lamp' && isLampOff)) onMove(placement)
    onClose()
  }

  function renderRow(placement: Placement): ReactElement {
    // A move to the lamp switches it on.
    const value = getLight(placement, environment.season, true)
    const position = getBandPosition(value, band)
    const fit = t(`move.fit.${position}`)
    const isComfortable = position === 'comfortable'
    const rowProps = {
      title: t(`common:placements.${placement}`),
      icon: PLACEMENT_ICONS[placement],
      accent: isComfortable ? 'primary' : 'warning',
    } as const
    return getAvailablePlacements(environment).includes(placement) ? (
      <OptionRow
        key={placement}
        {...rowProps}
        subtitle={t('move.light', { value, fit })}
        trailing={isComfortable && <Icon name="star" size={20} color="gold" />}
        isSelected={placement === plant.placement}
        onPress={() => choosePlacement(placement)}
      />
    ) : (
      <ListRow
        key={placement}
        {...rowProps}
        subtitle={t('move.lampNotOwned', { value, fit })}
        onPress={openShop}
      />
    )
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      title={t('move.title', { name: plant.name })}
      subtitle={t('move.subtitle', { ...band })}
    >
      <RowGroup footer={isLampOff ? t('move.lampOff') : undefined}>
        {PLACEMENTS.map(renderRow)}
      </RowGroup>
    </Sheet>
  )
}
