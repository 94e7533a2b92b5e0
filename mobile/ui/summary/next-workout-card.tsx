import { t } from '@lingui/core/macro'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactElement } from 'react'

import type { Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { describeReadyTime } from '@/mobile/text/cooldown-text'
import { formatColumnRange, getColumnName } from '@/mobile/text/plan-text'
import { AccessNote } from '@/mobile/ui/components/billing/access-note'
import { NextSets } from '@/mobile/ui/components/plan/next-sets'
import { useToday } from '@/mobile/ui/data/use-today'
import { Row, Stack } from '@/mobile/ui/ds/layout'
import { Card, Divider } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading, Icon } from '@/mobile/ui/ds/typography'

const Placement = ({ column }: { column: number }): ReactElement => (
  <Stack gap="xs">
    <Heading>{t`You start in column ${column}`}</Heading>
    <Footnote>
      {t`The plan has three columns, from gentle to hard. ${{ columnName: getColumnName(column) }} suits a first test of ${{ repRange: formatColumnRange(column) }}.`}
    </Footnote>
  </Stack>
)

const StartTime = (): ReactElement => {
  const { cooldown, access, computedAt } = useToday()
  return (
    <>
      {(cooldown || access.canStartPlanSession) && (
        <Row gap="sm">
          <Icon glyph={Clock} color="accentGraphic" size={16} />
          <Footnote color="text">
            {cooldown ? describeReadyTime(cooldown, computedAt) : t`It’s open as soon as you feel rested.`}
          </Footnote>
        </Row>
      )}
      {!access.canStartPlanSession && <AccessNote />}
    </>
  )
}

/** With `hasOffer`, the next sets depend on the answer, so they are omitted. */
type NextWorkoutCardProps = { session: Session; hasOffer: boolean }

export const NextWorkoutCard = ({ session, hasOffer }: NextWorkoutCardProps): ReactElement | null => {
  const { plan } = useToday()
  const hasPlacement = getKindRules(session).testEffect === 'place' && plan.phase === 'training' && !plan.isFitted
  if (hasOffer && !hasPlacement) return null
  return (
    <Card>
      {hasPlacement && <Placement column={plan.column} />}
      {hasPlacement && !hasOffer && <Divider />}
      {!hasOffer && (
        <Stack gap="sm">
          <NextSets />
          <StartTime />
        </Stack>
      )}
    </Card>
  )
}
