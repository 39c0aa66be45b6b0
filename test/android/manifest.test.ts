import { listElements, MAIN_DIRECTORY, readProjectFile } from './androidSources'

const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`)
const components = listElements(
  manifest,
  'activity|activity-alias|service|receiver|provider'
).filter((component) => component['tools:node'] !== 'remove')

test('the release manifest removes INTERNET', () => {
  const releaseManifest = readProjectFile(
    'android/app/src/release/AndroidManifest.xml'
  )

  expect(listElements(releaseManifest, 'uses-permission')).toEqual([
    { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
  ])
})

test('the requested permissions are exactly the documented ones', () => {
  const permissions = listElements(manifest, 'uses-permission')
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].split('.').at(-1))
  const documentedPermissions = readProjectFile('docs/privacy.md').match(
    /(?<=^\| `)[A-Z_]+(?=`)/gm
  )

  expect(permissions.sort()).toEqual(documentedPermissions?.sort())
})

test('backup is off', () => {
  expect(listElements(manifest, 'application')).toMatchObject([
    {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    },
  ])
})

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  (mode) => {
    const rules = readProjectFile(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`
    )
    const section = new RegExp(`<${mode}>(.*)</${mode}>`, 's').exec(rules)![1]

    expect(listElements(section, 'exclude')).toEqual(
      [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
        'device_root',
        'device_file',
        'device_database',
        'device_sharedpref',
      ].map((domain) => ({ domain, path: '.' }))
    )
  }
)

test('besides the launcher, only components behind a system permission are exported', () => {
  const exportedComponents = components
    .filter((component) => component['android:exported'] !== 'false')
    .map((component) => [
      component['android:name'],
      component['android:permission'],
    ])

  expect(Object.fromEntries(exportedComponents)).toStrictEqual({
    '.MainActivity': undefined,
    '.PermissionRationaleActivity':
      'android.permission.START_VIEW_PERMISSION_USAGE',
    '.LockTileService': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  })
})

test("notifee's press receiver is overridden to be unexported", () => {
  expect(components).toContainEqual({
    'android:name': 'app.notifee.core.NotificationReceiverActivity',
    'android:exported': 'false',
    'tools:replace': 'android:exported',
  })
})
