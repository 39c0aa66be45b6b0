import { getTrustEffect, shouldExplainTrust } from './trustEffect'

it.each([
  [true, false, false, 'always'],
  [false, true, true, 'onScreen'],
  [false, true, false, 'none'],
  [false, false, true, 'none'],
])(
  'with names %s, the skip setting %s and Usage Access %s, the trust effect is %s',
  (
    areAppNamesReported,
    skipAlertForTrustedForeground,
    hasUsageAccess,
    expectedEffect
  ) => {
    expect(
      getTrustEffect({
        areAppNamesReported,
        skipAlertForTrustedForeground,
        hasUsageAccess,
      })
    ).toBe(expectedEffect)
  }
)

describe('shouldExplainTrust', () => {
  const createApps = (trusted) => new Map([['org.example.app', { trusted }]])

  it('is true for the first trusted app when trust has no effect', () => {
    expect(shouldExplainTrust(createApps(false), 'none')).toBe(true)
  })

  it('is false when another app is already trusted', () => {
    expect(shouldExplainTrust(createApps(true), 'none')).toBe(false)
  })

  it('is false when trust has an effect', () => {
    expect(shouldExplainTrust(createApps(false), 'onScreen')).toBe(false)
  })
})
