import { en } from './en'
import { fr } from './fr'

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`)
  )
}

const listKeys = (resource) =>
  listEntries(resource)
    .map(([key]) => key)
    .sort()

/** A singular may spell its count out. */
const mapPlaceholders = (resource) =>
  Object.fromEntries(
    listEntries(resource).map(([key, text]) => [
      key,
      new Set(text.match(/\{\{(?!count\})\w+\}\}/g)),
    ])
  )

it('has the same keys in English and French', () => {
  expect(listKeys(fr)).toEqual(listKeys(en))
})

it('has the same placeholders in English and French', () => {
  expect(mapPlaceholders(fr)).toEqual(mapPlaceholders(en))
})
