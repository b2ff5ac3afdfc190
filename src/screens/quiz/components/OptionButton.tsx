import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'

const OPTION_LETTERS = 'ABCD'

interface OptionButtonProps {
  index: number
  label: string
  onPress(): void
}

export function OptionButton({ index, label, onPress }: OptionButtonProps): ReactElement {
  const { isShort } = useWindowClass()
  return (
    <Card
      radius="row"
      isPadded={false}
      onPress={onPress}
      accessibilityLabel={label}
      testID={`quiz-option-${index}`}
      className={`flex-row items-center gap-3 ${isShort ? 'min-h-11 px-2 py-1' : 'min-h-14 px-3 py-2'}`}
    >
      <View className="min-h-9 min-w-9 items-center justify-center rounded-full bg-primary-tint">
        <Text weight="bold" color="primary" maxFontSizeMultiplier={1.4}>
          {OPTION_LETTERS[index]}
        </Text>
      </View>
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
    </Card>
  )
}
