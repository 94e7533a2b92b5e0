import type { Transaction } from '@/mobile/db/database'
import type { Services } from '@/mobile/services/services'

export type ApiServices = { appHost: Pick<Services['appHost'], 'generateUuid' | 'scheduleIdleTask'> } & Pick<
  Services,
  | 'billing'
  | 'clock'
  | 'crashReporter'
  | 'fileExchange'
  | 'flagStorage'
  | 'healthStore'
  | 'liveActivity'
  | 'notifier'
  | 'sqlDriver'
  | 'widgetPublisher'
>

/** One transaction, and the one time at which all of it happens. */
export type UnitOfWork = { transaction: Transaction; now: number; generateUuid: () => string }

export type ApiRuntime = {
  services: ApiServices
  runUnitOfWork: <Result>(operation: (work: UnitOfWork) => Promise<Result>) => Promise<Result>
}

export const createUnitOfWork = (transaction: Transaction, { appHost, clock }: ApiServices): UnitOfWork => ({
  transaction,
  now: clock.getTime(),
  generateUuid: appHost.generateUuid,
})
