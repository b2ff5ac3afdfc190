import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'

interface PreviewFrameProps {
  label: string
  height: number
  /** Receives the measured width in points. */
  children(width: number): ReactNode
}

/** The rounded window that crops a preview's canvas. */
export function PreviewFrame({ label, height, children }: PreviewFrameProps): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="overflow-hidden rounded-card bg-inset"
      style={{ height }}
    >
      {width > 0 && children(width)}
    </View>
  )
}
