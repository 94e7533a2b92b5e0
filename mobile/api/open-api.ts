import { createTRPCClient, localLink, type TRPCClient } from '@trpc/client'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { createDatabase } from '@/mobile/db/database'
import { isCorruptionError } from '@/mobile/db/storage-error'

import { appRouter, type AppRouter } from './app-router'
import { createDeviceEffects, type DeviceEffects } from './effects/device-effects'
import { createCopyScheduler } from './recovery/copy-scheduler'
import { createDeviceCopies } from './recovery/device-copies'
import type { ApiContext } from './trpc'
import { createUnitOfWork, type ApiRuntime, type ApiServices } from './unit-of-work'

export type ApiClient = TRPCClient<AppRouter>

export type Api = {
  client: ApiClient
  effects: DeviceEffects
  /** The newest `databaseCorrupt` error of any procedure, effect or verification, until the UI dismisses it. */
  damageStore: StoreApi<{ error: unknown }>
}

/** An in-process client of the API, whose first call opens the database. A process has one API: see `createApp`. */
export const openApi = (services: ApiServices): Api => {
  const database = createDatabase(services)
  const damageStore: Api['damageStore'] = createStore<{ error: unknown }>(() => ({ error: null }))
  const copies = createDeviceCopies({ database, services })
  const copyScheduler = createCopyScheduler(services, copies, error => damageStore.setState({ error }))
  const runtime: ApiRuntime = {
    services,
    runUnitOfWork: async operation => {
      copyScheduler.postponeRefresh()
      try {
        return await database.runTransaction(transaction => operation(createUnitOfWork(transaction, services)))
      } catch (error) {
        if (isCorruptionError(error)) damageStore.setState({ error })
        throw error
      }
    },
  }
  const effects = createDeviceEffects(runtime)
  const context: ApiContext = {
    ...runtime,
    database,
    copies,
    copyScheduler,
    effects,
    activePurchase: { current: null },
  }
  const link = localLink({ router: appRouter, createContext: () => Promise.resolve(context) })
  return { client: createTRPCClient<AppRouter>({ links: [link] }), effects, damageStore }
}
