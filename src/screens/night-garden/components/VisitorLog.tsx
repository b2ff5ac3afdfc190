import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import { VISITOR_IDS, type VisitorId } from '@/content/visitors'
import type { Visit } from '@/domain/game-state'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'
import { SWATCHES } from '@/theme/swatches'
import { useTheme } from '@/theme/theme-context'

interface VisitorRowProps {
  visitorId: VisitorId
  /** The visits of `visitorId`, oldest first. */
  visits: readonly Visit[]
}

function VisitorRow({ visitorId, visits }: VisitorRowProps): ReactElement {
  const { t } = useTranslation('night')
  const { formatDate } = useFormatters()
  const { colors } = useTheme()
  const { isNarrow } = useWindowClass()
  const lastVisit = visits[visits.length - 1]
  return (
    <Card radius="row" isPadded={false} testID={`visitor-${visitorId}`}>
      <View accessible className="flex-row items-center gap-3 p-3">
        <View
          className="rounded-md p-1.5"
          style={{ backgroundColor: lastVisit ? SWATCHES.midnight : colors.inset }}
        >
          <PixelIcon
            name={visitorId}
            size={isNarrow ? 48 : 64}
            tintColor={lastVisit ? undefined : colors.muted}
          />
        </View>
        <View className="flex-1 gap-0.5">
          <Text weight="bold">
            {lastVisit ? t(`visitors.${visitorId}.name`) : t('log.unknown')}
          </Text>
          {lastVisit && (
            <Text variant="caption" weight="bold" color="primary">
              {t('log.sightings', { count: visits.length, date: formatDate(lastVisit.at) })}
            </Text>
          )}
          <Text variant="label" color="muted">
            {t(`visitors.${visitorId}.${lastVisit ? 'fact' : 'hint'}`)}
          </Text>
        </View>
      </View>
    </Card>
  )
}

export function VisitorLog(): ReactElement {
  const { t } = useTranslation('night')
  const visits = useGame((game) => game.visits)
  const seenCount = new Set(visits.map(({ visitorId }) => visitorId)).size
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1">
        <Text role="heading" variant="heading">
          {t('log.title')}
        </Text>
        <Text variant="label" color="muted">
          {t('log.progress', { seen: seenCount, total: VISITOR_IDS.length })}
        </Text>
      </View>
      {VISITOR_IDS.map((visitorId) => (
        <VisitorRow
          key={visitorId}
          visitorId={visitorId}
          visits={visits.filter((visit) => visit.visitorId === visitorId)}
        />
      ))}
    </View>
  )
}
