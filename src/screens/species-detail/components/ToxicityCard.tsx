import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import type { Species } from '@/content/species'
import { isToxicTo } from '@/domain/pet-reach'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'
import { Section } from './Section'

const MIN_COLUMN_WIDTH = 112

export function ToxicityCard({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'species'])
  const { fontScale } = useWindowDimensions()
  return (
    <Section title={t('toxicity.title')}>
      <Card radius="row" className="gap-3" testID="toxicity-card">
        <View className="flex-row flex-wrap gap-2">
          {(['cat', 'dog'] as const).map((petId) => {
            const isToxic = isToxicTo(species.id, petId)
            return (
              <View
                key={petId}
                className="shrink grow items-center gap-1.5"
                style={{ flexBasis: MIN_COLUMN_WIDTH * fontScale }}
              >
                <PixelIcon name={petId} size={64} />
                <Badge
                  label={t(`toxicity.${petId}.${isToxic ? 'toxic' : 'safe'}`)}
                  icon={isToxic ? 'warning' : 'check'}
                  accent={isToxic ? 'danger' : 'primary'}
                />
              </View>
            )
          })}
        </View>
        <Text variant="label">{t(`species:${species.id}.toxicity`)}</Text>
        <View className="rounded-md bg-inset p-3">
          <Text variant="caption" color="muted">
            {t('toxicity.vetNote')}
          </Text>
        </View>
      </Card>
    </Section>
  )
}
