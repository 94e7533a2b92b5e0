import { randomUUID } from 'node:crypto'

import { createFakeBilling } from '@/dev/fakeBilling'
import { createFakeCrashReporter } from '@/dev/fakeCrashReporter'
import { createFakeHealthStore } from '@/dev/fakeHealthStore'
import { createFakeLiveActivity } from '@/dev/fakeLiveActivity'
import { createFakeWidgetPublisher } from '@/dev/fakeWidgetPublisher'
import type { ExportFile, PickedFile } from '@/mobile/services/file-exchange/file-exchange'
import type { FlagName } from '@/mobile/services/flag-store/flag-store'

import { createFakeNotifier } from '../fakeNotifier'
import { createSqliteDriver } from './sqlite-driver'
import { createTestClock } from './test-clock'

export type ServiceOptions = { databaseSource?: string | Buffer; generateUuid?: () => string }

export const createPickedFile = (text: string): PickedFile => ({
  sizeBytes: Buffer.byteLength(text),
  readText: async () => text,
})

export const createTestServices = ({ databaseSource, generateUuid = randomUUID }: ServiceOptions = {}) => {
  const clock = createTestClock()
  const flags = new Set<FlagName>()
  const sharedFiles: ExportFile[] = []
  return {
    appHost: { generateUuid },
    billing: createFakeBilling(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    fileExchange: {
      sharedFiles,
      shareFile: async (file: ExportFile) => void sharedFiles.push(file),
      pickFile: async () => null,
    },
    flagStore: {
      getFlag: async (name: FlagName) => flags.has(name),
      setFlag: async (name: FlagName) => void flags.add(name),
      clearFlag: async (name: FlagName) => void flags.delete(name),
      clearFlags: async () => flags.clear(),
    },
    healthStore: createFakeHealthStore(),
    liveActivity: createFakeLiveActivity(),
    notifier: createFakeNotifier(),
    sqlDriver: createSqliteDriver(databaseSource),
    widgetPublisher: createFakeWidgetPublisher(),
  }
}
