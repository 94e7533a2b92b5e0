import { isSameHour } from 'date-fns/isSameHour'
import { isMatching } from 'ts-pattern'

import { findWidgetSnapshot, saveWidgetSnapshot, type PublishedSnapshot } from '@/mobile/db/widget-snapshot.dao'
import { getCooldown } from '@/mobile/domain/plan/cooldown'
import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'
import { getActiveLocale } from '@/mobile/text/active-locale'

import type { ApiRuntime, UnitOfWork } from '../unit-of-work'
import { loadProfile, loadWeekProgress } from '../use-cases/loaders'
import { loadStartConditions } from '../use-cases/start-conditions'

const loadWidgetSnapshot = async (work: UnitOfWork): Promise<WidgetSnapshot | null> => {
  const { blocker, cooldownEndsAt } = await loadStartConditions(work, await loadProfile(work))
  if (blocker === 'testRequired') return null
  const cooldown = getCooldown(cooldownEndsAt, work.now)
  const { streakWeeks, weekReps, weekSessionCount } = await loadWeekProgress(work)
  return {
    streakWeeks,
    weekReps,
    weekSessionCount,
    todayDone: cooldown?.status === 'done',
    blocker,
    cooldownEndsAt: cooldown?.endsAt ?? null,
    updatedAt: work.now,
  }
}

/** An unchanged snapshot is still published once an hour, which renews its entries after a change of time zone. */
const isUpToDate = (published: PublishedSnapshot, { updatedAt, ...values }: PublishedSnapshot): boolean =>
  isSameHour(published.updatedAt, updatedAt) && isMatching(values)(published)

export const syncWidgets = async ({ services, runUnitOfWork }: ApiRuntime): Promise<void> => {
  const { formatTag } = getActiveLocale()
  const update = await runUnitOfWork(async work => {
    const snapshot = await loadWidgetSnapshot(work)
    const published = await findWidgetSnapshot(work.transaction)
    if (snapshot && published && isUpToDate(published, { ...snapshot, formatTag })) return null
    // Until the publisher confirms, what the widgets show is unknown.
    if (published) await saveWidgetSnapshot(work.transaction, null)
    return { snapshot }
  })
  if (!update) return
  const { snapshot } = update
  await services.widgetPublisher.publishSnapshot(snapshot)
  if (snapshot) await runUnitOfWork(({ transaction }) => saveWidgetSnapshot(transaction, { ...snapshot, formatTag }))
}
