import { plural, t } from '@lingui/core/macro'
import ChevronsUp from 'lucide-react-native/icons/chevrons-up'
import Flag from 'lucide-react-native/icons/flag'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { match, P } from 'ts-pattern'

import { GOAL_REPS } from '@/mobile/domain/plan/plan'
import type { Highlight } from '@/mobile/domain/progress/session-highlights'
import { getBadgeNames } from '@/mobile/text/badge-names'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { BadgeArt } from '@/mobile/ui/art/badge-art'
import { CelebrationIllustration } from '@/mobile/ui/art/celebration-illustration'
import { Row } from '@/mobile/ui/ds/layout'
import { Celebration, FadeIn } from '@/mobile/ui/ds/motion'
import { IllustrationFrame } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Footnote, Icon, LargeHeading, Overline } from '@/mobile/ui/ds/typography'

type HighlightText = { label: string; value: string; note?: string }

export const describeHighlight = (highlight: Highlight): HighlightText =>
  match(highlight)
    .returnType<HighlightText>()
    .with({ type: 'bestSet' }, ({ reps, previousReps, milestoneReps }) => ({
      label: match(milestoneReps)
        .with(null, () => t`New record`)
        .with(GOAL_REPS, () => t`Goal reached`)
        .with(reps, () => t`Milestone reached`)
        .with(P.number, milestone => t`Milestone ${milestone} reached`)
        .exhaustive(),
      value: plural(reps, { one: '# in a row', other: '# in a row' }),
      note:
        previousReps > 0
          ? plural(
              { gainedReps: reps - previousReps },
              { one: '# more than your old record', other: '# more than your old record' }
            )
          : undefined,
    }))
    .with({ type: 'badge' }, ({ code }) => ({ label: t`New badge`, value: getBadgeNames()[code] }))
    .with({ type: 'level' }, ({ level }) => ({ label: t`Level up`, value: t`Level ${level}` }))
    .exhaustive()

export const HighlightArt = ({ highlight, size }: { highlight: Highlight; size: number }): ReactElement => {
  const styles = useStyles()
  if (highlight.type === 'badge') return <BadgeArt code={highlight.code} isEarned size={size} />
  const glyph = match(highlight)
    .with({ type: 'level' }, () => ChevronsUp)
    .with({ milestoneReps: null }, () => Trophy)
    .otherwise(() => Flag)
  return (
    <View style={[styles.medal, { width: size, height: size }]}>
      <Icon glyph={glyph} color="onAccent" size={size * 0.55} />
    </View>
  )
}

/** Renders nothing unless `highlight` is the goal. */
export const GoalArt = ({ highlight }: { highlight: Highlight }): ReactElement | null =>
  highlight.type === 'bestSet' && highlight.milestoneReps === GOAL_REPS ? (
    <FadeIn>
      <IllustrationFrame maxWidth={220}>
        <CelebrationIllustration />
      </IllustrationFrame>
    </FadeIn>
  ) : null

export const LeadHighlight = ({ highlight }: { highlight: Highlight }): ReactElement => {
  const styles = useStyles()
  const { label, value, note } = describeHighlight(highlight)
  return (
    <>
      <GoalArt highlight={highlight} />
      <View accessible role="group" aria-label={[label, value, note].filter(Boolean).join(', ')} style={styles.list}>
        <Celebration radius={72}>
          <HighlightArt highlight={highlight} size={72} />
        </Celebration>
        <View style={styles.text}>
          <Overline color="accentText">{label}</Overline>
          <LargeHeading>{value}</LargeHeading>
          {note && <Footnote>{note}</Footnote>}
        </View>
      </View>
    </>
  )
}

export const HighlightList = ({ highlights }: { highlights: readonly Highlight[] }): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.list}>
      {highlights.map((highlight, index) => {
        const { label, value } = describeHighlight(highlight)
        return (
          <FadeIn key={value} index={index + 1} style={styles.item}>
            <Row accessible role="group" aria-label={`${label}, ${value}`} gap="sm">
              <HighlightArt highlight={highlight} size={30} />
              <View style={styles.text}>
                <Overline>{label}</Overline>
                <Emphasis>{value}</Emphasis>
              </View>
            </Row>
          </FadeIn>
        )
      })}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, backgroundColor: palette.accent },
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md, rowGap: SPACING.sm },
  item: { minWidth: '47%', maxWidth: '100%' },
  text: { flexShrink: 1 },
}))
