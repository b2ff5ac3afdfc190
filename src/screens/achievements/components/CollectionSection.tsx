import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useColumnCount } from '@/components/use-column-count'
import { ALL_SPECIES } from '@/content/species'
import { getMetricValue } from '@/domain/achievements'
import { useGame } from '@/store/game-context'
import { SpeciesTile } from './SpeciesTile'
import { SummaryCard } from './SummaryCard'

const BLOOMING_SPECIES_COUNT = ALL_SPECIES.filter(({ canBloom }) => canBloom).length

export function CollectionSection(): ReactElement {
  const columnCount = useColumnCount()
  const grownCount = useGame((game) => getMetricValue(game, 'grownSpecies'))
  const bloomedCount = useGame((game) => getMetricValue(game, 'bloomedSpecies'))
  return (
    <>
      <SummaryCard
        icon="seed-packet"
        totals={[
          { textKey: 'collection.grown', value: grownCount, target: ALL_SPECIES.length },
          { textKey: 'collection.bloomed', value: bloomedCount, target: BLOOMING_SPECIES_COUNT },
        ]}
      />
      <View className="-m-1.5 flex-row flex-wrap">
        {ALL_SPECIES.map((species) => (
          <View key={species.id} className="p-1.5" style={{ width: `${100 / columnCount}%` }}>
            <SpeciesTile species={species} />
          </View>
        ))}
      </View>
    </>
  )
}
