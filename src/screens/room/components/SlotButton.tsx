import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Rect } from '@/graphics/room/room-layout'
import { getCompatibleSlotIds, isSameItem, type RoomItem, type SlotId } from '../room-item'
import { useItemDescription } from '../use-item-description'
import { useItemName } from '../use-item-name'
import type { Selection } from '../use-selection'
import type { SlotFit } from '../use-slot-fits'
import { DraggableButton } from './DraggableButton'
import { SlotMarker } from './SlotMarker'

interface SlotButtonProps {
  slotId: SlotId
  rect: Rect
  occupant: RoomItem | null
  fit: SlotFit | undefined
  selection: Selection
}

/** Selects its occupant or, while an item is selected, moves that item to the slot. */
export function SlotButton({ slotId, rect, occupant, fit, selection }: SlotButtonProps): ReactNode {
  const { t } = useTranslation('room')
  const name = useItemName(occupant)
  const description = useItemDescription(occupant)
  const { item } = selection
  if (item ? !getCompatibleSlotIds(item).includes(slotId) : !occupant) return null

  const isSource = item !== null && isSameItem(occupant, item)

  function getLabel(): string {
    const slot = t(`slots.${slotId}`)
    if (!item) return t('slotLabel.occupied', { name, slot })
    const action = occupant
      ? t(isSource ? 'slotLabel.current' : 'slotLabel.swap', { name, slot })
      : t('slotLabel.empty', { slot })
    if (!fit) return action
    const light = t(`lightFit.${fit.light}`)
    return fit.reach
      ? t('slotLabel.withLightAndReach', { action, light, reach: t(`reach.${fit.reach}`) })
      : t('slotLabel.withLight', { action, light })
  }

  function handlePress(): void {
    if (item) selection.placeItem(slotId)
    else if (occupant) selection.selectItem(occupant)
  }

  return (
    <View className="absolute" style={{ left: rect.x, top: rect.y }}>
      <DraggableButton
        item={selection.isDragging && !isSource ? null : occupant}
        selection={selection}
        direction="any"
        aria-label={getLabel()}
        aria-selected={isSource}
        accessibilityHint={item ? undefined : description}
        testID={`slot-${slotId}`}
        onPress={handlePress}
        className="rounded-md active:bg-card active:opacity-40"
        style={{ width: rect.width, height: rect.height }}
      >
        {item && (
          <SlotMarker
            slotId={slotId}
            fit={fit}
            isSource={isSource}
            isEmpty={!occupant}
            dragValues={selection.dragValues}
          />
        )}
      </DraggableButton>
    </View>
  )
}
