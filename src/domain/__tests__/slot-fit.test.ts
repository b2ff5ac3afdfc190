import { getLightFit, getPetReach } from '../slot-fit'

const SPRING = { season: 'spring', hasLamp: true, isLampOn: true } as const

test('the window is too dark for a bright species only in winter', () => {
  expect(getLightFit('hoya', 'sill-1', SPRING)).toBe('good')
  expect(getLightFit('hoya', 'sill-1', { ...SPRING, season: 'winter' })).toBe('low')
})

test('the fit of the lamp stand follows the lamp', () => {
  expect(getLightFit('pothos', 'lamp-1', SPRING)).toBe('harsh')
  expect(getLightFit('pothos', 'lamp-1', { ...SPRING, isLampOn: false })).toBe('good')
  expect(getLightFit('pothos', 'lamp-1', { ...SPRING, hasLamp: false })).toBe('locked')
})

test('reach is toxic only for a toxic species in a slot that the pet reaches', () => {
  expect(getPetReach('pothos', 'sill-1', 'cat')).toBe('toxic')
  expect(getPetReach('pothos', 'sill-1', 'dog')).toBe('none')
  expect(getPetReach('pilea', 'sill-1', 'cat')).toBe('safe')
})
