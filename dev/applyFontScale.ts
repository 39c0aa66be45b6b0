import { Dimensions } from 'react-native'

/** Imitates Android's font size setting, which a browser does not have. */
export function applyFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale
  }
  reportFontScale()
  Dimensions.addEventListener('change', reportFontScale)

  const rules = [...document.styleSheets].flatMap((sheet) => [
    ...sheet.cssRules,
  ])
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule)) continue
    for (const property of ['font-size', 'line-height']) {
      const value = rule.style.getPropertyValue(property)
      if (value.endsWith('px')) {
        rule.style.setProperty(property, `${parseFloat(value) * fontScale}px`)
      }
    }
  }
}
