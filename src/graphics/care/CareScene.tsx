import { Canvas, Group } from '@shopify/react-native-skia'
import { type ComponentProps, type ReactElement, useLayoutEffect } from 'react'
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import type { PlantAppearance } from '@/domain/appearance'
import { PLANT_SIZE, POT_BASE_Y } from '../plant/geometry'
import { PlantLayer } from '../plant/PlantLayer'
import { CloseUpBackdrop } from '../room/CloseUpBackdrop'
import { useSceneTime } from '../use-scene-time'
import { CareEffectLayer } from './CareEffectLayer'
import { CARE_EFFECT_MS, CARE_EFFECTS, type CareEffect } from './care-effects'
import type { CareViewport } from './care-geometry'
import { getArcHeight } from './effect-motion'

interface CareSceneProps
  extends Omit<ComponentProps<typeof CloseUpBackdrop>, 'width' | 'height' | 'baselineY' | 'time'> {
  viewport: CareViewport
  appearance: PlantAppearance
  effect: CareEffect | null
}

/** One plant in its part of the room, with the animation of its latest care. */
export function CareScene({
  viewport: { width, height, scale, baselineY },
  appearance,
  effect,
  ...backdropProps
}: CareSceneProps): ReactElement {
  const time = useSceneTime()
  const progress = useSharedValue(1)
  useLayoutEffect(() => {
    if (!effect) return
    // Under reduced motion `withTiming` jumps to 1, where an effect draws nothing.
    progress.set(0)
    progress.set(withTiming(1, { duration: CARE_EFFECT_MS, easing: Easing.linear }))
  }, [effect, progress])

  const hop = effect && CARE_EFFECTS[effect.type].hop
  const hopTransform = useDerivedValue(() => {
    const hopHeight = hop ? getArcHeight(progress.value, hop.start, hop.end, hop.height) : 0
    return [{ translateY: -Math.round(hopHeight) }]
  })

  const plantX = Math.floor(width / scale / 2) - PLANT_SIZE / 2
  return (
    <Canvas style={{ width, height }}>
      <Group transform={[{ scale }]}>
        <CloseUpBackdrop
          {...backdropProps}
          width={width / scale}
          height={height / scale}
          baselineY={baselineY}
          time={time}
        />
        <Group transform={[{ translateX: plantX }, { translateY: baselineY - POT_BASE_Y }]}>
          <Group transform={hopTransform}>
            <PlantLayer x={0} y={0} appearance={appearance} isAsleep={false} time={time} />
          </Group>
          {effect && <CareEffectLayer effect={effect} progress={progress} />}
        </Group>
      </Group>
    </Canvas>
  )
}
