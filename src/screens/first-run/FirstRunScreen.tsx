import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BackgroundPicker } from '@/components/BackgroundPicker'
import { LanguagePicker } from '@/components/LanguagePicker'
import { announceMessage } from '@/components/ui/announce'
import { BackButton } from '@/components/ui/BackButton'
import { Button } from '@/components/ui/Button'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useHardwareBack } from '@/components/use-hardware-back'
import { updateSettings } from '@/domain/settings'
import { useDispatch } from '@/store/game-context'
import { MascotQuestion } from './components/MascotQuestion'
import { ShelfPreview } from './components/ShelfPreview'

const STEPS = ['language', 'background'] as const
type Step = (typeof STEPS)[number]

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation(['firstRun', 'common'])
  const dispatch = useDispatch()
  const [step, setStep] = useState<Step>('language')
  const stepNumber = STEPS.indexOf(step) + 1
  const isLastStep = step === 'background'

  function showStep(nextStep: Step): void {
    setStep(nextStep)
    announceMessage(t(`${nextStep}.question`))
  }
  useHardwareBack(isLastStep, () => showStep('language'))

  const header = (
    <View className="flex-row items-center justify-between px-5 pt-3 pb-1">
      <View className="h-11 w-11">
        {isLastStep && <BackButton onPress={() => showStep('language')} />}
      </View>
      <View className="w-24">
        <ProgressBar
          progress={stepNumber / STEPS.length}
          segmentCount={STEPS.length}
          label={t('stepProgress', { step: stepNumber, stepCount: STEPS.length })}
        />
      </View>
      <View className="w-11" />
    </View>
  )
  const footer = isLastStep ? (
    <Button
      testID="first-run-finish"
      label={t('finish')}
      onPress={() => dispatch(updateSettings, { isFirstRunComplete: true })}
    />
  ) : (
    <Button
      testID="first-run-continue"
      label={t('common:buttons.continue')}
      onPress={() => showStep('background')}
    />
  )

  return (
    // The key resets the scroll offset for each step.
    <Screen key={step} header={header} footer={footer}>
      <MascotQuestion greeting={t(`${step}.greeting`)} question={t(`${step}.question`)} />
      {isLastStep ? (
        <>
          <BackgroundPicker />
          <Text variant="label" color="muted" className="text-center">
            {t('background.note')}
          </Text>
          <ShelfPreview />
        </>
      ) : (
        <LanguagePicker />
      )}
    </Screen>
  )
}
