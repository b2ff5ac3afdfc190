import { type Href, router } from 'expo-router'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { getItem, type Item } from '@/content/items'
import type { GameState } from '@/domain/game-state'
import type { Plant } from '@/domain/plant'
import { getItemStatus } from '@/domain/shop'
import { useGame } from '@/store/game-context'
import { useItemText } from '../use-item-text'
import { BuyButton } from './BuyButton'
import { ItemNotes } from './ItemNotes'
import { ItemPreview } from './ItemPreview'
import { NextStepButton } from './NextStepButton'
import { PlantPicker } from './PlantPicker'
import { WalletSummary } from './WalletSummary'

/** The plant `plantId` while it is active, or else the first active plant. */
function findPreviewPlant({ plants }: GameState, plantId: string): Plant | undefined {
  const chosenPlant = plants.get(plantId)
  if (chosenPlant?.status === 'active') return chosenPlant
  for (const plant of plants.values()) if (plant.status === 'active') return plant
  return undefined
}

interface PreviewSheetProps {
  item: Item
  isVisible: boolean
  onClose(): void
  onOpenItem(item: Item): void
  onOpenCoins(): void
}

/** Shows an item on the player's own plant or room, sells it, and offers the step after that. */
export function PreviewSheet({
  item,
  isVisible,
  onClose,
  onOpenItem,
  onOpenCoins,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation('shop')
  const { name, description } = useItemText(item)
  const isLocked = useGame((game) => getItemStatus(game, item.id) === 'lampRequired')
  const [plantId, setPlantId] = useState('')
  const plant = useGame((game) => (isVisible ? findPreviewPlant(game, plantId) : undefined))
  const exitHref = useRef<Href>(undefined)

  function exitSheet(href?: Href): void {
    exitHref.current = href
    onClose()
  }

  function navigateAfterExit(): void {
    if (exitHref.current) router.navigate(exitHref.current)
    exitHref.current = undefined
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={navigateAfterExit}
      title={name}
      subtitle={description}
      footer={
        <>
          <WalletSummary itemId={item.id} />
          {isLocked ? (
            <Button
              label={t('actions.seeLamp')}
              icon="lightbulb"
              onPress={() => onOpenItem(getItem('grow-lamp'))}
            />
          ) : (
            <BuyButton key={item.id} item={item} onOpenCoins={onOpenCoins}>
              <NextStepButton item={item} plant={plant} onExit={exitSheet} />
            </BuyButton>
          )}
        </>
      }
    >
      <ItemPreview item={item} plant={plant} />
      {item.kind === 'pot' && <PlantPicker selectedPlantId={plant?.id} onSelect={setPlantId} />}
      <ItemNotes item={item} />
    </Sheet>
  )
}
