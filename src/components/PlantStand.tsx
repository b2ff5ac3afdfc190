import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { PlantAppearance } from '@/domain/appearance'
import { PLANT_SIZE, POT_BASE_Y } from '@/graphics/plant/geometry'
import { PlantSilhouette } from '@/graphics/plant/PlantSilhouette'
import { PlantSprite } from '@/graphics/plant/PlantSprite'
import { mixColors } from '@/theme/color-math'
import { useTheme } from '@/theme/theme-context'

/** The empty rows under the pot, and one more so that the pot stands on the plank’s top face. */
const POT_OVERLAP_RATIO = (PLANT_SIZE - POT_BASE_Y + 1) / PLANT_SIZE
const SILHOUETTE_RATIO = 0.35

interface PlantStandProps {
  appearance: PlantAppearance
  spriteSize?: number
  /** Gives a neutral backdrop, for a wilted plant or a locked species. */
  isMuted?: boolean
  /** Draws only the plant's shape, which screen readers skip. */
  isSilhouette?: boolean
  /** Without it, the sprite is hidden from screen readers. */
  accessibilityLabel?: string
  /** Absolutely positioned overlays. */
  children?: ReactNode
}

export function ShelfPlank(): ReactElement {
  return <View className="h-3.5 self-stretch border-wood border-t-4 bg-wood-shade" />
}

/** A plant on a plank, against a tinted backdrop. */
export function PlantStand({
  appearance,
  spriteSize = 128,
  isMuted = false,
  isSilhouette = false,
  accessibilityLabel,
  children,
}: PlantStandProps): ReactElement {
  const { colors, isDark } = useTheme()
  // A dark theme's tint is as light as the foliage, so the backdrop stays close to the background.
  const tintedColor = isDark
    ? mixColors(colors.background, colors.primaryTint, 0.2)
    : mixColors(colors.card, colors.primaryTint, 0.75)
  const backgroundColor = isMuted ? colors.inset : tintedColor
  return (
    <View className="items-center overflow-hidden rounded-[20px] pt-2" style={{ backgroundColor }}>
      <View className="z-10" style={{ marginBottom: -spriteSize * POT_OVERLAP_RATIO }}>
        {isSilhouette ? (
          <PlantSilhouette
            appearance={appearance}
            size={spriteSize}
            color={mixColors(colors.inset, colors.muted, SILHOUETTE_RATIO)}
          />
        ) : (
          <PlantSprite
            appearance={appearance}
            size={spriteSize}
            accessibilityLabel={accessibilityLabel}
          />
        )}
      </View>
      <ShelfPlank />
      <View pointerEvents="none" className="absolute inset-0 z-20">
        {children}
      </View>
    </View>
  )
}
