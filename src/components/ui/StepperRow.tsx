import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface StepperRowProps {
  label: string
  value: string
  decrementLabel: string
  incrementLabel: string
  canDecrement?: boolean
  onStep(direction: -1 | 1): void
}

export function StepperRow({
  label,
  value,
  decrementLabel,
  incrementLabel,
  canDecrement = true,
  onStep,
}: StepperRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconButton
        icon="remove"
        variant="inset"
        label={decrementLabel}
        isDisabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      <View accessible className="flex-1">
        <Text variant="label" color="muted" className="text-center">
          {label}
        </Text>
        <Text variant="title" className="text-center">
          {value}
        </Text>
      </View>
      <IconButton icon="add" variant="inset" label={incrementLabel} onPress={() => onStep(1)} />
    </View>
  )
}
