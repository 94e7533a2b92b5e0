import { t } from '@lingui/core/macro'
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react'

import type { HandsFreeMode } from '@/mobile/domain/counting/rep-counter'
import { useFlag } from '@/mobile/ui/data/use-flag'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'

const useOfferFlag = (mode: HandsFreeMode): ReturnType<typeof useFlag> => useFlag(`${mode}CheckOffered`)

/** Dismisses the offer for `mode` permanently once `hasUsedMode` is true. */
export const useCheckOfferDismissal = (mode: HandsFreeMode, hasUsedMode: boolean): void => {
  const { isSet, setFlag } = useOfferFlag(mode)
  const dismissOffer = useEffectEvent(setFlag)
  useEffect(() => {
    if (hasUsedMode && isSet === false) dismissOffer()
  }, [hasUsedMode, isSet])
}

/** `onStart` is null while the touch lock is on. */
type CountingCheckOfferProps = PropsWithChildren<{ mode: HandsFreeMode; onStart: (() => void) | null }>

/** The offer for a mode that is new to the trainee, and `children` after that. It never blocks a set. */
export const CountingCheckOffer = ({ mode, onStart, children }: CountingCheckOfferProps): ReactNode => {
  const { isSet, setFlag } = useOfferFlag(mode)
  if (isSet !== false) return isSet && children
  return onStart ? (
    <InfoBanner
      message={t`First time? Check that it counts, with three practice reps.`}
      action={{ label: t`Start check`, onPress: onStart }}
      onDismiss={setFlag}
    />
  ) : (
    <InfoBanner message={t`First time? Unlock to try three practice reps.`} />
  )
}
