import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import {
  KOTLIN_DIRECTORY,
  PROJECT_DIRECTORY,
  readProjectFile,
} from './androidSources'

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  String: 'String',
  '@Nullable String': 'String?',
  Promise: 'Promise',
}

function generateJavaSpec() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'micwarden-codegen-'))
  try {
    execFileSync('bash', ['scripts/generate-bridge-spec.sh', outputDirectory], {
      cwd: PROJECT_DIRECTORY,
    })
    return readFileSync(
      path.join(outputDirectory, 'java/app/micwarden/NativeMicGuardSpec.java'),
      'utf8'
    )
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

function listSignatures(
  source: string,
  methodPattern: RegExp,
  formatParameter: (parameter: string) => string
) {
  return [...source.matchAll(methodPattern)].map(([, name, parameterList]) => {
    const parameters = parameterList
      .split(',')
      .map((parameter) => parameter.trim())
      .filter(Boolean)
    return `${name}(${parameters.map(formatParameter).join(', ')})`
  })
}

function toKotlinParameter(javaParameter: string) {
  const separatorIndex = javaParameter.lastIndexOf(' ')
  const javaType = javaParameter.slice(0, separatorIndex)
  return `${javaParameter.slice(separatorIndex + 1)}: ${KOTLIN_TYPES[javaType]}`
}

function readKotlinConstant(fileName: string, name: string) {
  const source = readProjectFile(`${KOTLIN_DIRECTORY}/${fileName}`)
  return new RegExp(`${name} = "(\\w+)"`).exec(source)?.[1]
}

test('the Kotlin module overrides exactly the generated methods, with their parameter types', () => {
  const expectedSignatures = listSignatures(
    generateJavaSpec(),
    /public abstract void (\w+)\(([^)]*)\)/g,
    toKotlinParameter
  )
  const signatures = listSignatures(
    readProjectFile(`${KOTLIN_DIRECTORY}/MicGuardModule.kt`),
    /override fun (?!initialize|invalidate)(\w+)\(([^)]*)\)/g,
    (parameter) => parameter
  )

  expect(expectedSignatures).toContain(
    'setLock(isOn: Boolean, promise: Promise)'
  )
  expect(signatures.sort()).toEqual(expectedSignatures.sort())
})

test('the entry point registers the headless task that Kotlin starts', () => {
  const taskName = readKotlinConstant('EventDispatcher.kt', 'TASK_NAME')

  expect(readProjectFile('index.js')).toContain(
    `registerHeadlessTask('${taskName}'`
  )
})

test('the bridge listens to the event that Kotlin emits', () => {
  const eventName = readKotlinConstant(
    'EventDispatcher.kt',
    'EVENTS_QUEUED_EVENT'
  )

  expect(readProjectFile('src/platform/bridge.ts')).toContain(`'${eventName}'`)
})

test('Kotlin handles every settings page of the contract', () => {
  const pageUnion = /type SettingsPage =([^]*?)\n\n/.exec(
    readProjectFile('src/types/bridge.ts')
  )![1]
  const launcher = readProjectFile(`${KOTLIN_DIRECTORY}/SettingsLauncher.kt`)

  expect(launcher.match(/\w+(?=" ->)/g)?.sort()).toEqual(
    pageUnion.match(/\w+/g)!.sort()
  )
})
