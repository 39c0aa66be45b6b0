import { listElements, MAIN_DIRECTORY, readProjectFile } from './androidSources'

function listStringNames(directory: string) {
  const xml = readProjectFile(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`)
  return listElements(xml, 'string').map(({ name }) => name)
}

test('English and French Android strings have equal keys', () => {
  const englishNames = listStringNames('values')

  expect(englishNames).toContain('app_name')
  expect(listStringNames('values-fr')).toEqual(englishNames)
})
