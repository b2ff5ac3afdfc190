import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ItemKind } from '@/content/items'
import { Button } from './ui/Button'
import { Sheet } from './ui/Sheet'
import { useShopLink } from './use-shop-link'

interface ItemSheetProps {
  isVisible: boolean
  onClose(): void
  title: string
  subtitle?: string
  kind: ItemKind
  hasShopLink: boolean
  /** `ItemTile` elements. */
  children: ReactNode
}

/** A sheet with a grid of owned items, and a link to the Shop for the rest. */
export function ItemSheet({
  kind,
  hasShopLink,
  children,
  ...sheetProps
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation('room')
  const { openShop, onClosed } = useShopLink(sheetProps.onClose, { kind })
  return (
    <Sheet
      {...sheetProps}
      onClosed={onClosed}
      footer={
        hasShopLink && (
          <Button label={t('shopLink')} icon="storefront" variant="secondary" onPress={openShop} />
        )
      }
    >
      <View className="-m-1 flex-row flex-wrap">{children}</View>
    </Sheet>
  )
}
