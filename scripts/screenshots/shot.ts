import type { Page } from '@playwright/test'
import type { ScenarioName } from '../../dev/scenarios/registry'
import type { OpenAppOptions } from '../../test/e2e/app-driver'

export interface Shot extends Pick<OpenAppOptions, 'route' | 'time' | 'billing' | 'fault'> {
  /** Kebab-case and unique in its list. */
  name: string
  scenario: ScenarioName
  /** Brings the screen to the state to capture. Locate by test id to work in every language. */
  prepare?(page: Page): Promise<void>
}
