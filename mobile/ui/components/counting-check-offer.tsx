import type { PropsWithChildren, ReactNode } from 'react'

import { useFlag } from '@/mobile/ui/data/use-flag'
import { InfoBanner } from '@/mobile/ui/ds/surfaces'
import type { HandsFreeMode } from '@/mobile/workout/runtime/messages'

/** Set once the offer for `mode` has been answered, or that mode has counted a rep. */
export const useCountingCheckFlag = (mode: HandsFreeMode): ReturnType<typeof useFlag> => useFlag(`${mode}CheckOffered`)

type CountingCheckOfferProps = PropsWithChildren<{ mode: HandsFreeMode; onStart: () => void }>

/** The offer for a mode that is new to the trainee, and `children` after that. It never stands in the way of a set. */
export const CountingCheckOffer = ({ mode, onStart, children }: CountingCheckOfferProps): ReactNode => {
  const { isSet, setFlag } = useCountingCheckFlag(mode)
  if (isSet !== false) return isSet && children
  const startCheck = (): void => {
    setFlag()
    onStart()
  }
  return (
    <InfoBanner
      message="First time? Try three practice reps."
      action={{ label: 'Check counting', onPress: startCheck }}
      onDismiss={setFlag}
    />
  )
}
