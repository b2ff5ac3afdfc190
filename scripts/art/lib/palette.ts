/** `#rrggbb`, or `#rrggbbaa` for a translucent colour. */
export type Color = string

/** Five tones, dark to light. Index 0 is the material's outline. */
export type Ramp = readonly [Color, Color, Color, Color, Color]

export const RAMPS = {
  green: ['#1f3b2c', '#2f6b3c', '#4a9447', '#79bd55', '#b4dd7a'],
  deepGreen: ['#14302b', '#1f5540', '#2f7a4d', '#4da160', '#8ccb82'],
  lime: ['#2a4526', '#4b8434', '#72ad3f', '#a0d052', '#d6ec8c'],
  dry: ['#46301f', '#7a5530', '#a07c3f', '#c4a556', '#e0cc8a'],
  clay: ['#5a2a22', '#a24a32', '#cf6f45', '#e8966a', '#f7c29b'],
  cream: ['#5b4a48', '#b9a797', '#ded0bd', '#f3eadb', '#fffdf6'],
  blue: ['#23335c', '#3c5f9c', '#5b8bcb', '#8ab6e6', '#c9e2f7'],
  pink: ['#5e2748', '#b0487c', '#e077a6', '#f5a9c8', '#ffe0ec'],
  gold: ['#5c3d14', '#b8791f', '#e6aa32', '#f7d15c', '#fff0a8'],
  wood: ['#3d2620', '#70452e', '#9c6a42', '#c4925c', '#e3bd85'],
  grey: ['#2e3040', '#5c6072', '#8a8fa0', '#b9bdc9', '#e6e8ee'],
  purple: ['#33214f', '#5d3f8f', '#8763c0', '#b294e0', '#dfcdf7'],
  red: ['#521c28', '#9c2f3a', '#d44a48', '#ef7c68', '#fbb9a0'],
  orange: ['#5e2c16', '#b8561e', '#e8822e', '#f7ac56', '#ffd99a'],
  teal: ['#173c44', '#26706f', '#3fa396', '#77ceb6', '#bdefd9'],
  navy: ['#151733', '#232a55', '#343f78', '#4d5c9f', '#8391cf'],
} as const satisfies Record<string, Ramp>

/** Returns `[red, green, blue, alpha]`, each 0 to 255. */
export function parseColor(color: Color): [number, number, number, number] {
  const readChannel = (index: number): number =>
    Number.parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'ff', 16)
  return [readChannel(0), readChannel(1), readChannel(2), readChannel(3)]
}

/** Interpolates linearly: `ratio` 0 returns `from`, 1 returns `to`. */
export function mixColors(from: Color, to: Color, ratio: number): Color {
  const target = parseColor(to)
  const hex = parseColor(from)
    .map((channel, index) => Math.round(channel + ((target[index] ?? 0) - channel) * ratio))
    .map((channel) => channel.toString(16).padStart(2, '0'))
    .join('')
  return `#${hex.endsWith('ff') ? hex.slice(0, 6) : hex}`
}

/** Returns the tone at `index`, rounded and clamped to 0..4. */
export function getTone(ramp: Ramp, index: number): Color {
  return ramp[Math.max(0, Math.min(4, Math.round(index)))] ?? ramp[0]
}
