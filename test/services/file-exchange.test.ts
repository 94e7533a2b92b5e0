import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createExpoFileExchange } from '@/mobile/services/file-exchange/native/expo-file-exchange'

import { reactNativeMock } from './mocks/react-native'

const { files, readFile } = vi.hoisted(() => {
  const files = new Map<string, string>()
  return { files, readFile: vi.fn(async (uri: string) => files.get(uri)) }
})

vi.mock('react-native', async () => (await import('./mocks/react-native')).reactNativeMock)
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }))
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }))
vi.mock('expo-file-system', () => {
  class FileSystemEntry {
    uri: string
    constructor(...segments: string[]) {
      this.uri = segments.join('/')
    }
    get exists() {
      return this.listUris().length > 0
    }
    get size() {
      return Buffer.byteLength(files.get(this.uri) ?? '')
    }
    listUris = () => [...files.keys()].filter(uri => uri.startsWith(this.uri))
    create = () => files.set(this.uri, '')
    write = (content: string) => files.set(this.uri, content)
    text = () => readFile(this.uri)
    delete = () => this.listUris().forEach(uri => files.delete(uri))
  }
  return { File: FileSystemEntry, Directory: FileSystemEntry, Paths: { cache: 'cache' } }
})

const EXPORT_FILE = { fileName: 'upfold.csv', mimeType: 'text/csv', content: 'date,reps' } as const

beforeEach(() => {
  vi.resetAllMocks()
  vi.useFakeTimers()
  files.clear()
  reactNativeMock.Platform.OS = 'ios'
})

describe('createExpoFileExchange', () => {
  it('shares the content and deletes the file when the iOS sheet closes', async () => {
    const sharedFiles: unknown[] = []
    vi.mocked(shareAsync).mockImplementation(
      async (uri, options) => void sharedFiles.push([uri, files.get(uri), options])
    )
    await createExpoFileExchange().shareFile(EXPORT_FILE)
    expect(sharedFiles).toEqual([['cache/exports/upfold.csv', 'date,reps', { mimeType: 'text/csv' }]])
    expect(files.size).toBe(0)
  })

  it('rejects and deletes the file when sharing fails', async () => {
    vi.mocked(shareAsync).mockRejectedValue(new Error('No view controller'))
    await expect(createExpoFileExchange().shareFile(EXPORT_FILE)).rejects.toThrow('No view controller')
    expect(files.size).toBe(0)
  })

  it('keeps the file for five minutes after the last share on Android', async () => {
    reactNativeMock.Platform.OS = 'android'
    const fileExchange = createExpoFileExchange()
    await fileExchange.shareFile(EXPORT_FILE)
    vi.advanceTimersByTime(240_000)
    await fileExchange.shareFile(EXPORT_FILE)
    vi.advanceTimersByTime(299_999)
    expect(files.size).toBe(1)
    vi.advanceTimersByTime(1)
    expect(files.size).toBe(0)
  })

  it('deletes only its own files from an earlier process', () => {
    for (const uri of ['cache/exports/old.json', 'cache/DocumentPicker/old.json', 'cache/model.tflite'])
      files.set(uri, '')
    createExpoFileExchange()
    expect([...files.keys()]).toEqual(['cache/model.tflite'])
  })

  it('knows the size before reading, and deletes the copy after reading', async () => {
    const uri = 'cache/DocumentPicker/backup.json'
    const fileExchange = createExpoFileExchange()
    files.set(uri, '"é"')
    vi.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'backup.json', lastModified: 0 }],
    })
    const pickedFile = await fileExchange.pickFile()
    expect(pickedFile).toMatchObject({ fileName: 'backup.json', sizeBytes: 4 })
    expect(readFile).not.toHaveBeenCalled()
    expect(await pickedFile?.readText()).toBe('"é"')
    expect(files.size).toBe(0)
  })

  it('resolves to null on cancel', async () => {
    vi.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await createExpoFileExchange().pickFile()).toBeNull()
  })
})
