import { existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

/** The app's private storage, as a real directory. */
export const sandboxDirectory = mkdtempSync(path.join(tmpdir(), 'upfold-sandbox-'))

const createUri = (...segments: string[]) => pathToFileURL(path.join(...segments)).href

class FileSystemEntry {
  uri: string

  constructor(uri: string) {
    this.uri = uri
  }

  get exists() {
    return existsSync(fileURLToPath(this.uri))
  }

  /** Throws for a bare path. */
  validatePath() {
    fileURLToPath(this.uri)
  }

  delete() {
    rmSync(fileURLToPath(this.uri), { recursive: true })
  }

  rename(newName: string) {
    const oldPath = fileURLToPath(this.uri)
    this.uri = createUri(path.dirname(oldPath), newName)
    renameSync(oldPath, fileURLToPath(this.uri))
  }

  listAsRecords() {
    return readdirSync(fileURLToPath(this.uri), { withFileTypes: true }).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: createUri(entry.parentPath, entry.name),
    }))
  }
}

export const fileSystemModule = {
  cacheDirectory: createUri(sandboxDirectory, 'cache/'),
  documentDirectory: createUri(sandboxDirectory, 'files/'),
  FileSystemDirectory: FileSystemEntry,
  FileSystemFile: FileSystemEntry,
  FileSystemDownloadTask: globalThis.expo.SharedObject,
  FileSystemUploadTask: globalThis.expo.SharedObject,
}
