import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'
import type { Services } from '@/services/services'
import { ServicesProvider } from '@/services/services-context'

const routeContext = require.context('../app', true, /\.tsx$/)

interface AppProps {
  services: Services
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  )
}
