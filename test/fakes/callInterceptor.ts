import type { MicGuardBridge } from '@/types/bridge'

export type CallName =
  | Exclude<keyof MicGuardBridge, 'onEventsQueued'>
  | 'storageRead'
  | 'storageWrite'
  | 'displayNotification'
  | 'cancelNotification'
  | 'requestNotificationPermission'
  | 'exportWrite'
  | 'exportShare'
  | 'exportDelete'

export interface RecordedCall {
  name: CallName
  args: unknown[]
}

/** Sees every asynchronous call that the app makes to the phone, and can make it fail. */
export class CallInterceptor {
  /** Every call since `recordCalls`. */
  calls: RecordedCall[] | null = null
  /** Every call with one of these names fails. */
  readonly failingCalls = new Set<CallName>()
  /** Runs before a call takes effect and again after it; a test can kill the process there. */
  onCallBoundary: ((name: CallName) => void) | null = null
  private readonly nextFailures: CallName[] = []

  /** Returns the list to which later calls are added. */
  recordCalls(): RecordedCall[] {
    this.calls = []
    return this.calls
  }

  failNextCall(name: CallName): void {
    this.nextFailures.push(name)
  }

  /** A call from a dead process has no effect and never settles. */
  wrap<Args extends unknown[], Result>(
    isProcessAlive: () => boolean,
    name: CallName,
    call: (...args: Args) => Result | Promise<Result>
  ): (...args: Args) => Promise<Result> {
    const survivesBoundary = (): boolean => {
      if (isProcessAlive()) this.onCallBoundary?.(name)
      return isProcessAlive()
    }
    return async (...args) => {
      if (!survivesBoundary()) return new Promise(() => {})
      this.calls?.push({ name, args })
      if (this.consumeFailure(name)) throw new Error(`${name} failed`)
      const result = await call(...args)
      return survivesBoundary() ? result : new Promise(() => {})
    }
  }

  private consumeFailure(name: CallName): boolean {
    const index = this.nextFailures.indexOf(name)
    if (index !== -1) this.nextFailures.splice(index, 1)
    return index !== -1 || this.failingCalls.has(name)
  }
}
