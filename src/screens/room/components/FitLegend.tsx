import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { RoomItem } from '../room-item'
import { useSlotFits } from '../use-slot-fits'
import { FitIcon } from './FitIcon'

const LIGHT_FITS = ['good', 'low', 'harsh', 'locked'] as const
const PET_REACHES = ['safe', 'toxic'] as const

/** Explains the icons that the slots show for `item`. Screen readers get them from slot labels. */
export function FitLegend({ item }: { item: RoomItem }): ReactNode {
  const { t } = useTranslation('room')
  const fits = [...useSlotFits(item).values()]
  const entries = [
    ...LIGHT_FITS.map((fit) => ({ fit, label: t(`lightFit.${fit}`) })),
    ...PET_REACHES.map((fit) => ({ fit, label: t(`reach.${fit}`) })),
  ].filter(({ fit }) => fits.some(({ light, reach }) => light === fit || reach === fit))
  if (entries.length === 0) return null

  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {entries.map(({ fit, label }) => (
        <View key={fit} className="flex-row items-center gap-1">
          <FitIcon fit={fit} size={18} />
          <Text variant="caption" weight="medium">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}
