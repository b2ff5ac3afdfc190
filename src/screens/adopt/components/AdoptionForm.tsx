import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import { CoinBalance } from '@/components/CoinBalance'
import { PlantNameField } from '@/components/PlantNameField'
import { PlantStand } from '@/components/PlantStand'
import { announceMessage } from '@/components/ui/announce'
import { BackHeader } from '@/components/ui/BackHeader'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSpriteDescription } from '@/components/use-sprite-description'
import type { SpeciesId } from '@/content/species'
import { adoptPlant, getAdoptionPrice } from '@/domain/adoption'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { useServices } from '@/services/services-context'
import { useDispatch, useGame } from '@/store/game-context'
import { useFeedback } from '@/store/use-feedback'
import { useIsKeyboardVisible } from '../use-is-keyboard-visible'
import { ShortfallCard } from './ShortfallCard'
import { SpeciesTraits } from './SpeciesTraits'

/** Below this window height, the keyboard leaves space for the field only. */
const TALL_WINDOW_HEIGHT = 780

export function AdoptionForm({ speciesId }: { speciesId: SpeciesId }): ReactElement {
  const { t } = useTranslation(['adopt', 'common', 'species'])
  const describeSprite = useSpriteDescription()
  const { random } = useServices()
  const dispatch = useDispatch()
  const playFeedback = useFeedback()
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT
  const isKeyboardVisible = useIsKeyboardVisible()
  // One id for each form makes a repeated submission a refused duplicate.
  const [plantId] = useState(() => random.createId())
  const [name, setName] = useState('')
  const [isSubmitted, setIsSubmitted] = useState(false)
  const price = useGame((game) => getAdoptionPrice(game, speciesId))
  const missingCoins = useGame((game) => (game.plants.has(plantId) ? 0 : price - game.coins))
  const species = t(`species:${speciesId}.name`)
  const appearance = getSpeciesAppearance(speciesId, 0)
  const suggestedName = t(`species:${speciesId}.suggestedName`)

  const submitForm = (): void => {
    setIsSubmitted(true)
    dispatch(adoptPlant, { plantId, speciesId, name }, () => {
      Keyboard.dismiss()
      playFeedback('growth')
      announceMessage(t('form.adopted', { name }))
      // Both Adopt routes leave the stack, so Back from the plant returns to the Shelf.
      router.dismissTo('/')
      router.push(`/plant/${plantId}`)
    })
  }

  return (
    <Screen
      header={<BackHeader title={species}>{price > 0 && <CoinBalance />}</BackHeader>}
      footer={
        <Button
          label={price === 0 ? t('form.adoptFree') : t('form.adopt', { count: price })}
          icon="favorite"
          isDisabled={missingCoins > 0}
          testID="adopt-submit"
          onPress={submitForm}
        />
      }
    >
      {(isTall || !isKeyboardVisible) && (
        <PlantStand
          appearance={appearance}
          spriteSize={isTall && !isKeyboardVisible ? 192 : 128}
          accessibilityLabel={describeSprite(appearance)}
        />
      )}
      {missingCoins > 0 ? (
        <ShortfallCard missingCoins={missingCoins} />
      ) : (
        <View className="gap-2">
          <PlantNameField
            value={name}
            onChangeText={setName}
            onSubmit={submitForm}
            isSubmitted={isSubmitted}
          />
          <View className="items-start">
            <Chip
              label={t('form.suggestName', { name: suggestedName })}
              icon="lightbulb-outline"
              onPress={() => setName(suggestedName)}
            />
          </View>
        </View>
      )}
      <Card className="gap-3">
        <Text variant="heading">{t(`species:${speciesId}.tagline`)}</Text>
        <SpeciesTraits speciesId={speciesId} />
        <Button
          label={t('form.speciesInfo')}
          variant="secondary"
          size="small"
          icon="menu-book"
          onPress={() => router.navigate(`/species/${speciesId}`)}
        />
      </Card>
    </Screen>
  )
}
