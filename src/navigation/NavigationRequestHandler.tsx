import { useNavigation } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { useMicrophonePermissionGate } from '@/components/useMicrophonePermissionGate'
import { useCommands, useSystemStore } from '@/services/runtimeContext'

/** Opens the screen that a notification or the tile asked for. Mount it only once the navigator is ready. */
export function NavigationRequestHandler(): ReactNode {
  const navigation = useNavigation()
  const { clearNavigationRequest, lockMicrophone } = useCommands()
  const { runWithPermission, permissionSheet } = useMicrophonePermissionGate()
  const request = useSystemStore((snapshot) => snapshot.navigationRequest)

  useEffect(() => {
    if (request === null) return
    clearNavigationRequest()
    if (request.target === 'session') {
      navigation.navigate('SessionDetail', { sessionId: request.sessionId })
    } else if (request.target === 'app') {
      navigation.navigate('AppDetail', { packageName: request.packageName })
    } else {
      const screen = request.target === 'history' ? 'History' : 'Status'
      navigation.navigate('Tabs', { screen }, { pop: true })
    }
    if (request.target === 'lockPermission') {
      runWithPermission(() => void lockMicrophone())
    }
  }, [
    request,
    navigation,
    clearNavigationRequest,
    runWithPermission,
    lockMicrophone,
  ])

  return permissionSheet
}
