import { Canvas, Group } from '@shopify/react-native-skia'
import type { ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import { useRoomAmbience } from '@/components/use-room-ambience'
import type { Placement } from '@/content/room-slots'
import type { PlantAppearance } from '@/domain/appearance'
import { getPixelScale } from '@/graphics/pixel-scale'
import { PLANT_SIZE, POT_BASE_Y } from '@/graphics/plant/geometry'
import { PlantLayer } from '@/graphics/plant/PlantLayer'
import { CloseUpBackdrop } from '@/graphics/room/CloseUpBackdrop'
import { useSceneTime } from '@/graphics/use-scene-time'
import { PreviewFrame } from './PreviewFrame'

/** The area to keep in view, and the row on which the pot stands, in art pixels. */
const ART_SIZE = { width: PLANT_SIZE, height: 80 }
const BASELINE_Y = 70
const WINDOW_HEIGHT_RATIO = 0.31

interface PlantPreviewProps {
  appearance: PlantAppearance
  placement: Placement
  label: string
}

/** One plant in a close-up of the player's room. */
export function PlantPreview({ appearance, placement, label }: PlantPreviewProps): ReactElement {
  const windowSize = useWindowDimensions()
  const ambience = useRoomAmbience()
  const time = useSceneTime()
  const scale = getPixelScale(ART_SIZE, {
    width: windowSize.width,
    height: windowSize.height * WINDOW_HEIGHT_RATIO,
  })
  const height = ART_SIZE.height * scale

  return (
    <PreviewFrame label={label} height={height}>
      {(width) => (
        <Canvas style={{ width, height }} pointerEvents="none">
          <Group transform={[{ scale }]}>
            <CloseUpBackdrop
              {...ambience}
              width={width / scale}
              height={ART_SIZE.height}
              baselineY={BASELINE_Y}
              placement={placement}
              time={time}
            />
            <PlantLayer
              x={Math.floor(width / scale / 2) - PLANT_SIZE / 2}
              y={BASELINE_Y - POT_BASE_Y}
              appearance={appearance}
              isAsleep={false}
              time={time}
            />
          </Group>
        </Canvas>
      )}
    </PreviewFrame>
  )
}
