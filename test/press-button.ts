import { act, fireEvent, screen } from '@testing-library/react-native'
import type { RenderedApp } from './render-app'

type ButtonName = string | RegExp

export async function pressButton(app: RenderedApp, name: ButtonName): Promise<void> {
  await app.user.press(await screen.findByRole('button', { name }))
}

export async function pressButtons(app: RenderedApp, ...names: ButtonName[]): Promise<void> {
  for (const name of names) await pressButton(app, name)
}

/** Presses the button `name`, then advances the timers past the modal transition that it starts. */
export async function pressModalButton(app: RenderedApp, name: ButtonName): Promise<void> {
  await pressButton(app, name)
  // The first step ends a modal's exit animation, and the second runs its `onClosed`.
  await app.advanceTimers(500)
  await app.advanceTimers(500)
}

/** Presses the button `name` twice before React renders again, as a double tap can. */
export async function pressTwice(name: ButtonName): Promise<void> {
  const button = screen.getByRole('button', { name })
  await act(async () => {
    await fireEvent.press(button)
    await fireEvent.press(button)
  })
}
