import { plural, t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import { isSameHour } from 'date-fns/isSameHour'
import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

import { getExpiryTime } from '@/mobile/domain/session/session'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { useActiveLocale } from '@/mobile/ui/data/use-active-locale'
import { useEntitlementRefresh } from '@/mobile/ui/data/use-billing'
import { useToday, type TodayOverview } from '@/mobile/ui/data/use-today'
import { showInfoToast } from '@/mobile/ui/ds/surfaces'
import { isWorkoutOpen } from '@/mobile/ui/navigation/routes'

const CLOCK_POLL_INTERVAL_MS = 1000

type Observation = { time: number; today: TodayOverview }

/** A new hour covers midnight, the end of the entitlement cache and the start of a long absence. */
const hasPassedDeadline = (
  { time, today: { cooldown, activeSession, streakDeadline } }: Observation,
  now: number
): boolean =>
  now < time ||
  !isSameHour(now, time) ||
  [cooldown?.endsAt, streakDeadline, activeSession && getExpiryTime(activeSession, now)].some(
    deadline => deadline && now > deadline
  )

const describeExpiry = (totalReps: number): string =>
  totalReps > 0
    ? plural(totalReps, {
        one: 'Your session ended after 2 hours away. Your history keeps its # rep.',
        other: 'Your session ended after 2 hours away. Your history keeps its # reps.',
      })
    : t`Your session ended after 2 hours away.`

/** Keeps the screens and the device in step with time: at launch, on return to the foreground and at each deadline. */
export const LifecycleObserver = (): null => {
  const api = useApi()
  const { appHost, billing, clock } = useServices()
  const today = useToday()
  const { formatTag } = useActiveLocale()
  const { mutate: applyDeadlines } = useMutation(
    api.lifecycle.applyDeadlines.mutationOptions({
      ...NO_ERROR_TOAST,
      onSuccess: ({ expiredSession }) => {
        if (expiredSession) showInfoToast(describeExpiry(expiredSession.totalReps))
      },
    })
  )
  const { mutate: refreshEntitlement } = useEntitlementRefresh()
  const observeState = useEffectEvent((): Observation => ({ time: clock.getTime(), today }))

  useEffect(() => billing.subscribeToChanges(() => refreshEntitlement()), [billing, refreshEntitlement])

  useEffect(() => {
    const synchronizeState = (): void => {
      refreshEntitlement()
      // A workout applies its own deadlines, in order with the reps that it has yet to store.
      if (isWorkoutOpen()) return
      applyDeadlines()
      appHost.applyTimeZoneChange()
    }
    let previous = observeState()
    const timer = setInterval(() => {
      const current = observeState()
      if (hasPassedDeadline(previous, current.time)) synchronizeState()
      previous = current
    }, CLOCK_POLL_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', state => state === 'active' && synchronizeState())
    synchronizeState()
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
    // With a new `formatTag`, the device effects that follow these mutations translate the reminders and the widgets.
  }, [appHost, applyDeadlines, refreshEntitlement, formatTag])
  return null
}
