import licences from '@/screens/about/licences.json'
import { dependencies } from '../package.json'

const MAX_BYTE_COUNT = 60_000
const entries = [...licences.fonts, ...licences.libraries]

it('covers every runtime dependency (update with `npm run licences`)', () => {
  expect(licences.libraries.map(({ name }) => name)).toEqual(
    Object.keys(dependencies)
  )
})

it('covers both bundled fonts', () => {
  expect(licences.fonts.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Figtree', 'Lucide'])
  )
})

it('has a copyright notice for every entry', () => {
  expect(
    entries.filter(({ copyright }) => !copyright.startsWith('Copyright'))
  ).toEqual([])
})

it('has a licence text for every entry', () => {
  expect(entries.filter(({ textIndex }) => !licences.texts[textIndex])).toEqual(
    []
  )
})

it('stores each distinct text once', () => {
  expect(new Set(licences.texts).size).toBe(licences.texts.length)
})

it('stays within its share of the bundle size', () => {
  expect(Buffer.byteLength(JSON.stringify(licences))).toBeLessThan(
    MAX_BYTE_COUNT
  )
})
