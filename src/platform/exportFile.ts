import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'
import type { ExportFile } from '@/types/platform'

/** A directory of its own lets a later process delete the export without knowing its name. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`

export function createExportFile(): ExportFile {
  let filePath: string | null = null

  function getFilePath(): string {
    if (filePath === null) {
      throw new Error('There is no export file: call create(fileName) first')
    }
    return filePath
  }

  async function deleteExport(): Promise<void> {
    filePath = null
    if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY)
  }

  return {
    async create(fileName) {
      await deleteExport()
      await mkdir(EXPORT_DIRECTORY)
      filePath = `${EXPORT_DIRECTORY}/${fileName}`
      await writeFile(filePath, '', 'utf8')
    },

    async append(text) {
      await appendFile(getFilePath(), text, 'utf8')
    },

    async share() {
      await Share.open({
        url: `file://${getFilePath()}`,
        type: 'text/csv',
        failOnCancel: false,
      })
    },

    delete: deleteExport,
  }
}
