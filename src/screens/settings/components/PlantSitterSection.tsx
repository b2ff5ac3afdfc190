import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PlantSitterSheet } from '@/components/PlantSitterSheet'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { getActivePauseEnd, PAUSED_INDEFINITELY } from '@/domain/pause'
import { useFormatters } from '@/i18n/formatters'
import { useGame } from '@/store/game-context'

export function PlantSitterSection(): ReactElement {
  const { t } = useTranslation('pause')
  const { formatDate } = useFormatters()
  const pausedUntil = useGame(getActivePauseEnd)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function getStatusText(): string {
    if (pausedUntil === null) return t('summary')
    if (pausedUntil === PAUSED_INDEFINITELY) return t('statusIndefinite')
    return t('statusUntilDate', { date: formatDate(pausedUntil) })
  }

  return (
    <>
      <RowGroup>
        <ListRow
          testID="plant-sitter-row"
          icon="luggage"
          accent={pausedUntil === null ? 'water' : 'primary'}
          title={t('title')}
          subtitle={getStatusText()}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <PlantSitterSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}
