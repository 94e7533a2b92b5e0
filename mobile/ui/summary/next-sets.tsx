import type { ReactElement } from 'react'

import { formatPlanSource, formatPlanTitle } from '@/mobile/ui/components/plan-text'
import { SetChips } from '@/mobile/ui/components/set-chips'
import { useToday } from '@/mobile/ui/data/use-today'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Heading, Overline } from '@/mobile/ui/ds/typography'

/** The sets that Today shows. Place it in a card. */
export const NextSets = (): ReactElement => {
  const { plan, sets } = useToday()
  return (
    <>
      <SpreadRow>
        <Overline color="accentText">Up next</Overline>
        {plan.phase === 'training' && <Overline>{formatPlanSource(plan)}</Overline>}
      </SpreadRow>
      <Heading>{formatPlanTitle(plan)}</Heading>
      <SetChips sets={sets} />
    </>
  )
}
