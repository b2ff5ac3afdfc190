import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import type { MeterReading } from '@/domain/meter-readings'
import { mixColors } from '@/theme/color-math'
import type { Accent } from '@/theme/color-names'
import { useTheme } from '@/theme/theme-context'

const MARKER_SIZE = 16
const MARKER_TIMING = { duration: 450 }

interface MeterTrackProps {
  reading: MeterReading
  accent: Accent
}

/** The scale from 0 to 100, with the comfort band in green and a marker at the value. */
export function MeterTrack({ reading: { value, band }, accent }: MeterTrackProps): ReactElement {
  const { colors } = useTheme()
  const markerPosition = useAnimatedStyle(() => ({
    left: withTiming(`${value}%` as const, MARKER_TIMING),
  }))
  return (
    <View className="mx-1.5 h-4 justify-center">
      <View className="h-2 rounded-full bg-outline">
        <View
          className="absolute h-2 rounded-full"
          style={{
            left: `${band.min}%`,
            width: `${band.max - band.min}%`,
            backgroundColor: mixColors(colors.leaf, colors.card, 0.25),
          }}
        />
      </View>
      <Animated.View
        style={[{ position: 'absolute', marginLeft: -MARKER_SIZE / 2 }, markerPosition]}
      >
        <View
          className="rounded-full border-2 border-card"
          style={{ width: MARKER_SIZE, height: MARKER_SIZE, backgroundColor: colors[accent] }}
        />
      </Animated.View>
    </View>
  )
}
