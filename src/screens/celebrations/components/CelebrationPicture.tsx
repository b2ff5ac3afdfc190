import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SpeechBubble } from '@/components/SpeechBubble'
import { useRoomAmbience } from '@/components/use-room-ambience'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { useWindowClass } from '@/components/use-window-class'
import type { PlantAppearance } from '@/domain/appearance'
import type { Celebration } from '@/domain/game-state'
import type { Plant } from '@/domain/plant'
import { getSpeciesAppearance } from '@/domain/species-appearance'
import { getCareViewport } from '@/graphics/care/care-geometry'
import { CelebrationScene } from '@/graphics/celebration/CelebrationScene'
import { useFeedback } from '@/store/use-feedback'

const VOICE_KEYS = { grew: 'grew', bloomed: 'bloom', departed: 'goodbye' } as const

interface CelebrationPictureProps {
  type: Celebration['type']
  plant: Plant
  isDeparting: boolean
}

/** It mounts when its dialog reaches the front of the modal queue, and plays the feedback then. */
export function CelebrationPicture({
  type,
  plant: { speciesId, stage, potId, personality, placement },
  isDeparting,
}: CelebrationPictureProps): ReactElement {
  const { t } = useTranslation('voice')
  const describeSprite = useSpriteDescription()
  const playFeedback = useFeedback()
  const ambience = useRoomAmbience()
  const sceneHeight = useWindowClass().isShort ? 150 : 220
  const [size, setSize] = useState({ width: 0, height: 0 })

  useEffect(() => playFeedback(type === 'departed' ? 'coins' : 'growth'), [playFeedback, type])

  // The plant is drawn as it was at the event: it may have developed needs since.
  const appearance = useMemo(
    (): PlantAppearance => ({
      ...getSpeciesAppearance(speciesId, stage, type === 'bloomed'),
      mood: type === 'bloomed' ? 'blooming' : 'thriving',
      potId,
      personality,
    }),
    [speciesId, stage, potId, personality, type],
  )

  return (
    <View
      className="-mx-4 -mt-4 mb-2 self-stretch overflow-hidden rounded-row bg-inset px-3 pt-3"
      style={{ paddingBottom: sceneHeight }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={describeSprite(appearance)}
        className="absolute inset-0"
      >
        {size.width > 0 && (
          <CelebrationScene
            {...ambience}
            placement={placement}
            viewport={getCareViewport(size.width, size.height, {
              top: size.height - sceneHeight,
              bottom: 0,
            })}
            type={type}
            appearance={appearance}
            isDeparting={isDeparting}
          />
        )}
      </View>
      <SpeechBubble text={t(`${personality}.${VOICE_KEYS[type]}`)} />
    </View>
  )
}
