import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { runBestEffort } from '../../best-effort'
import type { FileExchange } from '../file-exchange'

const EXPORT_DIRECTORY_NAME = 'exports'
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker'
/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const ANDROID_RETENTION_MS = 5 * 60_000

const deleteCacheDirectory = (name: string): void =>
  runBestEffort(() => {
    const directory = new Directory(Paths.cache, name)
    if (directory.exists) directory.delete()
  })

const deleteExportedFiles = (): void => deleteCacheDirectory(EXPORT_DIRECTORY_NAME)
const deletePickedFiles = (): void => deleteCacheDirectory(PICKER_DIRECTORY_NAME)

/** Also deletes the files that an earlier process left in the cache. */
export const createExpoFileExchange = (): FileExchange => {
  let retentionTimer: ReturnType<typeof setTimeout> | undefined
  deleteExportedFiles()
  deletePickedFiles()

  return {
    shareFile: async ({ fileName, mimeType, content }) => {
      clearTimeout(retentionTimer)
      try {
        const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName)
        file.create({ intermediates: true, overwrite: true })
        file.write(content)
        await shareAsync(file.uri, { mimeType })
      } finally {
        if (Platform.OS === 'android') retentionTimer = setTimeout(deleteExportedFiles, ANDROID_RETENTION_MS)
        else deleteExportedFiles()
      }
    },
    pickFile: async () => {
      // No type filter: Android's document providers label JSON and CSV files inconsistently.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
      const asset = assets?.[0]
      if (!asset) return null
      // A provider may omit `asset.size`; the size of the copy is always known.
      const file = new File(asset.uri)
      return { fileName: asset.name, sizeBytes: file.size, readText: () => file.text().finally(deletePickedFiles) }
    },
  }
}
