import { t } from '@lingui/core/macro'
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import MoonStar from 'lucide-react-native/icons/moon-star'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { COOLDOWN_DURATION_MS, type Cooldown } from '@/mobile/domain/plan/cooldown'
import { describeReadyTime, formatCooldownTitle } from '@/mobile/text/cooldown-text'
import { AccessNote } from '@/mobile/ui/components/billing/access-note'
import { NextSets } from '@/mobile/ui/components/plan/next-sets'
import { BorderedButton } from '@/mobile/ui/ds/buttons'
import { Row, SpreadRow, Stack } from '@/mobile/ui/ds/layout'
import { Card, Divider, FillBar } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Heading, Icon, LargeHeading, RichParagraph } from '@/mobile/ui/ds/typography'

import { getRestDayTip } from './rest-day-tips'
import { useClockValue } from './use-clock-value'

type CooldownProps = { cooldown: Cooldown; now: number }

const formatTimeLeft = (minuteCount: number): string =>
  minuteCount < minutesInHour
    ? t`${{ minutes: minuteCount }} min left`
    : t`${{ hours: Math.floor(minuteCount / minutesInHour) }} h ${{ minutes: minuteCount % minutesInHour }} min left`

const DoneStatus = ({ cooldown, now }: CooldownProps): ReactElement => (
  <Stack gap="xs">
    <Row gap="sm">
      <Icon glyph={CircleCheck} color="success" size={26} />
      <Heading color="success">{formatCooldownTitle(cooldown, now)}</Heading>
    </Row>
    <Footnote>{describeReadyTime(cooldown, now)}</Footnote>
  </Stack>
)

const RestDayStatus = ({ cooldown, now }: CooldownProps): ReactElement => {
  const minutesLeft = useClockValue(time => Math.max(0, Math.ceil((cooldown.endsAt - time) / millisecondsInMinute)))
  return (
    <Stack gap="sm">
      <SpreadRow>
        <Row gap="sm" style={styles.title}>
          <Icon glyph={MoonStar} color="accentGraphic" size={26} />
          <LargeHeading>{formatCooldownTitle(cooldown, now)}</LargeHeading>
        </Row>
        <Emphasis color="accentText">{formatTimeLeft(minutesLeft)}</Emphasis>
      </SpreadRow>
      <FillBar
        fraction={Math.max(0, 1 - (minutesLeft * millisecondsInMinute) / COOLDOWN_DURATION_MS)}
        initialFraction={0}
        height={10}
      />
      <Footnote>{describeReadyTime(cooldown, now)}</Footnote>
      <RichParagraph text={getRestDayTip(now)} />
    </Stack>
  )
}

export const CooldownCard = ({
  cooldown,
  now,
  onExtraSetPress,
}: CooldownProps & { onExtraSetPress: () => void }): ReactElement => {
  const Status = cooldown.status === 'done' ? DoneStatus : RestDayStatus
  return (
    <Card>
      <Status cooldown={cooldown} now={now} />
      <Divider />
      <NextSets />
      <AccessNote />
      <BorderedButton label={t`Extra set`} onPress={onExtraSetPress} />
    </Card>
  )
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } })
