import { findManufacturerGuide } from './manufacturerGuide'

it.each([
  ['samsung', { brand: 'Samsung', guideId: 'samsung' }],
  ['HONOR', { brand: 'Honor', guideId: 'huawei' }],
  ['OnePlus', { brand: 'OnePlus', guideId: 'oppo' }],
])('finds the guide for "%s"', (manufacturer, expectedGuide) => {
  expect(findManufacturerGuide(manufacturer)).toEqual(expectedGuide)
})

it('finds no guide for another manufacturer', () => {
  expect(findManufacturerGuide('Google')).toBeUndefined()
})
