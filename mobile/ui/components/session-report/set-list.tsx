import { t } from '@lingui/core/macro'
import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { hasReachedTarget, type Session, type SetRecord } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatReps } from '@/mobile/text/session-text'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII, SPACING, TEXT_SIZES } from '@/mobile/theme/tokens'
import { SetCorrectionDialog } from '@/mobile/ui/components/rep-entry-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { Row, Stack } from '@/mobile/ui/ds/layout'
import { Footnote, Icon, Numeral } from '@/mobile/ui/ds/typography'

type CorrectionProps = { session: Session; setIndex: number; onClose: () => void }

const StoredSetCorrection = ({ session, setIndex, onClose }: CorrectionProps): ReactElement => {
  const { clock } = useServices()
  const { mutate, isPending, error } = useMutation(useApi().workout.sendCommand.mutationOptions(NO_ERROR_TOAST))
  const saveReps = (reps: number): void =>
    mutate(
      { sessionId: session.id, occurredAt: clock.getTime(), command: { type: 'correctSet', setIndex, reps } },
      { onSuccess: onClose }
    )
  return (
    <SetCorrectionDialog
      setNumber={getKindRules(session).setFormat === 'open' ? null : setIndex + 1}
      initialReps={getElementAt(session.sets, setIndex).actualReps}
      isBusy={isPending}
      error={error}
      onSave={saveReps}
      onCancel={onClose}
    />
  )
}

/** Corrects the only set of a test or an extra set. */
export const ResultCorrectionButton = ({ session }: { session: Session }): ReactElement => {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <Touchable
        aria-label={t`Correct the result`}
        disabled={session.status === 'inProgress'}
        onPress={() => setIsDialogOpen(true)}
        style={useStyles().correction}
      >
        <Icon glyph={Pencil} color="textMuted" size={18} />
      </Touchable>
      {isDialogOpen && <StoredSetCorrection session={session} setIndex={0} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}

const TargetOutcome = ({ set }: { set: SetRecord }): ReactElement => {
  if (!hasReachedTarget(set))
    return (
      <Footnote color="accentText">
        {t({
          message: `of ${{ targetReps: set.targetReps }}`,
          comment: 'Under the reps of a set that missed its target. At most 8 characters.',
        })}
      </Footnote>
    )
  const surplusReps = set.actualReps - set.targetReps
  return surplusReps > 0 ? (
    <Footnote color="success">
      {t({
        message: `${surplusReps} over`,
        comment: 'Under the reps of a set that exceeded its target. At most 8 characters.',
      })}
    </Footnote>
  ) : (
    <Icon glyph={Check} color="success" />
  )
}

export const SetList = ({ session }: { session: Session }): ReactElement => {
  const styles = useStyles()
  const [correctedSetIndex, setCorrectedSetIndex] = useState<number | null>(null)
  const isEditable = session.status !== 'inProgress'
  const hasTargets = getKindRules(session).setFormat === 'assigned'
  return (
    <Stack gap="sm">
      <View style={styles.tiles}>
        {session.sets.map((set, index) => {
          const setName = t`Set ${{ setNumber: index + 1 }}`
          const repsText = formatReps(set.actualReps)
          return (
            <Touchable
              key={set.id}
              aria-label={
                hasTargets
                  ? t`${setName}, ${repsText}, target ${{ targetReps: set.targetReps }}. Correct`
                  : t`${setName}, ${repsText}. Correct`
              }
              disabled={!isEditable}
              onPress={() => setCorrectedSetIndex(index)}
              style={[styles.tile, !hasReachedTarget(set) && styles.missedTile]}
            >
              <Footnote style={styles.caption}>{setName}</Footnote>
              <Numeral>{set.actualReps}</Numeral>
              {hasTargets && <TargetOutcome set={set} />}
            </Touchable>
          )
        })}
      </View>
      {isEditable && (
        <Row gap="xs">
          <Icon glyph={Pencil} color="textMuted" size={12} />
          <Footnote style={styles.caption}>{t`Miscounted? Tap a set to change it.`}</Footnote>
        </Row>
      )}
      {correctedSetIndex !== null && (
        <StoredSetCorrection
          session={session}
          setIndex={correctedSetIndex}
          onClose={() => setCorrectedSetIndex(null)}
        />
      )}
    </Stack>
  )
}

const useStyles = createStyleHook(palette => ({
  correction: { alignItems: 'center', marginVertical: -SPACING.sm, marginRight: -SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.background,
  },
  missedTile: { backgroundColor: palette.accentSurface },
  caption: TEXT_SIZES.caption,
}))
