import type { Language } from '@/content/languages'
import type { BillingMode } from './fake-billing'
import type { Fault } from './faults'
import type { ScenarioName } from './scenarios/registry'

/** The browser preview reads these from the query string: `/?scenario=showcase&language=de`. */
export interface LaunchOptions {
  /** Replaces the save. */
  scenario?: ScenarioName
  /** Applies with `scenario`. */
  language?: Language
  /** `#RRGGBB`. Applies with `scenario`. */
  background?: string
  /** An ISO 8601 date and time that the clock starts from. */
  time?: string
  billing?: BillingMode
  /** Applies after `scenario`, and ends at the next reload. */
  fault?: Fault
}

export const LAUNCH_OPTION_NAMES = [
  'scenario',
  'language',
  'background',
  'time',
  'billing',
  'fault',
] as const satisfies (keyof LaunchOptions)[]
