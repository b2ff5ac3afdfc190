import { Rect } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'

const SHADOW_COLOR = '#3d262026'

interface ContactShadowProps {
  centerX: number
  baselineY: number
}

/** The shadow of a pot on the surface at `baselineY`. */
export function ContactShadow({ centerX, baselineY }: ContactShadowProps): ReactNode {
  return (
    <>
      <Rect x={centerX - 12} y={baselineY - 2} width={27} height={3} color={SHADOW_COLOR} />
      <Rect x={centerX - 9} y={baselineY - 2} width={21} height={4} color={SHADOW_COLOR} />
    </>
  )
}
