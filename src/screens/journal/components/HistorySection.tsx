import { type ReactElement, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionTabs } from '@/components/SectionTabs'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import type { Plant } from '@/domain/plant'
import { createPlantHistory } from '@/domain/plant-history'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { useGame, useGameStore } from '@/store/game-context'
import { CareDayGroup } from './CareDayGroup'
import { TimelineRow } from './TimelineRow'

const SECTIONS = ['story', 'care'] as const

/** `JOURNAL_LIMITS` bounds both lists, so neither is virtualised. */
export function HistorySection({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('journal')
  const store = useGameStore()
  const now = useGame((game) => game.clock.now)
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('story')
  // Every journal write also replaces `plant`, which makes this read again.
  const { timeline, careDays } = useMemo(
    () => createPlantHistory(store.readJournal(plant.id), now),
    [store, plant, now],
  )

  function renderContent(): ReactElement | ReactElement[] {
    if ((section === 'story' ? timeline : careDays).length === 0) {
      return (
        <Card className="items-center gap-2">
          <PixelIcon name="journal" size={96} />
          <Text color="muted" className="text-center">
            {t(`empty.${section}`)}
          </Text>
        </Card>
      )
    }
    if (section === 'care') return careDays.map((day) => <CareDayGroup key={day.date} day={day} />)
    return (
      <Card isPadded={false} className="px-4 py-2">
        {timeline.map((entry, index) => (
          <TimelineRow
            key={entry.index}
            entry={entry}
            isFirst={index === 0}
            isLast={index === timeline.length - 1}
          />
        ))}
      </Card>
    )
  }

  return (
    <>
      <SectionTabs
        sections={SECTIONS}
        selectedSection={section}
        getLabel={(option) => t(`sections.${option}`)}
        onSelect={setSection}
      />
      {renderContent()}
    </>
  )
}
