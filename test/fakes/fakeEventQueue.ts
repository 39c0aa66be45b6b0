import type { EventBatch } from '@/types/bridge'

export class FakeEventQueue {
  entries: EventBatch['entries'] = []
  private generation = 1
  private nextSequence = 1

  getId(): string {
    return `queue-${this.generation}`
  }

  append(payload: string): void {
    this.entries.push({ sequence: this.nextSequence++, payload })
  }

  read(
    queueId: string,
    afterSequence: number,
    limit: number
  ): EventBatch['entries'] {
    const firstIndex = this.countEntriesUpTo(queueId, afterSequence)
    return this.entries.slice(firstIndex, firstIndex + limit)
  }

  acknowledge(queueId: string, sequence: number): void {
    this.entries.splice(0, this.countEntriesUpTo(queueId, sequence))
  }

  replace(): void {
    this.entries = []
    this.generation += 1
    this.nextSequence = 1
  }

  private countEntriesUpTo(queueId: string, sequence: number): number {
    if (queueId !== this.getId()) return 0
    const index = this.entries.findIndex((entry) => entry.sequence > sequence)
    return index === -1 ? this.entries.length : index
  }
}
