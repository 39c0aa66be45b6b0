import type { z } from 'zod'
import {
  countExpiredRecords,
  type RetentionRange,
} from '@/features/retention/retention'
import type { KeyValueStorage } from '@/types/platform'
import type { Pages } from '../stores'
import {
  decodeRecords,
  validateRecords,
  type EncodeRecords,
} from './recordCodec'

const PAGE_SIZE = 100

interface PagedRecord {
  id: string
  endedAt: string
}

interface Page<Item> {
  number: number
  /** Null until the page has been read. Such a page is never written. */
  records: readonly Item[] | null
}

export interface RemovedRecord<Item> {
  pageNumber: number
  index: number
  record: Item
}

/**
 * A list that grows without bound, under the keys `<prefix>.<page number>`, in
 * closing order. Changes stay in memory until the caller writes the result of
 * `encodeChanges`. Calls must not overlap.
 */
export class PagedRepository<Item extends PagedRecord> {
  /** Ascending by `number`; null until the keys have been listed. */
  private pages: Page<Item>[] | null = null
  private appendedRecords: Item[] = []
  private readonly dirtyPages = new Set<Page<Item>>()
  /** The result of `getLoadedPages`; null after any page has changed. */
  private loadedPages: Pages<Item> | null = null
  /** Until a caller asks for the whole list, only the last page stays in memory. */
  private keepsAllPages = false

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Item>
  ) {}

  append(record: Item): void {
    this.appendedRecords.push(record)
  }

  /** After this has succeeded, `clear` cannot fail. */
  async readPageNumbers(): Promise<void> {
    await this.listPages()
  }

  /** Reads the newest unread page; resolves to false when there is none. */
  async readNextPage(): Promise<boolean> {
    this.keepsAllPages = true
    const pages = await this.listPages()
    const page = pages.filter(({ records }) => records === null).pop()
    if (page) await this.readPage(page)
    return page !== undefined
  }

  /** The newest pages, down to the first one that has not been read. Keeps its identity until one of them changes. */
  getLoadedPages(): Pages<Item> {
    if (this.loadedPages === null) {
      const recordLists = (this.pages ?? []).map(({ records }) => records)
      this.loadedPages = recordLists
        .slice(recordLists.lastIndexOf(null) + 1)
        .filter((records) => records !== null)
    }
    return this.loadedPages
  }

  hasChanges(): boolean {
    return this.appendedRecords.length > 0 || this.dirtyPages.size > 0
  }

  /** Applies to the pages that have been read. */
  update(id: string, changes: Partial<Item>): void {
    for (const page of this.pages ?? []) {
      if (!page.records?.some((record) => record.id === id)) continue
      this.replaceRecords(
        page,
        page.records.map((record) =>
          record.id === id ? { ...record, ...changes } : record
        )
      )
    }
  }

  /** Applies to the pages that have been read. */
  remove(ids: ReadonlySet<string>): RemovedRecord<Item>[] {
    return (this.pages ?? []).flatMap((page) => {
      const records = page.records ?? []
      if (!records.some(({ id }) => ids.has(id))) return []
      this.replaceRecords(
        page,
        records.filter(({ id }) => !ids.has(id))
      )
      return records
        .map((record, index) => ({ pageNumber: page.number, index, record }))
        .filter(({ record }) => ids.has(record.id))
    })
  }

  /** Takes the result of `remove`. */
  async restore(removedRecords: readonly RemovedRecord<Item>[]): Promise<void> {
    const pages = await this.listPages()
    for (const { pageNumber, index, record } of removedRecords) {
      const page =
        pages.find(({ number }) => number === pageNumber) ??
        this.addPage(pages, pageNumber)
      const records = [...(await this.readPage(page))]
      records.splice(index, 0, record)
      this.replaceRecords(page, records)
    }
  }

  /** Deletes every page, including one that cannot be read. */
  async clear(): Promise<void> {
    for (const page of await this.listPages()) this.replaceRecords(page, [])
    this.appendedRecords = []
  }

  /** Reads from the first page, and only as far as records are expired. */
  async purge(range: RetentionRange): Promise<void> {
    for (const page of await this.moveAppendedRecordsToPages()) {
      const records = await this.readPage(page)
      const { expiredCount, hasRetainedRecord } = countExpiredRecords(
        records,
        range
      )
      if (expiredCount > 0 || records.length === 0) {
        this.replaceRecords(page, records.slice(expiredCount))
      }
      if (hasRetainedRecord) return
    }
  }

  /** An emptied page is written too, which makes a deletion atomic. */
  async encodeChanges(
    encodeRecords: EncodeRecords
  ): Promise<Record<string, string>> {
    await this.moveAppendedRecordsToPages()
    return Object.fromEntries(
      [...this.dirtyPages].map((page) => [
        this.getKey(page),
        encodeRecords(page.records ?? []),
      ])
    )
  }

  /** Call after writing the result of `encodeChanges`; removes the keys of emptied pages. */
  async confirmChanges(): Promise<void> {
    const emptyPages = new Set(
      [...this.dirtyPages].filter(({ records }) => records?.length === 0)
    )
    if (emptyPages.size > 0) {
      await this.storage.removeMany(
        [...emptyPages].map((page) => this.getKey(page))
      )
      this.pages = this.pages?.filter((page) => !emptyPages.has(page)) ?? null
    }
    this.dirtyPages.clear()
    this.loadedPages = null
    if (this.keepsAllPages) return
    this.pages?.slice(0, -1).forEach((page) => (page.records = null))
  }

  private getKey(page: Page<Item>): string {
    return `${this.prefix}.${page.number}`
  }

  /** The keys themselves are the index, so there is none to corrupt. */
  private async listPages(): Promise<Page<Item>[]> {
    const keyPrefix = `${this.prefix}.`
    this.pages ??= (await this.storage.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => Number(key.slice(keyPrefix.length)))
      .sort((first, second) => first - second)
      .map((number) => ({ number, records: null }))
    return this.pages
  }

  private async readPage(page: Page<Item>): Promise<readonly Item[]> {
    if (page.records === null) {
      const key = this.getKey(page)
      const text = (await this.storage.getMany([key]))[key] ?? ''
      page.records = validateRecords(decodeRecords(key, text), this.schema)
      this.loadedPages = null
    }
    return page.records
  }

  private replaceRecords(page: Page<Item>, records: readonly Item[]): void {
    page.records = records
    this.dirtyPages.add(page)
    this.loadedPages = null
  }

  private addPage(pages: Page<Item>[], number: number): Page<Item> {
    const page = { number, records: [] }
    const nextIndex = pages.findIndex((other) => other.number > number)
    pages.splice(nextIndex === -1 ? pages.length : nextIndex, 0, page)
    return page
  }

  /** A last page that cannot be read counts as full, so new records never wait for it. */
  private async moveAppendedRecordsToPages(): Promise<Page<Item>[]> {
    const pages = await this.listPages()
    for (const record of this.appendedRecords.splice(0)) {
      const lastPage = pages.at(-1)
      const records =
        lastPage && (await this.readPage(lastPage).catch(() => undefined))
      if (records?.some(({ id }) => id === record.id)) continue
      if (lastPage && records && records.length < PAGE_SIZE) {
        this.replaceRecords(lastPage, [...records, record])
      } else {
        const page = this.addPage(pages, (lastPage?.number ?? -1) + 1)
        this.replaceRecords(page, [record])
      }
    }
    return pages
  }
}
