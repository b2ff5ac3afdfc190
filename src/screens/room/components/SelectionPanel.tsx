import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import { useGame } from '@/store/game-context'
import { useTheme } from '@/theme/theme-context'
import { findItemSlot, type RoomItem } from '../room-item'
import type { Selection } from '../use-selection'
import { DropHighlight } from './DropHighlight'
import { FitLegend } from './FitLegend'

interface SelectionPanelProps {
  item: RoomItem
  selection: Selection
  onChangePot(plantId: string): void
}

/** The actions for the selected item. During a drag it is the drop target for the tray. */
export function SelectionPanel({
  item,
  selection,
  onChangePot,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation(['room', 'common'])
  const { shadows } = useTheme()
  const { isNarrow } = useWindowClass()
  const isInTray = useGame((game) => findItemSlot(game.room, item) === null)
  const buttonProps = { size: 'small', variant: 'secondary', className: 'grow' } as const

  return (
    <View
      testID="selection-panel"
      className="gap-2 rounded-row bg-card p-2.5"
      style={shadows.floating}
    >
      {selection.isDragging ? (
        <View className="min-h-11 flex-row items-center justify-center gap-2 rounded-md border-2 border-primary border-dashed px-3">
          <DropHighlight target="tray" dragValues={selection.dragValues} borderRadius={14} />
          <Icon name="move-to-inbox" color="primary" size={18} />
          <Text variant="label" weight="bold" className="shrink">
            {t('selection.dropInTray')}
          </Text>
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-1">
          {item.kind === 'plant' && (
            <>
              <Button
                {...buttonProps}
                variant="primary"
                label={t('selection.open')}
                onPress={() => router.navigate(`/plant/${item.id}`)}
              />
              <Button
                {...buttonProps}
                label={t('selection.changePot')}
                accessibilityLabel={t('selection.changePotLabel')}
                icon={isNarrow ? undefined : 'palette'}
                testID="change-pot"
                onPress={() => onChangePot(item.id)}
              />
            </>
          )}
          {isInTray ? (
            <Button
              {...buttonProps}
              label={t('common:buttons.notNow')}
              onPress={selection.clearSelection}
            />
          ) : (
            <Button
              {...buttonProps}
              label={t('selection.toTray')}
              accessibilityLabel={t('selection.toTrayLabel')}
              icon={isNarrow ? undefined : 'move-to-inbox'}
              onPress={() => selection.placeItem(null)}
            />
          )}
        </View>
      )}
      <FitLegend item={item} />
    </View>
  )
}
