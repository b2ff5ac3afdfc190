import type { CareType } from '@/domain/plant'
import type { Accent } from '@/theme/color-names'
import type { IconName } from './ui/Icon'

interface CareStyle {
  icon: IconName
  accent: Accent
}

export const CARE_STYLES = {
  water: { icon: 'water-drop', accent: 'water' },
  mist: { icon: 'air', accent: 'mist' },
  feed: { icon: 'restaurant', accent: 'feed' },
  wipe: { icon: 'auto-awesome', accent: 'wipe' },
  treat: { icon: 'pest-control', accent: 'pest' },
  repot: { icon: 'compost', accent: 'warning' },
  move: { icon: 'wb-sunny', accent: 'light' },
} as const satisfies Record<CareType, CareStyle>

/** A meter shares the icon and the accent of the action that changes it. */
export const METER_STYLES = {
  moisture: CARE_STYLES.water,
  humidity: CARE_STYLES.mist,
  nutrients: CARE_STYLES.feed,
  dust: CARE_STYLES.wipe,
  light: CARE_STYLES.move,
  health: { icon: 'favorite', accent: 'health' },
} as const satisfies Record<string, CareStyle>
