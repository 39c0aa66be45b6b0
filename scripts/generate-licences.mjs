// Writes the data of the Licences screen. Run it after a change to `dependencies`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const OUTPUT_PATH = 'src/screens/about/licences.json'

/** The terms start at this pattern; the copyright notices precede it. */
const TERMS_START = {
  MIT: /Permission is hereby granted/,
  ISC: /Permission to use, copy/,
  'Apache-2.0': /Apache License\s+Version 2\.0, January 2004/,
  'OFL-1.1': /SIL OPEN FONT LICENSE Version/,
}

/** Installed files with the full terms, for a project that does not ship them. */
const STANDARD_TERMS_PATHS = {
  MIT: 'node_modules/react/LICENSE',
  ISC: 'node_modules/intl-pluralrules/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
}

/** For packages whose notice is absent or is not a plain "Copyright" line. */
const COPYRIGHT_OVERRIDES = {
  '@dr.pogodin/react-native-fs':
    'Copyright © 2023–2026, Dr. Sergey Pogodin\nCopyright © 2015, Johannes Lumpe',
  '@react-native-async-storage/async-storage':
    'Copyright (c) Facebook, Inc. and its affiliates.',
}

function readProjectFile(path) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8')
}

/** Removes rules and hard line breaks, so that the text wraps on a phone. */
function reflowParagraphs(text) {
  return text
    .replace(/\r/g, '')
    .replace(/^\s*-{3,}\s*$/gm, '')
    .replace(/^[A-Z &]{7,23}$/gm, '$&\n')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
}

/** Returns null when `fileText` does not contain the terms of `licence`. */
function extractTerms(fileText, licence) {
  if (!(licence in TERMS_START)) {
    throw new Error(`TERMS_START has no pattern for licence "${licence}"`)
  }
  const startIndex = fileText.search(TERMS_START[licence])
  return startIndex === -1 ? null : reflowParagraphs(fileText.slice(startIndex))
}

function readStandardTerms(licence) {
  return extractTerms(readProjectFile(STANDARD_TERMS_PATHS[licence]), licence)
}

function extractCopyright(name, fileText) {
  const notices = fileText.match(/^Copyright (?:\(c\)|©|\d).*$/gm)
  if (notices === null) {
    throw new Error(`"${name}" has no notice; add it to COPYRIGHT_OVERRIDES`)
  }
  return [...new Set(notices)].join('\n')
}

function describeProject(name, licence, fileText) {
  return {
    name,
    licence,
    copyright: COPYRIGHT_OVERRIDES[name] ?? extractCopyright(name, fileText),
    terms: extractTerms(fileText, licence) ?? readStandardTerms(licence),
  }
}

function describeDependency(name) {
  const directory = join('node_modules', name)
  const { license } = JSON.parse(readProjectFile(`${directory}/package.json`))
  const fileName = readdirSync(join(PROJECT_DIRECTORY, directory)).find(
    (entry) => /^licen[cs]e/i.test(entry)
  )
  const fileText = fileName ? readProjectFile(join(directory, fileName)) : ''
  return describeProject(name, license, fileText)
}

const { dependencies } = JSON.parse(readProjectFile('package.json'))
const libraries = Object.keys(dependencies).map(describeDependency)
const fonts = [
  describeProject(
    'Figtree',
    'OFL-1.1',
    readProjectFile('android/app/src/main/assets/fonts/OFL.txt')
  ),
  // The icon package ships the font without these two notices.
  describeProject(
    'Lucide',
    'ISC',
    'Copyright (c) 2026 Lucide Icons and Contributors'
  ),
  describeProject(
    'Feather (in Lucide)',
    'MIT',
    'Copyright (c) 2013-present Cole Bemis'
  ),
]

const texts = [...new Set([...fonts, ...libraries].map(({ terms }) => terms))]
const toEntry = ({ terms, ...project }) => ({
  ...project,
  textIndex: texts.indexOf(terms),
})
const output = {
  fonts: fonts.map(toEntry),
  libraries: libraries.map(toEntry),
  texts,
}
writeFileSync(
  join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(output, null, 2)}\n`
)
