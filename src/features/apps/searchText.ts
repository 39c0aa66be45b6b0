const COMBINING_MARKS = /[\u0300-\u036f]/g
const APOSTROPHES = /[‘’]/g

/** Makes a label and a query comparable regardless of letter case, accents, apostrophe style and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}
