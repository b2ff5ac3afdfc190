import type { i18n as I18n } from 'i18next'
import { getAlertType, type PlannedAlert } from '@/domain/alerts/alert'
import type { Plant } from '@/domain/plant'
import type { AlertContent } from '@/services/notifier'

export function createAlertContent(
  { kind, plantIds }: PlannedAlert,
  speaker: Plant | undefined,
  i18n: I18n,
): AlertContent {
  const t = i18n.getFixedT(null, ['alerts', 'voice'])
  if (!speaker) {
    return { title: t('shelfGreeting.title'), body: t('shelfGreeting.body'), targetPlantId: null }
  }

  const body = t(`voice:${speaker.personality}.alert.${kind}`)
  const type = getAlertType(kind)
  if (type === 'missYou' || plantIds.length === 1) {
    return { title: speaker.name, body, targetPlantId: speaker.id }
  }
  const title = t(`merged.${type}`, { name: speaker.name, count: plantIds.length - 1 })
  return { title, body, targetPlantId: null }
}
