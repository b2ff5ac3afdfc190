import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { ShelfPlank } from '@/components/PlantStand'
import { Card } from '@/components/ui/Card'
import { getNightDate } from '@/domain/calendar'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame } from '@/store/game-context'
import type { ShelfEntry } from '../shelf-summary'
import { useIsCompact } from '../use-is-compact'
import { CardHeading } from './CardHeading'
import { PlantThumbnail } from './PlantThumbnail'

const MAX_THUMBNAIL_COUNT = 9
const THUMBNAIL_SIZE = 64
/** The gutters and the card's inner margins. */
const HORIZONTAL_MARGIN = 64

/** It is as tall as the care card that it replaces, so the grid stays in position. */
export function CaredForCard({ entries }: { entries: readonly ShelfEntry[] }): ReactElement {
  const { t } = useTranslation('shelf')
  const { width } = useWindowDimensions()
  const isCompact = useIsCompact()
  const isNight = useGame((game) => getNightDate(game.clock.now) !== null)
  const fittingCount = Math.floor((width - HORIZONTAL_MARGIN) / THUMBNAIL_SIZE)
  const shownEntries = entries
    .filter(({ status }) => status === 'active')
    .slice(0, Math.min(MAX_THUMBNAIL_COUNT, fittingCount))

  return (
    <Card accent="primary" isPadded={false}>
      <View
        className={`justify-between overflow-hidden rounded-card ${isCompact ? '' : 'min-h-40'}`}
      >
        <View className={`px-5 ${isCompact ? 'pt-3' : 'pt-5'}`}>
          <CardHeading
            title={t('caredFor.title')}
            message={t(isNight ? 'caredFor.nightMessage' : 'caredFor.dayMessage')}
          >
            <PixelIcon name={isNight ? 'moon' : 'sun'} size={48} />
          </CardHeading>
        </View>
        <View>
          <View className="z-10 -mb-0.5 flex-row items-end justify-center">
            {shownEntries.map(({ id }) => (
              <PlantThumbnail key={id} plantId={id} isAsleep={isNight} />
            ))}
            {shownEntries.length < fittingCount && <PixelIcon name="watering-can" size={40} />}
          </View>
          <ShelfPlank />
        </View>
      </View>
    </Card>
  )
}
