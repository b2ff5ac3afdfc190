import { act, fireEvent, screen } from '@testing-library/react-native'

/** Presses the button `name` twice before React renders again, as a double tap can. */
export async function pressTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name })
  await act(async () => {
    await fireEvent.press(button)
    await fireEvent.press(button)
  })
}
