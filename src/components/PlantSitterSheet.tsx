import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { addDays, getLocalDate, type LocalDate } from '@/domain/calendar'
import {
  endPause,
  getActivePauseEnd,
  getPauseEndTime,
  PAUSED_INDEFINITELY,
  startPause,
} from '@/domain/pause'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useDispatch, useGame } from '@/store/game-context'
import { announceMessage } from './ui/announce'
import { Button } from './ui/Button'
import { Card } from './ui/Card'
import { Chip } from './ui/Chip'
import type { ModalControlProps } from './ui/ModalLayer'
import { OptionRow } from './ui/OptionRow'
import { RowGroup } from './ui/RowGroup'
import { Sheet } from './ui/Sheet'
import { StepperRow } from './ui/StepperRow'
import { Text } from './ui/Text'
import { showToast } from './ui/toast'
import { useWindowClass } from './use-window-class'

const PRESETS = [
  { name: 'weekend', dayCount: 3 },
  { name: 'week', dayCount: 7 },
  { name: 'fortnight', dayCount: 14 },
] as const
const DEFAULT_DAY_COUNT = 7

/** Starts, changes and ends the pause. */
export function PlantSitterSheet({
  isVisible,
  onClose,
  onClosed,
}: ModalControlProps): ReactElement {
  const { t } = useTranslation('pause')
  const { formatDate, formatTime } = useFormatters()
  const dispatch = useDispatch()
  const { isNarrow } = useWindowClass()
  const today = useGame((game) => getLocalDate(game.clock.now))
  const pausedUntil = useGame(getActivePauseEnd)
  const [draftUntil, setDraftUntil] = useState<number | null>(null)
  if (!isVisible && draftUntil !== null) setDraftUntil(null)
  const until = draftUntil ?? pausedUntil ?? getPauseEndTime(addDays(today, DEFAULT_DAY_COUNT))

  function describePause(endsAt: number): string {
    return endsAt === PAUSED_INDEFINITELY
      ? t('activeIndefinitely')
      : t('activeUntilDate', { date: formatDate(endsAt), time: formatTime(endsAt) })
  }

  function closeWithToast(message: string): void {
    onClose()
    showToast(message, { icon: 'luggage' })
  }

  const footer = (
    <>
      {until !== pausedUntil && (
        <Button
          testID="start-pause"
          label={t(pausedUntil === null ? 'start' : 'update')}
          onPress={() =>
            dispatch(startPause, { until }, () => closeWithToast(describePause(until)))
          }
        />
      )}
      {pausedUntil !== null && (
        <Button
          label={t('end')}
          variant={until === pausedUntil ? 'primary' : 'ghost'}
          onPress={() => dispatch(endPause, undefined, () => closeWithToast(t('ended')))}
        />
      )}
    </>
  )

  return (
    <Sheet
      title={t('title')}
      footer={footer}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
    >
      <Card
        accent={pausedUntil === null ? 'water' : 'primary'}
        radius="row"
        className="flex-row items-center gap-3"
      >
        {!isNarrow && <PixelIcon name="suitcase" size={64} />}
        <View accessible className="flex-1">
          <Text variant="heading">{t(pausedUntil === null ? 'invitation' : 'active')}</Text>
          <Text variant="label" color="muted">
            {pausedUntil === null ? t('explanation') : describePause(pausedUntil)}
          </Text>
        </View>
      </Card>
      <PauseEndPicker today={today} until={until} onChange={setDraftUntil} />
    </Sheet>
  )
}

interface PauseEndPickerProps {
  today: LocalDate
  until: number
  onChange(until: number): void
}

function PauseEndPicker({ today, until, onChange }: PauseEndPickerProps): ReactElement {
  const { t } = useTranslation('pause')
  const { formatDate, formatWeekday } = useFormatters()
  const isDated = until !== PAUSED_INDEFINITELY
  const date = isDated ? getLocalDate(until) : addDays(today, DEFAULT_DAY_COUNT)

  function selectDate(nextDate: LocalDate): void {
    const endsAt = getPauseEndTime(nextDate)
    onChange(endsAt)
    announceMessage(formatDate(endsAt))
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PRESETS.map(({ name, dayCount }) => (
          <Chip
            key={name}
            isStretched
            label={t(`presets.${name}`)}
            isSelected={isDated && date === addDays(today, dayCount)}
            onPress={() => selectDate(addDays(today, dayCount))}
          />
        ))}
      </View>
      <RowGroup>
        <OptionRow
          icon="event"
          accent="water"
          title={t('untilDate')}
          isSelected={isDated}
          onPress={() => selectDate(date)}
        />
        {isDated && (
          <StepperRow
            label={formatWeekday(until)}
            value={formatDate(until)}
            decrementLabel={t('previousDay')}
            incrementLabel={t('nextDay')}
            canDecrement={date > addDays(today, 1)}
            onStep={(direction) => selectDate(addDays(date, direction))}
          />
        )}
        <OptionRow
          icon="all-inclusive"
          accent="wipe"
          title={t('indefinitely')}
          isSelected={!isDated}
          onPress={() => onChange(PAUSED_INDEFINITELY)}
        />
      </RowGroup>
    </>
  )
}
