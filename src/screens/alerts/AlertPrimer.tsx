import { type ReactElement, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { hasQuietHours } from '@/domain/alerts/quiet-hours'
import type { GameState } from '@/domain/game-state'
import type { Plant } from '@/domain/plant'
import { updateSettings } from '@/domain/settings'
import { useFormatters } from '@/i18n/formatters'
import { useAlertPermission } from '@/store/alerts/alerts-context'
import { useDispatch, useGame } from '@/store/game-context'
import { SampleAlert } from './components/SampleAlert'

/** Each change to the plant restarts this delay, so the sheet does not interrupt its first care. */
const PRIMER_DELAY_MS = 8000

function findPrimerPlant({ settings, plants }: GameState): Plant | undefined {
  if (settings.isAlertPrimerAnswered) return undefined
  return [...plants.values()].find((plant) => plant.status === 'active')
}

/** Explains alerts after the first adoption, before the system prompt. */
export function AlertPrimer(): ReactElement | null {
  const { t } = useTranslation(['alerts', 'common'])
  const { formatTimeOfDay } = useFormatters()
  const dispatch = useDispatch()
  const { permission, requestPermission } = useAlertPermission()
  const settings = useGame((game) => game.settings)
  const candidate = useGame((game) =>
    permission === 'undetermined' ? findPrimerPlant(game) : undefined,
  )
  // It outlives `candidate`, so that the sheet keeps its content through the exit animation.
  const [plant, setPlant] = useState<Plant>()
  const isAccepted = useRef(false)

  useEffect(() => {
    if (!candidate) return
    const timeout = setTimeout(() => setPlant(candidate), PRIMER_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [candidate])
  if (!plant) return null

  function answerPrimer(shouldRequest: boolean): void {
    isAccepted.current = shouldRequest
    dispatch(updateSettings, { isAlertPrimerAnswered: true })
  }

  function handleClosed(): void {
    if (isAccepted.current) requestPermission()
  }

  return (
    <Sheet
      title={t('primer.title', { name: plant.name })}
      isVisible={candidate !== undefined}
      onClose={() => answerPrimer(false)}
      onClosed={handleClosed}
      footer={
        <>
          <Button
            testID="primer-allow"
            label={t('banner.allow')}
            icon="notifications-active"
            onPress={() => answerPrimer(true)}
          />
          <Button
            label={t('common:buttons.notNow')}
            variant="ghost"
            size="small"
            onPress={() => answerPrimer(false)}
          />
        </>
      }
    >
      <SampleAlert plant={plant} />
      <View className="gap-3 px-1">
        <Text color="muted">{t('primer.message')}</Text>
        <PrimerFact icon="spa" text={t('primer.dailyLimit')} />
        {hasQuietHours(settings) && (
          <PrimerFact
            icon="bedtime"
            text={t('primer.quietHours', {
              start: formatTimeOfDay(settings.quietStart),
              end: formatTimeOfDay(settings.quietEnd),
            })}
          />
        )}
        <PrimerFact icon="tune" text={t('primer.customisation')} />
      </View>
    </Sheet>
  )
}

function PrimerFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color="primary" size={20} />
      <Text variant="label" weight="medium" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
