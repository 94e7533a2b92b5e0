import { randomUUID } from 'node:crypto'

import { createFakeCrashReporter } from '@/dev/fake-crash-reporter'
import { createFakeHealthStore } from '@/dev/fake-health-store'
import { createFakeLiveActivity } from '@/dev/fake-live-activity'
import { createFakeWidgetPublisher } from '@/dev/fake-widget-publisher'
import { createFakeBilling } from '@/dev/fakeBilling'
import type { ExportFile, PickedFile } from '@/mobile/services/file-exchange/file-exchange'
import type { FlagName } from '@/mobile/services/flag-storage/flag-storage'

import { createFakeNotifier } from '../fakeNotifier'
import { createSqliteDriver, type TestSqlDriver } from './sqlite-driver'
import { createTestClock } from './test-clock'

export type ServiceOptions = {
  databaseSource?: string | Buffer
  copyFiles?: TestSqlDriver['copyFiles']
  generateUuid?: () => string
}

export const createPickedFile = (text: string): PickedFile => ({
  sizeBytes: Buffer.byteLength(text),
  readText: async () => text,
})

export const createTestServices = ({ databaseSource, copyFiles, generateUuid = randomUUID }: ServiceOptions = {}) => {
  const clock = createTestClock()
  const flags = new Set<FlagName>()
  const sharedFiles: ExportFile[] = []
  const idleTasks = new Set<() => Promise<void>>()
  return {
    appHost: {
      generateUuid,
      scheduleIdleTask: (task: () => Promise<void>) => {
        idleTasks.add(task)
        return () => void idleTasks.delete(task)
      },
      dropIdleTasks: () => idleTasks.clear(),
      runIdleTasks: async () => {
        for (const task of [...idleTasks]) {
          idleTasks.delete(task)
          await task()
        }
      },
    },
    billing: createFakeBilling(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    fileExchange: {
      sharedFiles,
      shareFile: async (file: ExportFile) => void sharedFiles.push(file),
      pickFile: async () => null,
    },
    flagStorage: {
      getFlag: async (name: FlagName) => flags.has(name),
      setFlag: async (name: FlagName) => void flags.add(name),
      clearFlag: async (name: FlagName) => void flags.delete(name),
      clearFlags: async () => flags.clear(),
    },
    healthStore: createFakeHealthStore(),
    liveActivity: createFakeLiveActivity(),
    notifier: createFakeNotifier(),
    sqlDriver: createSqliteDriver(databaseSource, copyFiles),
    widgetPublisher: createFakeWidgetPublisher(),
  }
}
