import { useState, type ReactNode } from 'react'
import { useGuardStore } from '@/services/runtimeContext'
import { MicrophonePermissionSheet } from './MicrophonePermissionSheet'

interface MicrophonePermissionGate {
  /** Runs `action` now if the permission is granted; otherwise after the sheet has obtained it. */
  runWithPermission: (action: () => void) => void
  /** Render this once in the screen. */
  permissionSheet: ReactNode
}

export function useMicrophonePermissionGate(): MicrophonePermissionGate {
  const isGranted = useGuardStore(
    ({ microphonePermission }) => microphonePermission === 'granted'
  )
  const [pending, setPending] = useState<{ action: () => void } | null>(null)
  return {
    runWithPermission: (action) =>
      isGranted ? action() : setPending({ action }),
    permissionSheet: (
      <MicrophonePermissionSheet
        isVisible={pending !== null}
        onGranted={() => pending?.action()}
        onClose={() => setPending(null)}
      />
    ),
  }
}
