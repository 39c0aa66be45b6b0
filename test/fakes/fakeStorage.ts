import type { KeyValueStorage } from '@/types/platform'

/** Android cannot read a value that exceeds its 2 MB cursor window. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>()

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()]
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map((key) => [key, this.getValue(key)]))
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value)
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key)
  }

  private getValue(key: string): string | null {
    const value = this.values.get(key) ?? null
    if (value !== null && value.length > MAX_VALUE_LENGTH) {
      throw new Error(`Value of key "${key}" exceeds ${MAX_VALUE_LENGTH} bytes`)
    }
    return value
  }
}
