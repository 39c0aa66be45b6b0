import { startGuardRuntime } from '@/services/guardRuntime'
import type { GuardRuntime } from '@/services/runtimeTypes'
import { createTaskQueue } from '@/utils/taskQueue'
import type { CallName } from './callInterceptor'
import { createFakeRuntimePlatform } from './fakeRuntimePlatform'
import type { SimulatedPhone } from './simulatedPhone'
import { SimulatedService } from './simulatedService'

/** Headless tasks in a row that may acknowledge nothing. */
const MAX_UNACKNOWLEDGED_DRAINS = 3

/** One life of MicWarden's process: the real runtime, and the simulated Kotlin side. */
export class AppProcess {
  readonly service: SimulatedService
  readonly runtime: GuardRuntime
  actionListener: ((action: unknown) => Promise<void>) | null = null
  resumeListener: (() => void) | null = null
  private isAlive = true
  private isDispatching = false
  private hasUndispatchedEvents = false
  private readonly nativeWork = createTaskQueue()
  private readonly deathListeners = new Set<() => void>()

  readonly intercept = <Args extends unknown[], Result>(
    name: CallName,
    call: (...args: Args) => Result | Promise<Result>
  ): ((...args: Args) => Promise<Result>) =>
    this.phone.interceptor.wrap(() => this.isAlive, name, call)

  constructor(private readonly phone: SimulatedPhone) {
    this.service = new SimulatedService(
      phone.state,
      (fields) => phone.enqueueEvent(fields),
      (recording) => phone.createSessionKey(recording)
    )
    this.runtime = startGuardRuntime(createFakeRuntimePlatform(phone, this))
  }

  kill(): void {
    this.isAlive = false
    this.deathListeners.forEach((listener) => listener())
  }

  /** Resolves with `work`, or with undefined when the process dies first. */
  waitWhileAlive<Result>(work: Promise<Result>): Promise<Result | undefined> {
    return new Promise((resolve, reject) => {
      const onDeath = (): void => resolve(undefined)
      if (!this.isAlive) onDeath()
      this.deathListeners.add(onDeath)
      work
        .then(resolve, reject)
        .finally(() => this.deathListeners.delete(onDeath))
    })
  }

  /** Runs `task` after the bridge call that posted it has returned. */
  runOnMainThread(task: () => void): void {
    void this.nativeWork.enqueue(async () => {
      if (this.isAlive && !this.phone.ignoresRequests) task()
    })
  }

  dispatchEvents(): void {
    this.hasUndispatchedEvents = true
    if (this.isDispatching) return
    this.isDispatching = true
    void this.nativeWork.track(this.runHeadlessTasks())
  }

  async waitUntilIdle(): Promise<void> {
    await this.waitWhileAlive(this.runtime.waitUntilIdle())
    await this.waitWhileAlive(this.nativeWork.waitUntilIdle())
    await this.waitWhileAlive(this.runtime.waitUntilIdle())
  }

  private async runHeadlessTasks(): Promise<void> {
    const { queue } = this.phone
    let unacknowledgedCount = 0
    while (
      this.hasUndispatchedEvents ||
      (queue.entries.length > 0 &&
        unacknowledgedCount < MAX_UNACKNOWLEDGED_DRAINS)
    ) {
      this.hasUndispatchedEvents = false
      const [firstEntry] = queue.entries
      await this.runtime.drainEvents()
      unacknowledgedCount =
        queue.entries[0] === firstEntry ? unacknowledgedCount + 1 : 0
    }
    this.isDispatching = false
  }
}
