import { useGuardStore } from '@/services/runtimeContext'

/** True from the user's refusal of the microphone permission until it is granted. */
export function useIsMicrophoneRefused(): boolean {
  return useGuardStore(
    ({ microphonePermission }) =>
      microphonePermission === 'denied' || microphonePermission === 'blocked'
  )
}
