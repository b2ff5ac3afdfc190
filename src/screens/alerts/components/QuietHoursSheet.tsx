import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { announceMessage } from '@/components/ui/announce'
import { Button } from '@/components/ui/Button'
import type { ModalControlProps } from '@/components/ui/ModalLayer'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { StepperRow } from '@/components/ui/StepperRow'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { hasQuietHours, type QuietHours, stepQuietHours } from '@/domain/alerts/quiet-hours'
import { DEFAULT_QUIET_HOURS } from '@/domain/game-state'
import { updateSettings } from '@/domain/settings'
import { useFormatters } from '@/i18n/formatters'
import { useDispatch, useGame } from '@/store/game-context'

const BOUNDARIES = [
  { field: 'quietStart', name: 'start' },
  { field: 'quietEnd', name: 'end' },
] as const

export function QuietHoursSheet(props: ModalControlProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common'])
  const { formatTimeOfDay } = useFormatters()
  const dispatch = useDispatch()
  const settings = useGame((game) => game.settings)
  const isOn = hasQuietHours(settings)

  function switchQuietHours(shouldEnable: boolean): void {
    dispatch(updateSettings, shouldEnable ? DEFAULT_QUIET_HOURS : { quietEnd: settings.quietStart })
  }

  function stepBoundary(field: keyof QuietHours, direction: -1 | 1): void {
    const quietHours = stepQuietHours(settings, field, direction)
    dispatch(updateSettings, quietHours, () => announceMessage(formatTimeOfDay(quietHours[field])))
  }

  return (
    <Sheet
      title={t('quietHours.title')}
      footer={<Button label={t('common:buttons.done')} onPress={props.onClose} />}
      {...props}
    >
      <RowGroup footer={t(isOn ? 'quietHours.explanation' : 'quietHours.offExplanation')}>
        <ToggleRow
          icon="bedtime"
          accent="wipe"
          title={t('quietHours.toggle')}
          isOn={isOn}
          onChange={switchQuietHours}
        />
        {isOn &&
          BOUNDARIES.map(({ field, name }) => (
            <StepperRow
              key={field}
              label={t(`quietHours.${name}`)}
              value={formatTimeOfDay(settings[field])}
              decrementLabel={t(`quietHours.${name}Earlier`)}
              incrementLabel={t(`quietHours.${name}Later`)}
              onStep={(direction) => stepBoundary(field, direction)}
            />
          ))}
      </RowGroup>
    </Sheet>
  )
}
