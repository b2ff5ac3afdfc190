// tailwind.config.js loads this module in Node, so it has no imports.

/** Each accent has a strong colour for text, icons and fills, and a tint to put behind it. */
export const ACCENTS = [
  'primary',
  'danger',
  'warning',
  'gold',
  'water',
  'mist',
  'feed',
  'wipe',
  'light',
  'health',
  'pest',
] as const
export type Accent = (typeof ACCENTS)[number]

export const COLOR_NAMES = [
  'background',
  'card',
  'inset',
  'outline',
  'foreground',
  'muted',
  'onAccent',
  'leaf',
  'wood',
  'woodShade',
  'coin',
  'onCoin',
  'scrim',
  ...ACCENTS,
  ...ACCENTS.map((accent) => `${accent}Tint` as const),
] as const
export type ColorName = (typeof COLOR_NAMES)[number]
