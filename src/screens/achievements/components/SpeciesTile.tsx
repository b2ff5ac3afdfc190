import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PlantStand } from '@/components/PlantStand'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import type { Species } from '@/content/species'
import { LAST_STAGE } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { useGame } from '@/store/game-context'

/** A species at the highest stage that the player has reached, or its silhouette if never owned. */
export function SpeciesTile({ species: { id, canBloom } }: { species: Species }): ReactElement {
  const { t } = useTranslation(['achievements', 'common', 'species'])
  const { isNarrow } = useWindowClass()
  const record = useGame((game) => game.progress.collection[id])
  return (
    <Card
      radius="row"
      isPadded={false}
      testID={`collection-${id}`}
      onPress={() => router.navigate(`/species/${id}`)}
      className="grow p-1.5"
    >
      <PlantStand
        appearance={getSpeciesAppearance(
          id,
          record?.highestStage ?? LAST_STAGE,
          record?.hasBloomed,
        )}
        isMuted={!record}
        isSilhouette={!record}
      />
      <View className={`gap-1.5 py-2 ${isNarrow ? 'px-1' : 'px-2'}`}>
        <Text
          variant={isNarrow ? 'label' : 'body'}
          weight="bold"
          color={record ? 'foreground' : 'muted'}
        >
          {t(`species:${id}.name`)}
        </Text>
        {record ? (
          <View className="flex-row flex-wrap gap-1">
            <Badge
              label={t(`common:stages.${record.highestStage}`)}
              icon={record.highestStage === LAST_STAGE ? 'check' : undefined}
            />
            {canBloom && (
              <Badge
                label={t(record.hasBloomed ? 'collection.hasBloomed' : 'collection.notBloomed')}
                icon={record.hasBloomed ? 'local-florist' : undefined}
                accent={record.hasBloomed ? 'health' : 'neutral'}
              />
            )}
          </View>
        ) : (
          <Text variant="label" color="muted">
            {t('collection.notOwned')}
          </Text>
        )}
      </View>
    </Card>
  )
}
