import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/ui/Screen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { AboutSection } from './components/AboutSection'
import { AppearanceSection } from './components/AppearanceSection'
import { GameSection } from './components/GameSection'
import { GardenSection } from './components/GardenSection'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Screen header={<TitleHeader title={t('title')} />}>
      <GardenSection />
      <AppearanceSection />
      <GameSection />
      <AboutSection />
    </Screen>
  )
}
