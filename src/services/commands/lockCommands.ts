import {
  requestAllowance,
  requestLock,
  requestLockTest,
  requestUnlock,
} from '@/features/lock/lockRequests'
import { setMicrophoneRefusal } from '@/features/lock/microphonePermission'
import { settingsSchema } from '@/types/settings'
import type { GuardCommands } from '../runtimeTypes'
import {
  requireUnlockedDevice,
  runCommand,
  runStateCommand,
  type CommandContext,
} from './commandContext'

type LockCommands = Pick<
  GuardCommands,
  | 'lockMicrophone'
  | 'unlockMicrophone'
  | 'allowMicrophone'
  | 'allowOneRecording'
  | 'retryLock'
  | 'startLockTest'
  | 'endLockTest'
  | 'requestMicrophonePermission'
>

export function createLockCommands(context: CommandContext): LockCommands {
  const { bridge } = context.platform

  const allow = (minutes: number | null): Promise<void> =>
    runStateCommand(
      context,
      requireUnlockedDevice((state, { now }) => {
        const allowance = {
          minutes: settingsSchema.shape.tempDefaultMin.parse(
            minutes ?? state.settings.tempDefaultMin
          ),
          isOneRecording: minutes === null,
        }
        return requestAllowance(state, allowance, now)
      })
    )

  async function requestMicrophonePermission(): Promise<boolean> {
    const answer = await bridge.requestMicrophonePermission()
    await context.processInput((state) => ({
      state: setMicrophoneRefusal(state, answer === 'granted' ? null : answer),
      // The service takes the microphone type only at a start.
      effects: [{ type: 'startService' }],
    }))
    return answer === 'granted'
  }

  return {
    lockMicrophone: () => runStateCommand(context, requestLock),
    unlockMicrophone: () =>
      runStateCommand(
        context,
        requireUnlockedDevice((state, { now }) => requestUnlock(state, now))
      ),
    allowMicrophone: (minutes) => allow(minutes),
    allowOneRecording: () => allow(null),
    retryLock: () =>
      runStateCommand(context, async (state) => {
        await bridge.retryLock()
        return { state, effects: [{ type: 'startService' }] }
      }),
    startLockTest: () => runStateCommand(context, requestLockTest),
    endLockTest: () =>
      runStateCommand(context, (state) => ({
        state: { ...state, lockTest: null },
      })),
    requestMicrophonePermission: async () =>
      (await runCommand(context, requestMicrophonePermission)) ?? false,
  }
}
