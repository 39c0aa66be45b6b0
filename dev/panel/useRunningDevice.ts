import { useEffect, useState, type RefObject } from 'react'
import type { TestDevice } from '../../test/createTestDevice'

const TICK_MS = 200

/** The device in `frame`. Its clock follows real time, and the caller renders again at every tick. */
export function useRunningDevice(
  frame: RefObject<HTMLIFrameElement | null>
): TestDevice | undefined {
  const [tick, setTick] = useState<{ device?: TestDevice }>({})

  useEffect(() => {
    let previousTickMs = Date.now()
    const intervalId = setInterval(() => {
      const device = frame.current?.contentWindow?.simulator?.device
      void device?.phone.advanceTime(Date.now() - previousTickMs)
      previousTickMs = Date.now()
      setTick({ device })
    }, TICK_MS)
    return () => clearInterval(intervalId)
  }, [frame])

  return tick.device
}
