import { useMutation } from '@tanstack/react-query'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { getElementAt } from '@/mobile/domain/arrays'
import { hasReachedTarget, type Session } from '@/mobile/domain/session/session'
import { getKindRules } from '@/mobile/domain/session/session-kinds'
import { formatCount } from '@/mobile/text/locale-format'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { RADII } from '@/mobile/theme/tokens'
import { isMaxSet } from '@/mobile/ui/components/plan-text'
import { SetCorrectionDialog } from '@/mobile/ui/components/rep-entry-dialog'
import { useApi } from '@/mobile/ui/data/api-context'
import { NO_ERROR_TOAST } from '@/mobile/ui/data/query-client'
import { useServices } from '@/mobile/ui/data/services-context'
import { Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row, SpreadRow } from '@/mobile/ui/ds/layout'
import { Emphasis, Icon, Paragraph } from '@/mobile/ui/ds/typography'

const getSetName = (session: Session, setIndex: number): string =>
  getKindRules(session).setFormat === 'open' ? 'Result' : `Set ${setIndex + 1}`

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
      setName={getSetName(session, setIndex).toLowerCase()}
      initialReps={getElementAt(session.sets, setIndex).actualReps}
      isBusy={isPending}
      error={error}
      onSave={saveReps}
      onCancel={onClose}
    />
  )
}

const formatSetResult = (session: Session, setIndex: number): string => {
  const { actualReps, targetReps } = getElementAt(session.sets, setIndex)
  if (getKindRules(session).setFormat !== 'assigned') return formatCount(actualReps, 'rep')
  if (actualReps <= targetReps) return `${actualReps} of ${targetReps}`
  return isMaxSet(setIndex, session.sets.length)
    ? `${actualReps} (minimum ${targetReps})`
    : `${actualReps} (target ${targetReps})`
}

export const SetList = ({ session }: { session: Session }): ReactElement => {
  const styles = useStyles()
  const [correctedSetIndex, setCorrectedSetIndex] = useState<number | null>(null)
  const isEditable = session.status !== 'inProgress'
  return (
    <View>
      {session.sets.map((set, index) => {
        const setName = getSetName(session, index)
        const repsText = formatSetResult(session, index)
        return (
          <Touchable
            key={set.id}
            aria-label={`${setName}, ${repsText}. Correct`}
            disabled={!isEditable}
            onPress={() => setCorrectedSetIndex(index)}
          >
            <Row>
              <View style={[styles.marker, hasReachedTarget(set) && styles.reachedMarker]} />
              <Fill>
                <SpreadRow>
                  <Paragraph>{setName}</Paragraph>
                  <Emphasis>{repsText}</Emphasis>
                </SpreadRow>
              </Fill>
              {isEditable && <Icon glyph={Pencil} color="textMuted" size={16} />}
            </Row>
          </Touchable>
        )
      })}
      {correctedSetIndex !== null && (
        <StoredSetCorrection
          session={session}
          setIndex={correctedSetIndex}
          onClose={() => setCorrectedSetIndex(null)}
        />
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  marker: { width: 3, height: 18, borderRadius: RADII.control, backgroundColor: palette.outline },
  reachedMarker: { backgroundColor: palette.success },
}))
