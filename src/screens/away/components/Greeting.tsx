import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PlantStand } from '@/components/PlantStand'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import { getAppearance } from '@/domain/appearance'
import type { Plant } from '@/domain/plant'
import { getSeededRandom, pickOption } from '@/domain/random'

const LINE_KEYS = ['line1', 'line2'] as const

/** `seed` selects the line, so that it is the same on every render. */
export function Greeting({ plant, seed }: { plant: Plant; seed: number }): ReactElement {
  const { t } = useTranslation('voice')
  const { isNarrow } = useWindowClass()
  const lineKey = pickOption(LINE_KEYS, getSeededRandom(seed, 0))
  return (
    <Card radius="row" isPadded={false} className="flex-row items-center gap-4 p-1.5 pr-4">
      <View className={isNarrow ? 'w-20' : 'w-28'}>
        <PlantStand appearance={getAppearance(plant)} spriteSize={isNarrow ? 64 : 96} />
      </View>
      <View accessible testID="away-greeting" className="flex-1 gap-1 py-2">
        <Text variant="label" weight="bold" color="primary" numberOfLines={1}>
          {plant.name}
        </Text>
        <Text weight="medium">{t(`${plant.personality}.greeting.${lineKey}`)}</Text>
      </View>
    </Card>
  )
}
