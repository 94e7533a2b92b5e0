import { getDocumentAsync } from 'expo-document-picker'

import type { FileExchange } from '@/mobile/services/file-exchange/file-exchange'

/** A download stands in for the share sheet. */
export const browserFileExchange: FileExchange = {
  shareFile: async ({ fileName, mimeType, content }) => {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
    URL.revokeObjectURL(href)
  },
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    return file ? { fileName: file.name, sizeBytes: file.size, readText: () => file.text() } : null
  },
}
