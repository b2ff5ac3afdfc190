import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'
import type { PixelIconName } from '@/graphics/sprites/icon-sources'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

interface Total {
  textKey: 'earned' | 'collection.grown' | 'collection.bloomed'
  value: number
  target: number
}

interface SummaryCardProps {
  icon: PixelIconName
  totals: readonly Total[]
}

export function SummaryCard({ icon, totals }: SummaryCardProps): ReactElement {
  const { t } = useTranslation('achievements')
  const { isNarrow } = useWindowClass()
  return (
    <Card accent="primary" className="flex-row items-center gap-4">
      <PixelIcon name={icon} size={isNarrow ? 48 : 64} />
      <View className="flex-1 gap-3">
        {totals.map(({ textKey, value, target }) => {
          const label = t(textKey, { value, target })
          return (
            <View key={textKey} className="gap-1.5">
              <Text variant={isNarrow ? 'label' : 'body'} weight="bold">
                {label}
              </Text>
              <View aria-hidden>
                <ProgressBar progress={value / target} label={label} color="primary" />
              </View>
            </View>
          )
        })}
      </View>
    </Card>
  )
}
