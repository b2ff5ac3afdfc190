import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CARE_STYLES, METER_STYLES } from '@/components/care-styles'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { hasQuietHours } from '@/domain/alerts/quiet-hours'
import { ALERT_TYPES } from '@/domain/game-state'
import { updateSettings } from '@/domain/settings'
import { useFormatters } from '@/i18n/formatters'
import { useDispatch, useGame } from '@/store/game-context'
import { QuietHoursSheet } from './components/QuietHoursSheet'

const ALERT_STYLES = {
  health: METER_STYLES.health,
  thirst: CARE_STYLES.water,
  hunger: CARE_STYLES.feed,
  bugs: CARE_STYLES.treat,
  missYou: { icon: 'waving-hand', accent: 'gold' },
} as const

export function AlertsSection(): ReactElement {
  const { t } = useTranslation('alerts')
  const { formatTimeOfDay } = useFormatters()
  const dispatch = useDispatch()
  const settings = useGame((game) => game.settings)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { notify, quietStart, quietEnd } = settings
  const range = { start: formatTimeOfDay(quietStart), end: formatTimeOfDay(quietEnd) }

  return (
    <>
      <RowGroup title={t('section.title')} footer={t('section.footer')}>
        {ALERT_TYPES.map((type) => (
          <ToggleRow
            key={type}
            {...ALERT_STYLES[type]}
            title={t(`types.${type}.title`)}
            subtitle={t(`types.${type}.summary`)}
            isOn={notify[type]}
            onChange={(isOn) => dispatch(updateSettings, { notify: { ...notify, [type]: isOn } })}
          />
        ))}
        <ListRow
          testID="quiet-hours-row"
          icon="bedtime"
          accent="wipe"
          title={t('quietHours.title')}
          subtitle={hasQuietHours(settings) ? t('quietHours.range', range) : t('quietHours.off')}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <QuietHoursSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}
