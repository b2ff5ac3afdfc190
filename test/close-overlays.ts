import { screen } from '@testing-library/react-native'
import type { RenderedApp } from './render-app'

/** Longer than a goodbye's departure, a modal's exit and the handoff to the next modal. */
const TRANSITION_STEP_MS = 400
const TRANSITION_STEP_COUNT = 5

type OverlayDriver = Pick<RenderedApp, 'user' | 'advanceTimers'>

/** Advances in steps, because each modal transition starts its timer from a render. */
export async function finishTransitions(app: OverlayDriver): Promise<void> {
  for (let step = 0; step < TRANSITION_STEP_COUNT; step++) {
    await app.advanceTimers(TRANSITION_STEP_MS)
  }
}

/** Closes the away summary without caring, then dismisses every queued celebration. */
export async function closeOverlays(app: OverlayDriver): Promise<void> {
  if (screen.queryByRole('heading', { name: 'While you were away' })) {
    await app.user.press(screen.getByRole('button', { name: 'Close' }))
    await finishTransitions(app)
  }
  while (screen.queryByTestId('celebration-dismiss')) {
    await app.user.press(screen.getByTestId('celebration-dismiss'))
    await finishTransitions(app)
  }
}
