import '@/global.css'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useFonts } from 'expo-font'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { type ReactElement, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { resolveLanguage } from '@/domain/language'
import { useServices } from '@/services/services-context'
import { GameStoreProvider } from '@/store/game-context'
import { FONT_FILES } from '@/theme/fonts'
import { DEFAULT_BACKGROUND_COLOR } from '@/theme/swatches'
import { AppearanceProvider } from './components/AppearanceProvider'
import { FailureScreen } from './components/FailureScreen'
import { GameShell } from './components/GameShell'
import { useOpenedStore } from './use-opened-store'

preventAutoHideAsync()

export function RootScreen(): ReactElement | null {
  const { deviceLocale } = useServices()
  const opened = useOpenedStore()
  // After a font error the app starts with the system font.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialIcons.font })
  const isReady = (areFontsLoaded || fontError !== null) && opened.status !== 'opening'

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {opened.status === 'open' ? (
        <GameStoreProvider store={opened.store}>
          <GameShell />
        </GameStoreProvider>
      ) : (
        <AppearanceProvider
          language={resolveLanguage(deviceLocale.getLanguageTags())}
          backgroundColor={DEFAULT_BACKGROUND_COLOR}
        >
          <FailureScreen
            failure="open"
            isRetrying={opened.status === 'retrying'}
            onRetry={opened.retryOpen}
          />
        </AppearanceProvider>
      )}
    </GestureHandlerRootView>
  )
}
