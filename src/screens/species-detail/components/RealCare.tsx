import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { METER_STYLES } from '@/components/care-styles'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import type { SpeciesId } from '@/content/species'
import { Section } from './Section'

const TOPICS = [
  { topic: 'light', ...METER_STYLES.light },
  { topic: 'water', ...METER_STYLES.moisture },
  { topic: 'humidity', ...METER_STYLES.humidity },
  { topic: 'feeding', ...METER_STYLES.nutrients },
  { topic: 'propagation', icon: 'content-cut', accent: 'primary' },
] as const

export function RealCare({ speciesId }: { speciesId: SpeciesId }): ReactElement {
  const { t } = useTranslation(['speciesDetail', 'species'])
  return (
    <Section title={t('realCare.title')} note={t('realCare.note')}>
      <RowGroup>
        {TOPICS.map(({ topic, ...style }) => (
          <ListRow
            key={topic}
            {...style}
            title={t(`realCare.${topic}`)}
            subtitle={t(`species:${speciesId}.${topic}`)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
