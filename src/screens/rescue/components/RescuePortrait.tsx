import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { SpeechBubble } from '@/components/SpeechBubble'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { useRoomAmbience } from '@/components/use-room-ambience'
import { useSpriteDescription } from '@/components/use-sprite-description'
import { getAppearance } from '@/domain/appearance'
import { getMeterReading } from '@/domain/meter-readings'
import type { Plant } from '@/domain/plant'
import { CareScene } from '@/graphics/care/CareScene'
import { getCareViewport, getSpeechBottom } from '@/graphics/care/care-geometry'

const HEIGHT_RATIO = 0.32
const MIN_HEIGHT = 210
const SCENE_INSETS = { top: 48, bottom: 0 }

/** The plant with its line, above its name and health. */
export function RescuePortrait({ plant, speech }: { plant: Plant; speech: string }): ReactElement {
  const { t } = useTranslation(['rescue', 'species'])
  const describeSprite = useSpriteDescription()
  const ambience = useRoomAmbience()
  const windowSize = useWindowDimensions()
  const [width, setWidth] = useState(windowSize.width)
  const height = Math.max(MIN_HEIGHT, Math.round(windowSize.height * HEIGHT_RATIO))
  const viewport = getCareViewport(width, height, SCENE_INSETS)
  const appearance = getAppearance(plant)
  const species = t(`species:${plant.speciesId}.name`)

  return (
    <>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View
          accessible
          role="img"
          aria-label={describeSprite(appearance)}
          className="overflow-hidden rounded-card bg-inset"
        >
          <CareScene
            {...ambience}
            placement={plant.placement}
            viewport={viewport}
            appearance={appearance}
            effect={null}
          />
        </View>
        <View
          className="absolute inset-x-0 top-0 justify-end px-3 pt-2"
          style={{ minHeight: getSpeechBottom(viewport, plant) }}
        >
          <View className="max-w-[260px] self-center">
            <SpeechBubble text={speech} />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
        <View className="max-w-full">
          <Text role="heading" variant="title">
            {plant.name}
          </Text>
          <Text variant="label" color="muted">
            {species}
          </Text>
        </View>
        <Badge
          size="large"
          accent="health"
          icon="favorite"
          label={t('health', { health: getMeterReading(plant, 'health').value })}
        />
      </View>
    </>
  )
}
