import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
export const MAIN_DIRECTORY = 'android/app/src/main'
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/micwarden`

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')
}

/** Returns project-relative paths. */
export function listNativeSources() {
  const directory = 'android/app/src'
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => /\.(kt|java|c|cpp)$/.test(file))
    .map((file) => path.posix.join(directory, ...file.split(path.sep)))
}

/** Returns the attributes of each start tag whose name matches `tagPattern`. */
export function listElements(xml: string, tagPattern: string) {
  const tags = xml
    .replace(/<!--.*?-->/gs, '')
    .matchAll(new RegExp(`<(?:${tagPattern})\\s([^>]*)>`, 'g'))
  return [...tags].map(([, attributes]): Record<string, string> =>
    Object.fromEntries(
      [...attributes.matchAll(/([\w:]+)="([^"]*)"/g)].map(([, name, value]) => [
        name,
        value,
      ])
    )
  )
}
