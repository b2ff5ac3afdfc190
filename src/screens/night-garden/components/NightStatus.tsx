import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { useWindowClass } from '@/components/use-window-class'
import { hasActivePlant } from '@/domain/adoption'
import { getNightDate, NIGHT_END_HOUR, NIGHT_START_HOUR } from '@/domain/calendar'
import { findTonightsVisit, findUncollectedVisit } from '@/domain/night-garden'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { NightCard } from './NightCard'
import { VisitCard } from './VisitCard'

export function NightStatus(): ReactElement {
  const { t } = useTranslation('night')
  const { formatTimeOfDay } = useFormatters()
  const { isShort } = useWindowClass()
  const visit = useGame((game) => findUncollectedVisit(game) ?? findTonightsVisit(game))
  const hasPlant = useGame(hasActivePlant)
  const isNight = useGame((game) => getNightDate(game.clock.now) !== null)
  if (visit) return <VisitCard visit={visit} />

  const formatHour = (hour: number): string =>
    formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`)
  const hours = { start: formatHour(NIGHT_START_HOUR), end: formatHour(NIGHT_END_HOUR) }
  if (!hasPlant) {
    return (
      <NightCard icon="seed-packet" title={t('empty.title')} message={t('empty.message', hours)}>
        <Button
          size={isShort ? 'small' : 'large'}
          icon="add"
          label={t('empty.adopt')}
          onPress={() => router.navigate('/adopt')}
        />
      </NightCard>
    )
  }
  return isNight ? (
    <NightCard icon="moon" title={t('quiet.title')} message={t('quiet.message', hours)} />
  ) : (
    <NightCard icon="sun" title={t('day.title')} message={t('day.message', hours)} />
  )
}
