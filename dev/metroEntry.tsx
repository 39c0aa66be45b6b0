import { useEffect, useState, type ReactNode } from 'react'
import { AppRegistry } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { name as appName } from '../app.json'
import { SimulatedScreen } from './SimulatedScreen'
import { createSimulator, type Simulator } from './simulator'

const TICK_SECONDS = 1

/** The screens on a real phone, with sample history and the simulated phone in place of the Kotlin module. */
function SimulatedApp(): ReactNode {
  const [simulator, setSimulator] = useState<Simulator | null>(null)

  useEffect(() => {
    void createSimulator({ hasSampleHistory: true }).then(setSimulator)
  }, [])

  useEffect(() => {
    if (!simulator) return
    void BootSplash.hide()
    const intervalId = setInterval(
      () => void simulator.device.advanceTime(TICK_SECONDS),
      TICK_SECONDS * 1000
    )
    return () => clearInterval(intervalId)
  }, [simulator])

  return simulator && <SimulatedScreen {...simulator} />
}

AppRegistry.registerComponent(appName, () => SimulatedApp)
