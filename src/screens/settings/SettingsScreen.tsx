import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/ui/Screen'
import { TitleHeader } from '@/components/ui/TitleHeader'
import { AlertsSection } from '@/screens/alerts/AlertsSection'
import { PermissionBanner } from '@/screens/alerts/PermissionBanner'
import { BackupSection } from './backup/BackupSection'
import { AboutSection } from './components/AboutSection'
import { AppearanceSection } from './components/AppearanceSection'
import { GameSection } from './components/GameSection'
import { GardenSection } from './components/GardenSection'
import { PlantSitterSection } from './components/PlantSitterSection'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <Screen header={<TitleHeader title={t('title')} />}>
      <PermissionBanner />
      <GardenSection />
      <PlantSitterSection />
      <AppearanceSection />
      <AlertsSection />
      <GameSection />
      <BackupSection />
      <AboutSection />
    </Screen>
  )
}
