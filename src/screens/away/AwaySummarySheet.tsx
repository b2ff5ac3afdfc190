import { router } from 'expo-router'
import { type ReactElement, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { showToast } from '@/components/ui/toast'
import { createAwaySummary } from '@/domain/away-summary'
import { careForAllPlants } from '@/domain/care-actions'
import { useFormatters } from '@/i18n/formatters'
import { useAbsence, useGameStore } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { Greeting } from './components/Greeting'
import { SummaryRow } from './components/SummaryRow'

export function AwaySummarySheet(): ReactElement | null {
  const { t } = useTranslation(['away', 'common', 'shelf'])
  const { formatDuration } = useFormatters()
  const store = useGameStore()
  const playFeedback = useFeedback()
  const absence = useAbsence()
  const isMemorialRequested = useRef(false)
  const events = absence?.events
  // Computed once for each absence, so that a need that arises later does not open the sheet.
  const summary = useMemo(
    () => events && createAwaySummary(store.getState().game, events),
    [events, store],
  )
  if (!absence || !summary) return null

  const { groups, careCount, greeter } = summary
  const { closeAwaySummary } = store

  function careForAll(): void {
    const result = store.dispatch(careForAllPlants, undefined, (transition) => {
      const count = new Set(transition.events.map(({ plant }) => plant.id)).size
      closeAwaySummary()
      playFeedback('water')
      showToast(t('shelf:care.result', { count }), { icon: 'favorite' })
    })
    if (!result.ok && result.reason === 'alreadyDone') closeAwaySummary()
  }

  function requestMemorial(): void {
    isMemorialRequested.current = true
    closeAwaySummary()
  }

  function handleClosed(): void {
    if (isMemorialRequested.current) router.navigate('/memorial')
    isMemorialRequested.current = false
  }

  const footer =
    careCount > 0 ? (
      <>
        <Text variant="label" color="muted" className="text-center">
          {t('needsCare', { count: careCount })}
        </Text>
        <Button
          testID="away-care"
          icon="water-drop"
          label={t(careCount === 1 ? 'careForSingle' : 'careForAll')}
          onPress={careForAll}
        />
      </>
    ) : (
      <Button label={t('common:buttons.continue')} onPress={closeAwaySummary} />
    )

  return (
    <Sheet
      title={t('title')}
      subtitle={t('subtitle', { duration: formatDuration(absence.endedAt - absence.startedAt) })}
      isVisible={absence.isSummaryOpen}
      onClose={closeAwaySummary}
      onClosed={handleClosed}
      footer={footer}
    >
      {greeter && <Greeting plant={greeter} seed={absence.endedAt} />}
      {groups.length > 0 && (
        <RowGroup>
          {groups.map((group) => (
            <SummaryRow key={group.type} group={group} />
          ))}
        </RowGroup>
      )}
      {groups.some(({ type }) => type === 'died') && (
        <Button
          label={t('openMemorial')}
          icon="local-florist"
          variant="secondary"
          size="small"
          onPress={requestMemorial}
        />
      )}
    </Sheet>
  )
}
