import type { ReactElement } from 'react'
import { ModalHost } from '@/components/ui/modal-queue'
import { FirstRunScreen } from '@/screens/first-run/FirstRunScreen'
import { AlertsProvider } from '@/store/alerts/alerts-context'
import { useGame, useWriteFailure } from '@/store/game-context'
import { PurchaseStoreProvider } from '@/store/purchases-context'
import { GlobalOverlays } from '../GlobalOverlays'
import { AppearanceProvider } from './AppearanceProvider'
import { RenderErrorBoundary } from './RenderErrorBoundary'
import { RootStack } from './RootStack'
import { WriteFailureDialog } from './WriteFailureDialog'

/** First run replaces the navigator, so no route or link can skip it. */
export function GameShell(): ReactElement {
  const language = useGame((state) => state.settings.language)
  const backgroundColor = useGame((state) => state.settings.backgroundColor)
  const isFirstRunComplete = useGame((state) => state.settings.isFirstRunComplete)
  const writeFailure = useWriteFailure()

  return (
    <AppearanceProvider language={language} backgroundColor={backgroundColor}>
      <ModalHost
        urgentOverlay={
          writeFailure && (
            <WriteFailureDialog onRetry={writeFailure.retry} onDismiss={writeFailure.dismiss} />
          )
        }
      >
        <RenderErrorBoundary>
          {isFirstRunComplete ? (
            <AlertsProvider>
              <PurchaseStoreProvider>
                <RootStack />
                <GlobalOverlays />
              </PurchaseStoreProvider>
            </AlertsProvider>
          ) : (
            <FirstRunScreen />
          )}
        </RenderErrorBoundary>
      </ModalHost>
    </AppearanceProvider>
  )
}
