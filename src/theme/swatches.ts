/** The backgrounds on offer: nine light, then three dark. The save stores the hex value. */
export const SWATCHES = {
  meadow: '#F3F7EE',
  sage: '#DFEAD2',
  mint: '#D9F1E6',
  sky: '#DFEDFA',
  lavender: '#EBE5FA',
  blossom: '#FBE3EA',
  peach: '#FDE5D4',
  butter: '#FBF1C6',
  linen: '#F6F0E6',
  forest: '#15241C',
  midnight: '#171D36',
  plum: '#2A1A2E',
} as const
export type SwatchId = keyof typeof SWATCHES
export const SWATCH_IDS = Object.keys(SWATCHES) as SwatchId[]

export const DEFAULT_BACKGROUND_COLOR = SWATCHES.meadow

/** An imported save can hold a `color` that is no swatch. */
export function findSwatchId(color: string): SwatchId | undefined {
  return SWATCH_IDS.find((swatchId) => SWATCHES[swatchId] === color.toUpperCase())
}
