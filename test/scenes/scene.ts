import type { SimulatorOptions } from '../../dev/simulator'
import type { BrowserPhone } from '../browser/browserPhone'

/** One screen in one state. The screenshots and the accessibility tests visit every scene. */
export interface Scene {
  name: string
  options?: SimulatorOptions
  /** Finds controls through `phone.t`, because a scene is played in each language. */
  play?: (phone: BrowserPhone) => Promise<void>
}
