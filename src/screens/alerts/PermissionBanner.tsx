import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useServices } from '@/services/services-context'
import { useAlertPermission } from '@/store/alerts/alerts-context'

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts')
  const { notifier } = useServices()
  const { permission, requestPermission } = useAlertPermission()
  if (permission === null || permission === 'granted') return null

  return (
    <Card testID="permission-banner" accent="gold" radius="row" className="gap-3">
      <View className="flex-row items-center gap-3">
        <PixelIcon name="bell" size={48} />
        <View accessible className="flex-1">
          <Text variant="heading">{t('banner.title')}</Text>
          <Text variant="label" color="muted">
            {t(`banner.${permission}`)}
          </Text>
        </View>
      </View>
      {permission === 'denied' ? (
        <Button
          size="small"
          label={t('banner.openSettings')}
          onPress={() => notifier.openSystemSettings().catch(console.warn)}
        />
      ) : (
        <Button size="small" label={t('banner.allow')} onPress={requestPermission} />
      )}
    </Card>
  )
}
