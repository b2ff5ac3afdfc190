import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CARE_STYLES } from '@/components/care-styles'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Text } from '@/components/ui/Text'
import type { CareDay } from '@/domain/plant-history'
import { useFormatters } from '@/i18n/formatters'
import { useDayLabel } from '../use-day-label'

export function CareDayGroup({ day }: { day: CareDay }): ReactElement {
  const { t } = useTranslation(['journal', 'common'])
  const { formatTime } = useFormatters()
  const formatDay = useDayLabel()
  return (
    <RowGroup title={formatDay(day.date)}>
      {day.records.map(({ index, at, careType, pest }) => (
        <ListRow
          key={index}
          {...CARE_STYLES[careType]}
          title={t(`care.${careType}`)}
          subtitle={pest ? t(`common:pests.${pest}`) : undefined}
          trailing={
            <Text variant="label" color="muted">
              {formatTime(at)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  )
}
