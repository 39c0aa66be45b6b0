import {
  KOTLIN_DIRECTORY,
  listNativeSources,
  readProjectFile,
} from './androidSources'

const LOCK_FILE = `${KOTLIN_DIRECTORY}/MicrophoneLock.kt`

function listSourcesMatching(pattern: RegExp) {
  return listNativeSources().filter((file) =>
    pattern.test(readProjectFile(file))
  )
}

test('only MicrophoneLock uses an AudioRecord', () => {
  expect(listSourcesMatching(/\bAudioRecord\b/)).toEqual([LOCK_FILE])
})

test('MicrophoneLock never reads from its AudioRecord', () => {
  expect(readProjectFile(LOCK_FILE)).not.toMatch(/\bread\w*/)
})

test('MicrophoneLock hands its AudioRecord to no other class', () => {
  const membersWithAudioRecordType = readProjectFile(LOCK_FILE).match(
    /^ {4}\w.*\bAudioRecord\b.*$/gm
  )

  expect(membersWithAudioRecordType).not.toBeNull()
  for (const member of membersWithAudioRecordType!) {
    expect(member).toMatch(/^ {4}private /)
  }
})

test('no source uses another audio capture API', () => {
  expect(
    listSourcesMatching(
      /\bMediaRecorder\(|SpeechRecognizer|Visualizer|AAudio|OpenSLES/
    )
  ).toEqual([])
})
