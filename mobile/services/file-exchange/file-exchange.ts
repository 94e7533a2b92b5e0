export type ExportFile = { fileName: string; mimeType: 'application/json' | 'text/csv'; content: string }

export type PickedFile = { sizeBytes: number; readText: () => Promise<string> }

export type FileExchange = {
  /** Offers `file` through the system's share sheet. */
  shareFile: (file: ExportFile) => Promise<void>
  /** Opens the system's file picker without reading the file. Resolves to null on cancel. */
  pickFile: () => Promise<(PickedFile & { fileName: string }) | null>
}
