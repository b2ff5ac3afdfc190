import { screen, within } from '@testing-library/react-native'
import type { DisplayedMeter } from '@/domain/meter-readings'
import type { Plant } from '@/domain/plant'
import { createTestPlant, createTestState, type TestStateOverrides } from './factories'
import { type RenderedApp, renderApp } from './render-app'

/** Opens the Plant screen of a test plant that has `plantOverrides`. */
export function renderPlantScreen(
  plantOverrides: Partial<Plant> = {},
  stateOverrides: TestStateOverrides = {},
  now?: number,
): Promise<RenderedApp> {
  const plant = createTestPlant(plantOverrides, now)
  const state = createTestState({ plants: [plant], ...stateOverrides }, now)
  return renderApp({ state, url: `/plant/${plant.id}` })
}

/** The number that the tile of `meter` displays. */
export function getMeterValue(meter: DisplayedMeter): number {
  return Number(within(screen.getByTestId(`meter-${meter}`)).getByText(/^\d+$/).props.children)
}
