import { normalizeSearchText } from './searchText'

it.each([
  ['letter case', 'VOICE Memo', 'voice memo'],
  ['accents', 'Caméra à côté', 'camera a cote'],
  ['surrounding and repeated spaces', '  voice \u00a0 memo ', 'voice memo'],
  ['the apostrophe style', 'L’appli', "l'appli"],
  ['full-width letters', 'Ｍｅｍｏ', 'memo'],
  ['the dot of a capital I', 'İzle', 'izle'],
])('ignores %s', (_, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText)
})

it('keeps a label in a script without letter case', () => {
  expect(normalizeSearchText('录音机')).toBe('录音机')
})
