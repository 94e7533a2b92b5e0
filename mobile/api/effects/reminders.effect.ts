import { t } from '@lingui/core/macro'

import { findLastPlanSession } from '@/mobile/db/session.dao'
import { listReminderTimes, REMINDER_HORIZON_DAYS } from '@/mobile/domain/reminders/reminder-times'
import { getActiveLocale } from '@/mobile/text/active-locale'

import type { ApiRuntime, UnitOfWork } from '../unit-of-work'
import { loadProfile } from '../use-cases/loaders'
import { loadStartConditions } from '../use-cases/start-conditions'

const loadReminderTimes = async (work: UnitOfWork): Promise<number[]> => {
  const profile = await loadProfile(work)
  if (!profile.settings.remindersEnabled) return []
  return listReminderTimes(profile.settings, {
    ...(await loadStartConditions(work, profile)),
    lastSessionDate: (await findLastPlanSession(work.transaction))?.localDate ?? null,
    now: work.now,
  })
}

/** Reminders occupy fixed notification ids, so a new process replaces those of an earlier one. */
export const createReminderSync = ({ services: { notifier }, runUnitOfWork }: ApiRuntime): (() => Promise<void>) => {
  let appliedKey: string | null = null
  return async () => {
    const times = await runUnitOfWork(loadReminderTimes)
    const key =
      times.length === 0 ? '' : [await notifier.getPermissionStatus(), getActiveLocale().formatTag, ...times].join()
    if (key === appliedKey) return
    appliedKey = null
    const text = { title: t`Time for your sit-ups`, body: t`Today’s sets are ready. They only take a few minutes.` }
    await Promise.all(
      Array.from({ length: REMINDER_HORIZON_DAYS }, (_, index) => {
        const [id, time] = [`reminder-${index}`, times[index]]
        return time ? notifier.schedule(time, text, { id, channel: 'reminder' }) : notifier.cancel(id)
      })
    )
    appliedKey = key
  }
}
