import type { IconName } from '@/components/ui/Icon'

/** The tabs in order. `routeName` is the file name in app/(tabs). */
export const TABS = [
  { routeName: 'index', id: 'shelf', icon: 'local-florist' },
  { routeName: 'room', id: 'room', icon: 'weekend' },
  { routeName: 'quiz', id: 'quiz', icon: 'school' },
  { routeName: 'shop', id: 'shop', icon: 'storefront' },
  { routeName: 'settings', id: 'settings', icon: 'settings' },
] as const satisfies readonly { routeName: string; id: string; icon: IconName }[]
