import { canUsageAccessBeRestricted } from './usageAccess'

it.each([
  [{ apiLevel: 35, hasUsageAccess: false }, true],
  [{ apiLevel: 34, hasUsageAccess: false }, false],
  [{ apiLevel: 35, hasUsageAccess: true }, false],
])('canUsageAccessBeRestricted(%j) is %p', (status, expected) => {
  expect(canUsageAccessBeRestricted(status)).toBe(expected)
})
