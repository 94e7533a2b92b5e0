import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeFit, formatPlanSource, formatPlanTitle, formatSetsTotal } from '@/mobile/text/plan-text'
import { useToday } from '@/mobile/ui/data/use-today'
import { SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Emphasis, Footnote, Heading, LargeHeading, Overline } from '@/mobile/ui/ds/typography'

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
          <View style={styles.totals}>
            <Emphasis>{formatSetsTotal(sets)}</Emphasis>
            {isDue && <Footnote>{t`About ${estimatedMinutes} min`}</Footnote>}
          </View>
        </SpreadRow>
      </Stack>
      <SetChips sets={sets} />
      {fitText && <Footnote>{fitText}</Footnote>}
    </Stack>
  )
}

const styles = StyleSheet.create({ totals: { alignItems: 'flex-end', maxWidth: '100%' } })
