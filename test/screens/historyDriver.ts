import { fireEvent, screen } from '@testing-library/react-native'
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '../createTestDevice'
import { CALCULATOR, MESSENGER, RECORDER } from '../sampleApps'
import { renderApp } from './renderApp'

export const EMPTY_TEXT = 'No microphone activity recorded yet.'

/** A phone at 14:00 local time on Wednesday 3 March 2027. */
export function createHistoryDevice(options: TestDeviceOptions = {}) {
  return createTestDevice({
    now: '2027-03-03T14:00:00',
    apps: [RECORDER, MESSENGER, CALCULATOR],
    ...options,
  })
}

export async function openHistory(device: TestDevice) {
  const app = await renderApp(device)
  await app.openTab('History')
  return {
    ...app,
    deleteWithTalkBack: (name: RegExp) =>
      app.perform(() =>
        fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
          nativeEvent: { actionName: 'delete' },
        })
      ),
  }
}

/** What TalkBack reads for each session row and folded row. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByRole('button')
    .filter(({ props }) =>
      props.accessibilityActions?.some(({ name }) => name === 'delete')
    )
    .map(({ props }) => props.accessibilityLabel)
}
