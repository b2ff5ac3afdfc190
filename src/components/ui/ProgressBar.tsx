import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ColorName } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

interface ProgressBarProps {
  /** 0 to 1, over all segments. */
  progress: number
  /** The accessibility label. */
  label: string
  /** Read by screen readers in place of the percentage. */
  valueText?: string
  color?: ColorName
  segmentCount?: number
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value))
}

export function ProgressBar({
  progress,
  label,
  valueText,
  color = 'leaf',
  segmentCount = 1,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const segmentIndexes = Array.from({ length: segmentCount }, (_, index) => index)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampFraction(progress) * 100)}
      aria-valuetext={valueText}
      className="flex-row gap-1"
    >
      {segmentIndexes.map((segmentIndex) => (
        <View key={segmentIndex} className="h-2 flex-1 overflow-hidden rounded-full bg-outline">
          <View
            className="h-2 rounded-full"
            style={{
              width: `${clampFraction(progress * segmentCount - segmentIndex) * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        </View>
      ))}
    </View>
  )
}
