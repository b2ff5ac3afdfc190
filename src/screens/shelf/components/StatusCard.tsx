import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { isPaused } from '@/domain/pause'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import type { ShelfSummary } from '../shelf-summary'
import { useIsCompact } from '../use-is-compact'
import { CardHeading } from './CardHeading'
import { CareCard } from './CareCard'
import { CaredForCard } from './CaredForCard'
import { RiskWarning } from './RiskWarning'
import { SitterCard } from './SitterCard'

/** The card above the grid. It shows the highest-priority action. */
export function StatusCard({ summary }: { summary: ShelfSummary }): ReactElement {
  const { t } = useTranslation('shelf')
  const isSitterActive = useGame(isPaused)
  const isCompact = useIsCompact()
  const { entries, plantIds, firstDeath, atRiskCount } = summary

  if (isSitterActive) return <SitterCard />
  if (plantIds.wilted.length === entries.length) {
    return (
      <Card accent="primary" className="gap-3">
        <CardHeading title={t('freshStart.title')} message={t('freshStart.message')}>
          <PixelIcon name="seed-packet" size={72} />
        </CardHeading>
        <Button
          label={t('empty.adopt')}
          icon="add"
          size={isCompact ? 'small' : 'large'}
          onPress={() => router.navigate('/adopt')}
        />
      </Card>
    )
  }
  return (
    <>
      {plantIds.needsCare.length > 0 ? (
        <CareCard plantIds={plantIds.needsCare} />
      ) : (
        <CaredForCard entries={entries} />
      )}
      {firstDeath && (
        <RiskWarning
          plantId={firstDeath.plantId}
          deathAt={firstDeath.at}
          otherCount={atRiskCount - 1}
          needsCare={plantIds.needsCare.includes(firstDeath.plantId)}
        />
      )}
    </>
  )
}
