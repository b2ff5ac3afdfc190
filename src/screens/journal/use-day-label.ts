import { useTranslation } from 'react-i18next'
import { addDays, getLocalDate, getStartOfDate, type LocalDate } from '@/domain/calendar'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'

/** Returns a function that formats a date as "Today", "Yesterday" or in full. */
export function useDayLabel(): (date: LocalDate) => string {
  const { t } = useTranslation('journal')
  const { formatLongDate } = useFormatters()
  const today = useGame((game) => getLocalDate(game.clock.now))
  return (date) => {
    if (date === today) return t('today')
    return date === addDays(today, -1) ? t('yesterday') : formatLongDate(getStartOfDate(date))
  }
}
