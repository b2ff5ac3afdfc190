import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { useShopLink } from '@/components/use-shop-link'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

/** Leads a player who does not own the grow lamp to the Shop. */
export function LampDialog({ isVisible, onClose }: ModalControlProps): ReactElement {
  const { t } = useTranslation(['room', 'common'])
  const { openShop, onClosed } = useShopLink(onClose, 'grow-lamp')
  return (
    <ConfirmDialog
      isVisible={isVisible}
      picture={<PixelIcon name="grow-lamp" size={96} />}
      title={t('lampDialog.title')}
      message={t('lampDialog.message')}
      confirmLabel={t('lampDialog.confirm')}
      cancelLabel={t('common:buttons.notNow')}
      onConfirm={openShop}
      onCancel={onClose}
      onClosed={onClosed}
    />
  )
}
