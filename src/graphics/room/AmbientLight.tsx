import { Group, Paint, Rect } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { DayPhase } from './day-phase'
import type { Rect as Bounds } from './room-layout'

/** Multipliers of the interior's colours while the player is awake. */
export const AMBIENT_COLORS: Record<DayPhase, string> = {
  dawn: '#fff0ec',
  day: '#ffffff',
  dusk: '#ffeedf',
  night: '#ecd8d2',
}
export const LIGHTS_OUT_COLOR = '#505ea0'

interface AmbientLightProps {
  bounds: Bounds
  color: string
  /** Drawn over `color`: where it is opaque, its colour is the multiplier instead. */
  lightMap: ReactNode
  children: ReactNode
}

/** Multiplies `children` by the light. Whatever shows through them, such as the view, is exempt. */
export function AmbientLight({ bounds, color, lightMap, children }: AmbientLightProps): ReactNode {
  if (color === AMBIENT_COLORS.day) return children
  return (
    <Group layer>
      {children}
      <Group layer={<Paint blendMode="modulate" />}>
        <Rect {...bounds} color={color} antiAlias={false} />
        {lightMap}
      </Group>
    </Group>
  )
}
