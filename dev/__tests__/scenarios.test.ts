import { TEST_NOW } from '@test/factories'
import { createTestStore } from '@test/test-store'
import { SCENARIOS } from '../scenarios/registry'

test.each(Object.entries(SCENARIOS))(
  'the app opens the %s scenario',
  async (_name, createState) => {
    const state = createState(TEST_NOW)

    const { store } = await createTestStore({ state })

    expect([...store.getState().game.plants.keys()]).toEqual([...state.plants.keys()])
  },
)
