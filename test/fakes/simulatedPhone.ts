import type { ServiceStartedEvent } from '@/types/nativeEvent'
import { GUARD_NOTIFICATION_ID } from '@/types/notification'
import { AppProcess } from './appProcess'
import { CallInterceptor } from './callInterceptor'
import { FakeEventQueue } from './fakeEventQueue'
import { FakeExportFile } from './fakeExportFile'
import { FakePushGateway } from './fakePushGateway'
import { FakeStorage } from './fakeStorage'
import { NotificationDrawer } from './notificationDrawer'
import {
  PhoneState,
  type PhoneRecording,
  type PhoneSettings,
} from './phoneState'
import { SimulatedClock } from './simulatedClock'
import type { EventFields } from './simulatedService'

type ExitReason = ServiceStartedEvent['processExits'][number]['reason']

/** The fakes of one phone, and the life cycle of MicWarden's process on it. */
export class SimulatedPhone {
  readonly state: PhoneState
  readonly clock: SimulatedClock
  readonly storage = new FakeStorage()
  readonly queue = new FakeEventQueue()
  readonly drawer = new NotificationDrawer()
  readonly exportFile = new FakeExportFile()
  readonly pushGateway = new FakePushGateway()
  readonly interceptor = new CallInterceptor()
  readonly loggedErrors: { message: string; error: unknown }[] = []
  process: AppProcess | null = null
  /** While true, events wait in the queue, as before JavaScript has started. */
  isDispatchPaused = false
  /** While true, service and lock requests are accepted and have no effect, which keeps a transient state. */
  ignoresRequests = false
  firedAlarmCount = 0
  processCount = 0
  private readonly processListeners = new Set<() => void>()
  private readonly sessionKeyCounts = new Map<string, number>()

  constructor(epochMs: number, settings: PhoneSettings) {
    this.clock = new SimulatedClock(epochMs)
    this.state = new PhoneState(settings)
  }

  getOrStartProcess(): AppProcess {
    if (this.process) return this.process
    const process = new AppProcess(this)
    this.processCount += 1
    this.setProcess(process)
    return process
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribeToProcess(listener: () => void): () => void {
    this.processListeners.add(listener)
    return () => this.processListeners.delete(listener)
  }

  /** `reason` is null when Android keeps no exit record, as for a reboot. */
  killProcess(reason: ExitReason | null): void {
    if (this.process && reason) {
      this.state.processExits.push({ at: this.clock.getIsoTime(), reason })
    }
    this.process?.kill()
    this.setProcess(null)
    this.state.isAppInFront = false
    this.drawer.cancel(GUARD_NOTIFICATION_ID)
  }

  /** A recording gets a new key from each service instance that sees it. */
  createSessionKey({ id }: PhoneRecording): string {
    const count = this.sessionKeyCounts.get(id) ?? 0
    this.sessionKeyCounts.set(id, count + 1)
    return count === 0 ? id : `${id}.${count}`
  }

  enqueueEvent(fields: EventFields): void {
    const { elapsedRealtimeMs, bootCount } = this.clock.getMoment()
    const at = this.clock.getIsoTime()
    this.enqueuePayload(
      JSON.stringify({ at, elapsedRealtimeMs, bootCount, ...fields })
    )
  }

  enqueuePayload(payload: string): void {
    this.queue.append(payload)
    if (!this.isDispatchPaused) this.getOrStartProcess().dispatchEvents()
  }

  /** Resolves when neither the runtime nor the Kotlin side has work left. */
  async waitUntilIdle(): Promise<void> {
    await this.process?.waitUntilIdle()
  }

  /** Fires each alarm that falls due, at its own time. */
  async advanceTime(durationMs: number): Promise<void> {
    const { clock, state } = this
    const getUptimeMs = (): number => clock.getMoment().elapsedRealtimeMs
    const endUptimeMs = getUptimeMs() + durationMs
    while (state.alarm !== null && state.alarm <= endUptimeMs) {
      clock.advance(Math.max(0, state.alarm - getUptimeMs()))
      state.alarm = null
      this.firedAlarmCount += 1
      this.enqueueEvent({ type: 'deadline' })
      await this.waitUntilIdle()
    }
    clock.advance(Math.max(0, endUptimeMs - getUptimeMs()))
  }

  private setProcess(process: AppProcess | null): void {
    this.process = process
    this.processListeners.forEach((listener) => listener())
  }
}
