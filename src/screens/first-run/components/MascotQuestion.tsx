import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Mascot } from '@/components/Mascot'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWindowClass } from '@/components/use-window-class'

interface MascotQuestionProps {
  greeting: string
  question: string
}

export function MascotQuestion({ greeting, question }: MascotQuestionProps): ReactElement {
  const { t } = useTranslation('firstRun')
  const { isNarrow } = useWindowClass()
  return (
    <View className="flex-row items-end">
      <View className="-ml-3">
        <Mascot size={isNarrow ? 96 : 128} accessibilityLabel={t('mascotDescription')} />
      </View>
      <Card radius="row" className="mb-2 flex-1 gap-1">
        <View
          className="absolute bottom-6 -left-1.5 h-4 w-4 bg-card"
          style={{ transform: [{ rotate: '45deg' }] }}
        />
        <Text variant="label" color="muted">
          {greeting}
        </Text>
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {question}
        </Text>
      </Card>
    </View>
  )
}
