import type { ExportFile } from '@/types/platform'

export interface SharedFile {
  fileName: string
  text: string
}

export class FakeExportFile implements ExportFile {
  /** The file in the cache directory. */
  cachedFile: SharedFile | null = null
  /** Every file handed to the share sheet. */
  readonly sharedFiles: SharedFile[] = []

  async create(fileName: string): Promise<void> {
    this.cachedFile = { fileName, text: '' }
  }

  async append(text: string): Promise<void> {
    this.getCachedFile().text += text
  }

  async share(): Promise<void> {
    this.sharedFiles.push({ ...this.getCachedFile() })
  }

  async delete(): Promise<void> {
    this.cachedFile = null
  }

  private getCachedFile(): SharedFile {
    if (this.cachedFile === null) throw new Error('No export file exists')
    return this.cachedFile
  }
}
