import { useMutation } from '@tanstack/react-query'
import { isSameHour } from 'date-fns/isSameHour'
import { useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

import { getExpiryTime } from '@/mobile/domain/session/session'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { useToday, type TodayOverview } from '@/mobile/ui/data/use-today'

const CLOCK_POLL_INTERVAL_MS = 1000

/** A new hour covers midnight, the end of the entitlement cache and the start of a long absence. */
const isOutdated = ({ computedAt, lock, activeSession, streakDeadline }: TodayOverview, now: number): boolean =>
  now < computedAt ||
  !isSameHour(now, computedAt) ||
  [lock?.endsAt, streakDeadline, activeSession && getExpiryTime(activeSession)].some(time => time && now >= time)

/** Keeps the screens and the device in step with time: at launch, on return to the foreground and at each deadline. */
export const LifecycleObserver = (): null => {
  const api = useApi()
  const { clock } = useServices()
  const today = useToday()
  const deadlines = useMutation(api.lifecycle.applyDeadlines.mutationOptions(NO_ERROR_TOAST))
  const entitlement = useMutation(api.billing.refreshEntitlement.mutationOptions(NO_ERROR_TOAST))

  const synchronizeState = useEffectEvent(() => {
    deadlines.mutate()
    entitlement.mutate()
  })
  const checkClock = useEffectEvent(() => {
    if (!deadlines.isPending && isOutdated(today, clock.getTime())) synchronizeState()
  })

  useEffect(() => {
    synchronizeState()
    const timer = setInterval(checkClock, CLOCK_POLL_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', state => state === 'active' && synchronizeState())
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [])
  return null
}
