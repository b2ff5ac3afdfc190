import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { getToxicPlantsInReach } from '@/domain/pet-reach'
import { useGame } from '@/store/game-context'

/** Names a toxic plant in the pet's reach, and reports whether the pet has already nibbled one. */
export function PetNotice({ onSelectPlant }: { onSelectPlant(plantId: string): void }): ReactNode {
  const { t } = useTranslation('room')
  const { petId, isPetSad } = useGame((game) => game.room)
  const plant = useGame((game) => getToxicPlantsInReach(game)[0])
  if (!petId || !plant) return null

  const accent = isPetSad ? 'danger' : 'warning'
  return (
    <Card
      accent={accent}
      radius="row"
      isPadded={false}
      onPress={() => onSelectPlant(plant.id)}
      className="mx-5 flex-row items-center gap-3 px-4 py-2.5"
    >
      <Icon name={isPetSad ? 'sick' : 'warning'} color={accent} />
      <View className="flex-1">
        <Text variant="label" weight="bold" color={accent}>
          {t(isPetSad ? `pet.${petId}.sadTitle` : `pet.${petId}.riskTitle`)}
        </Text>
        <Text variant="caption">{t('pet.advice', { name: plant.name })}</Text>
      </View>
    </Card>
  )
}
