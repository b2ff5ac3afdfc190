import { act, screen, userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { type ReactElement, type ReactNode, useState } from 'react'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { I18nProvider } from '@/i18n/I18nProvider'
import { Button } from '../Button'
import { ConfirmDialog } from '../ConfirmDialog'
import { ModalHost } from '../modal-queue'
import { Sheet } from '../Sheet'

const HIDDEN = { includeHiddenElements: true }

beforeEach(() => jest.useFakeTimers())

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <I18nProvider language="en">
        <ModalHost>{children}</ModalHost>
      </I18nProvider>
    </SafeAreaInsetsContext>
  )
}

async function renderInRoute(element: ReactElement): Promise<void> {
  await renderRouter({ index: () => element }, { wrapper: Providers })
}

interface DeleteFlowProps {
  isDialogNested?: boolean
  onSheetClosed?(): void
}

function DeleteFlow({ isDialogNested = false, onSheetClosed }: DeleteFlowProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'confirm' | 'finished'>('menu')
  const finishFlow = (): void => setStep('finished')
  const dialog = (
    <ConfirmDialog
      isVisible={step === 'confirm'}
      title="Title"
      message="Message"
      confirmLabel="Confirm"
      onConfirm={finishFlow}
      onCancel={finishFlow}
    />
  )
  const isSheetVisible = isDialogNested ? step !== 'finished' : step === 'menu'
  return (
    <>
      <Sheet title="Menu" isVisible={isSheetVisible} onClose={finishFlow} onClosed={onSheetClosed}>
        <Button label="Delete" onPress={() => setStep('confirm')} />
        {isDialogNested && dialog}
      </Sheet>
      {!isDialogNested && dialog}
    </>
  )
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }))
}

test('a dialog waits until the sheet before it has left the screen', async () => {
  await renderInRoute(<DeleteFlow />)
  await pressButton('Delete')
  expect(screen.queryByTestId('dialog', HIDDEN)).toBeNull()
  await screen.findByTestId('dialog')
  expect(screen.queryByTestId('sheet', HIDDEN)).toBeNull()
})

test('onClosed runs once, after the sheet has left the screen', async () => {
  const onSheetClosed = jest.fn()
  await renderInRoute(<DeleteFlow onSheetClosed={onSheetClosed} />)
  await pressButton('Close')
  expect(onSheetClosed).not.toHaveBeenCalled()
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(screen.queryByTestId('sheet', HIDDEN)).toBeNull()
  expect(onSheetClosed).toHaveBeenCalledTimes(1)
})

test('a dialog inside a sheet opens over it, and leaves before it', async () => {
  await renderInRoute(<DeleteFlow isDialogNested />)
  await pressButton('Delete')
  await pressButton('Confirm')
  await act(() => jest.advanceTimersByTimeAsync(200))
  expect(screen.queryByTestId('dialog', HIDDEN)).toBeNull()
  expect(screen.getByTestId('sheet', HIDDEN)).toBeTruthy()
  await act(() => jest.advanceTimersByTimeAsync(200))
  await act(() => jest.advanceTimersByTimeAsync(200))
  expect(screen.queryByTestId('sheet', HIDDEN)).toBeNull()
})
