import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'

import { useToday } from '@/mobile/ui/data/use-today'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Heading, LargeHeading, Overline } from '@/mobile/ui/ds/typography'

import { describeFit, formatPlanSource, formatPlanTitle, formatSetsTotal } from './plan-text'
import { SetChips } from './set-chips'

/** The next workout's day, sets and total. `isDue` presents it as the one to do now. Place it in a card. */
export const NextSets = ({ isDue = false }: { isDue?: boolean }): ReactElement => {
  const { plan, sets, estimatedMinutes } = useToday()
  const fitText = describeFit(plan)
  const DayHeading = isDue ? LargeHeading : Heading
  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <SpreadRow>
          <Overline color="accentText">{isDue ? t`Today’s sets` : t`Up next`}</Overline>
          {plan.phase === 'training' && <Footnote>{formatPlanSource(plan)}</Footnote>}
        </SpreadRow>
        <SpreadRow>
          <DayHeading>{formatPlanTitle(plan)}</DayHeading>
          {!isDue && <Emphasis>{formatSetsTotal(sets)}</Emphasis>}
        </SpreadRow>
      </Stack>
      <SetChips sets={sets} />
      {isDue && (
        <SpreadRow>
          <Emphasis>{formatSetsTotal(sets)}</Emphasis>
          <Footnote>{t`About ${estimatedMinutes} min`}</Footnote>
        </SpreadRow>
      )}
      {fitText && <Footnote>{fitText}</Footnote>}
    </Stack>
  )
}
