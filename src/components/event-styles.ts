import type { JournalEntryType } from '@/domain/journal'
import type { Accent } from '@/theme/color-names'
import type { IconName } from './ui/Icon'

export const EVENT_STYLES = {
  adopted: { icon: 'home', accent: 'primary' },
  rescued: { icon: 'healing', accent: 'health' },
  propagated: { icon: 'spa', accent: 'primary' },
  grew: { icon: 'trending-up', accent: 'primary' },
  died: { icon: 'eco', accent: 'warning' },
  departed: { icon: 'luggage', accent: 'gold' },
  bloomed: { icon: 'local-florist', accent: 'health' },
  cuttingTaken: { icon: 'content-cut', accent: 'mist' },
  pestAppeared: { icon: 'pest-control', accent: 'pest' },
  pestRemoved: { icon: 'check', accent: 'primary' },
  rootRotStarted: { icon: 'warning', accent: 'danger' },
  rootRotCured: { icon: 'check', accent: 'primary' },
  nibbled: { icon: 'pets', accent: 'warning' },
} as const satisfies Record<Exclude<JournalEntryType, 'cared'>, { icon: IconName; accent: Accent }>
