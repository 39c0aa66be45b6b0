import { listPickerPackages } from './pickerPackages'

const camera = { packageName: 'org.camera' }
const recorder = { packageName: 'org.recorder' }
const apps = new Map([camera, recorder].map((app) => [app.packageName, app]))

it('lists suggested packages first, and each package once', () => {
  expect(
    listPickerPackages(apps, [camera, recorder], ['org.recorder'], '')
  ).toEqual(['org.recorder', 'org.camera'])
})

it('drops an installed suggestion that does not match', () => {
  expect(listPickerPackages(apps, [camera], ['org.recorder'], 'cam')).toEqual([
    'org.camera',
  ])
})

it('matches an uninstalled suggestion by its package name', () => {
  expect(
    listPickerPackages(apps, [], ['org.removed', 'org.other'], ' REMO')
  ).toEqual(['org.removed'])
})
