import { createRoot } from 'react-dom/client'
import { applyFontScale } from './applyFontScale'
import { promptForTime } from './promptForTime'
import { SimulatedScreen } from './SimulatedScreen'
import {
  createSimulator,
  type Simulator,
  type SimulatorOptions,
} from './simulator'

declare global {
  interface Window {
    /** For the device panel and the browser tests. */
    simulator?: Simulator
  }
}

const optionsJson = new URLSearchParams(location.search).get('options')
const options = JSON.parse(optionsJson ?? '{}') as SimulatorOptions
const simulator = await createSimulator(options)

simulator.screenPlatform.pickTime = promptForTime
applyFontScale(options.fontScale ?? 1)
createRoot(document.getElementById('root') as HTMLElement).render(
  <SimulatedScreen {...simulator} />
)
window.simulator = simulator
