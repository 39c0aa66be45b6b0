import { notificationActionSchema } from '@/types/notification'
import type { NavigationRequest } from '@/types/routes'
import type { GuardRuntime } from '../runtimeTypes'

/** Rejects when `payload` is not a `NotificationAction`. */
export async function handleNotificationAction(
  { commands, stores }: GuardRuntime,
  payload: unknown
): Promise<void> {
  const action = notificationActionSchema.parse(payload)
  const navigate = (navigationRequest: NavigationRequest): void =>
    stores.system.setState({ navigationRequest })

  switch (action.type) {
    case 'lock':
      return commands.lockMicrophone()
    case 'unlock':
      return commands.unlockMicrophone()
    case 'allow':
      return commands.allowMicrophone(action.minutes)
    case 'trust':
      return commands.setAppTrusted(action.packageName, true)
    case 'openStatus':
      return navigate({ target: 'status' })
    case 'openHistory':
      return navigate({ target: 'history' })
    case 'openSession':
      return navigate({ target: 'session', sessionId: action.sessionId })
    case 'openApp':
      return navigate({ target: 'app', packageName: action.packageName })
  }
}
