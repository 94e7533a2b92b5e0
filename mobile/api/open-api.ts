import { createTRPCClient, localLink, type TRPCClient } from '@trpc/client'

import { openDatabase } from '@/mobile/db/database'

import { appRouter, type AppRouter } from './app-router'
import { createDeviceEffects, type DeviceEffects } from './effects/device-effects'
import type { ApiContext } from './trpc'
import { createApiRuntime, type ApiServices } from './unit-of-work'

export type ApiClient = TRPCClient<AppRouter>

export type Api = { client: ApiClient; effects: DeviceEffects }

/** Opens the database and returns an in-process client of the API. A process opens one API: see `createApp`. */
export const openApi = async (services: ApiServices): Promise<Api> => {
  const runtime = createApiRuntime(await openDatabase(services.sqlDriver), services)
  const effects = createDeviceEffects(runtime)
  const context: ApiContext = { ...runtime, effects, activePurchase: { current: null } }
  const link = localLink({ router: appRouter, createContext: () => Promise.resolve(context) })
  return { client: createTRPCClient<AppRouter>({ links: [link] }), effects }
}
