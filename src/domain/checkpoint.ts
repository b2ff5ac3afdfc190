import { createEnvironment } from './environment'
import { type GameState, setPlants } from './game-state'
import { refreshLight } from './room-layout'

/**
 * Renews every active plant under the humidifier and hemisphere of `state`, so that the next
 * commit saves them all. A change to how continuous meters move needs it: a saved row can be up to
 * an hour old, and would otherwise replay that hour under the new rule.
 */
export function checkpointPlants(state: GameState): GameState {
  const { minHumidity } = createEnvironment(state)
  const plants = [...state.plants.values()]
    .filter((plant) => plant.status === 'active')
    .map((plant) =>
      refreshLight(state, { ...plant, humidity: Math.max(minHumidity, plant.humidity) }),
    )
  return setPlants(state, plants)
}
