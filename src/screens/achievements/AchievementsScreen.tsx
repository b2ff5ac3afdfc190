import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CoinBalance } from '@/components/CoinBalance'
import { SectionTabs } from '@/components/SectionTabs'
import { BackHeader } from '@/components/ui/BackHeader'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { BadgeSection } from './components/BadgeSection'
import { CollectionSection } from './components/CollectionSection'

const SECTIONS = ['badges', 'collection'] as const

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation('achievements')
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('badges')
  return (
    <Screen
      header={
        <BackHeader>
          <CoinBalance />
        </BackHeader>
      }
    >
      {/* A large balance leaves the header too narrow for the title. */}
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      <SectionTabs
        sections={SECTIONS}
        selectedSection={section}
        getLabel={(option) => t(`sections.${option}`)}
        onSelect={setSection}
      />
      {section === 'badges' ? <BadgeSection /> : <CollectionSection />}
    </Screen>
  )
}
