import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { createRuntimePlatform, createScreenPlatform } from '@/platform'
import { startGuardRuntime } from '@/services/guardRuntime'
import { App } from './App'
import { name as appName } from './app.json'

// Android also runs this file with no activity, so the runtime lives outside React.
const runtime = startGuardRuntime(createRuntimePlatform())
const screenPlatform = createScreenPlatform()

function Root() {
  return createElement(App, { runtime, screenPlatform })
}

// EventDispatcher.kt starts this task.
AppRegistry.registerHeadlessTask('MicGuardDrain', () => runtime.drainEvents)
AppRegistry.registerComponent(appName, () => Root)
