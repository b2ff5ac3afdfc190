import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { RowGroup } from '@/components/ui/RowGroup'
import { Text } from '@/components/ui/Text'
import { usePurchaseStore } from '@/store/purchases-context'
import { useTheme } from '@/theme/theme-context'
import { BillingNotice } from './BillingNotice'
import { CoinPackRow } from './CoinPackRow'
import { PendingNotice } from './PendingNotice'

export function CoinPacks(): ReactElement {
  const { t } = useTranslation(['shop', 'common'])
  const { colors } = useTheme()
  const store = usePurchaseStore()
  const catalog = useStore(store, (snapshot) => snapshot.catalog)
  const outcome = useStore(store, (snapshot) => snapshot.outcome?.status)

  useEffect(() => {
    store.loadCatalog()
    return store.clearOutcome
  }, [store])

  return (
    <>
      <PendingNotice />
      {(outcome === 'failed' || outcome === 'interrupted' || outcome === 'offline') && (
        <BillingNotice
          picture={outcome === 'failed' ? 'cracked-pot' : 'closed-shop'}
          accent="warning"
          title={t(`packs.${outcome}.title`)}
          message={t(`packs.${outcome}.message`)}
        />
      )}
      {catalog.status === 'loading' && (
        <Card radius="row" className="min-h-40 items-center justify-center gap-3">
          <ActivityIndicator size="large" color={colors.primary} />
          <Text variant="label" color="muted" className="text-center">
            {t('packs.loading')}
          </Text>
        </Card>
      )}
      {(catalog.status === 'offline' || catalog.status === 'unreachable') && (
        <BillingNotice
          picture="closed-shop"
          title={t(`packs.${catalog.status}.title`)}
          message={t(`packs.${catalog.status}.message`)}
        >
          <Button
            label={t('common:buttons.retry')}
            icon="refresh"
            variant="secondary"
            size="small"
            onPress={store.loadCatalog}
          />
        </BillingNotice>
      )}
      {catalog.status === 'ready' && (
        <RowGroup title={t('packs.title')} footer={t('packs.note')}>
          {catalog.products.map((product) => (
            <CoinPackRow key={product.productId} {...product} />
          ))}
        </RowGroup>
      )}
    </>
  )
}
