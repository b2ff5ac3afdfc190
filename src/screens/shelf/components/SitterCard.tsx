import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { showToast } from '@/components/ui/toast'
import { endPause, PAUSED_INDEFINITELY } from '@/domain/pause'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useFormatters } from '@/i18n/formatters'
import { useDispatch, useGame } from '@/store/game-context'
import { useIsCompact } from '../use-is-compact'
import { CardHeading } from './CardHeading'

export function SitterCard(): ReactElement {
  const { t } = useTranslation('shelf')
  const { formatLongDate } = useFormatters()
  const dispatch = useDispatch()
  const isCompact = useIsCompact()
  const pausedUntil = useGame((game) => game.pausedUntil)
  const message =
    pausedUntil === null || pausedUntil === PAUSED_INDEFINITELY
      ? t('sitter.indefinitely')
      : t('sitter.untilDate', { date: formatLongDate(pausedUntil) })

  return (
    <Card accent="water" className="gap-3">
      <CardHeading title={t('sitter.title')} message={message}>
        <PixelIcon name="suitcase" size={72} />
      </CardHeading>
      <Button
        label={t('sitter.end')}
        variant="card"
        size={isCompact ? 'small' : 'large'}
        icon="play-arrow"
        onPress={() => dispatch(endPause, undefined, () => showToast(t('sitter.ended')))}
      />
    </Card>
  )
}
