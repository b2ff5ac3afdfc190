import { memo, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { announceMessage } from '@/components/ui/announce'
import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { getSpecies, type SpeciesId } from '@/content/species'
import { hashText } from '@/domain/random'
import { useGame } from '@/store/game-context'

/** One of the species' facts. The date chooses the first, and a button steps through the rest. */
export const FactCard = memo(function FactCard({
  speciesId,
}: {
  speciesId: SpeciesId
}): ReactElement {
  const { t } = useTranslation(['plant', 'species'])
  const date = useGame((game) => game.clock.latestDate)
  const [offset, setOffset] = useState(0)
  const facts = getSpecies(speciesId).factKeys.map((key) => t(`species:${key}`))
  const getFact = (factOffset: number): string =>
    facts[(Math.abs(hashText(date)) + factOffset) % facts.length] ?? ''

  function showNextFact(): void {
    setOffset(offset + 1)
    announceMessage(getFact(offset + 1))
  }

  return (
    <Card radius="row" accent="gold" className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" weight="bold">
          {t('fact.title')}
        </Text>
        <Text variant="label" testID="fun-fact">
          {getFact(offset)}
        </Text>
      </View>
      <IconButton icon="autorenew" label={t('fact.next')} onPress={showNextFact} />
    </Card>
  )
})
