import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import type { Species } from '@/content/species'
import { Section } from './Section'

export function FactList({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'species'])
  return (
    <Section title={t('factsTitle')}>
      <Card radius="row" accent="gold" className="gap-3" testID="fact-list">
        {species.factKeys.map((key) => (
          <View key={key} className="flex-row gap-2.5">
            <Icon name="lightbulb" size={20} color="gold" />
            <Text variant="label" className="min-w-0 flex-1">
              {t(`species:${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  )
}
