import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'

import { previewFile } from './preview-file'

const printPreviews = async (filePaths: string[]): Promise<void> => {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent import:preview -- FILE...')
    process.exitCode = 2
  }
  for (const filePath of filePaths) {
    try {
      const fileName = basename(filePath)
      const file = { fileName, sizeBytes: (await stat(filePath)).size, readText: () => readFile(filePath, 'utf8') }
      const { notes, ...preview } = await previewFile(file, Date.now())
      console.log(JSON.stringify({ fileName, ...preview }))
      for (const note of notes) console.error(`${fileName}: ${note}`)
    } catch (error) {
      console.error(`Cannot preview ${filePath}: ${error instanceof Error ? error.message : String(error)}`)
      process.exitCode = 1
    }
  }
}

void printPreviews(process.argv.slice(2))
