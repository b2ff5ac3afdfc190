import { getContrastRatio } from '../color-math'
import { ACCENTS, type ColorName } from '../color-names'
import { createPalette } from '../palette'
import { DEFAULT_BACKGROUND_COLOR, SWATCHES } from '../swatches'

type ColorPair = [text: ColorName, surface: ColorName]

const SURFACES: ColorName[] = ['background', 'card', 'inset']
const TINTS = ACCENTS.map((accent): ColorName => `${accent}Tint`)
const TEXT_PAIRS: ColorPair[] = [
  ...[...SURFACES, ...TINTS].flatMap((surface): ColorPair[] => [
    ['foreground', surface],
    ['muted', surface],
  ]),
  ...ACCENTS.flatMap((accent): ColorPair[] => [
    ...SURFACES.map((surface): ColorPair => [accent, surface]),
    [accent, `${accent}Tint`],
    ['onAccent', accent],
  ]),
  ['onCoin', 'coin'],
  ['background', 'foreground'],
]

test('the contrast ratio matches the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21)
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2)
})

test.each(Object.entries(SWATCHES))('all text reaches 4.5:1 on the %s swatch', (_id, color) => {
  const { colors } = createPalette(color)
  const failingPairs = TEXT_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  )
  expect(failingPairs).toEqual([])
})

test('there are at least ten swatches, three of them dark', () => {
  const palettes = Object.values(SWATCHES).map(createPalette)
  expect(palettes.length).toBeGreaterThanOrEqual(10)
  expect(palettes.filter((palette) => palette.isDark)).toHaveLength(3)
})

test('the default background keeps the brand green unadjusted', () => {
  expect(createPalette(DEFAULT_BACKGROUND_COLOR).colors.primary).toBe('#4A7529')
})
