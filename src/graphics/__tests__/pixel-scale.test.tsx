import { getPixelScale } from '../pixel-scale'

const ART_SIZE = { width: 64, height: 32 }

test('the scale is the largest whole number of device pixels that fits both sides', () => {
  expect(getPixelScale(ART_SIZE, { width: 300, height: 500 }, 3)).toBe(14 / 3)
  expect(getPixelScale(ART_SIZE, { width: 300, height: 70 }, 2)).toBe(2)
})

test('an empty box gives one device pixel', () => {
  expect(getPixelScale(ART_SIZE, { width: 0, height: 0 }, 2)).toBe(0.5)
})
