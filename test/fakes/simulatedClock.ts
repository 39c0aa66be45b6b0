import type { Moment } from '@/types/time'

export class SimulatedClock {
  private elapsedRealtimeMs = 60_000
  private bootCount = 1

  constructor(private epochMs: number) {}

  getMoment(): Moment {
    const { epochMs, elapsedRealtimeMs, bootCount } = this
    return { epochMs, elapsedRealtimeMs, bootCount }
  }

  getIsoTime(): string {
    return new Date(this.epochMs).toISOString()
  }

  advance(durationMs: number): void {
    this.epochMs += durationMs
    this.elapsedRealtimeMs += durationMs
  }

  setWallClock(epochMs: number): void {
    this.epochMs = epochMs
  }

  reboot(): void {
    this.elapsedRealtimeMs = 0
    this.bootCount += 1
  }
}
