import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '@/mobile/theme/tokens'
import { CountModePicker } from '@/mobile/ui/components/count-mode-picker'
import { COUNT_MODE_CONTENT } from '@/mobile/ui/components/count-modes'
import { IconButton, LinkButton, Touchable } from '@/mobile/ui/ds/buttons'
import { Fill, Row } from '@/mobile/ui/ds/layout'
import { Dialog } from '@/mobile/ui/ds/modals'
import { SegmentBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Icon, Title } from '@/mobile/ui/ds/typography'

import { useWorkoutController, useWorkoutState } from './controller-context'
import type { WorkoutState } from './state/workout-store'

const selectTitle = ({ session }: WorkoutState): string => {
  if (session.type === 'test') return 'Max test'
  return session.rest ? 'Rest' : `Set ${session.currentSetIndex + 1} of ${session.sets.length}`
}

const ModeSwitch = (): ReactElement => {
  const { setCountMode } = useWorkoutController()
  const countMode = useWorkoutState(state => state.countMode)
  const [isOpen, setIsOpen] = useState(false)
  const { label, glyph } = COUNT_MODE_CONTENT[countMode]
  return (
    <>
      <Touchable aria-label={`Counting mode, ${label}`} onPress={() => setIsOpen(true)} style={styles.modeButton}>
        <Icon glyph={glyph} color="accentText" />
        <Footnote color="accentText" style={styles.modeLabel}>
          {label}
        </Footnote>
      </Touchable>
      {isOpen && (
        <Dialog title="Count by" onClose={() => setIsOpen(false)}>
          <CountModePicker
            value={countMode}
            onChange={nextMode => {
              setIsOpen(false)
              setCountMode(nextMode)
            }}
          />
          <LinkButton label="Close" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  )
}

export const WorkoutTopBar = ({ onQuit }: { onQuit: () => void }): ReactElement => {
  const title = useWorkoutState(selectTitle)
  const setCount = useWorkoutState(({ session }) => session.sets.length)
  const finishedSetCount = useWorkoutState(({ session }) => session.currentSetIndex)
  return (
    <View style={styles.bar}>
      <Row gap="xs">
        <IconButton glyph={X} label="Quit" onPress={onQuit} />
        <Fill>
          <Title isCentered style={styles.title}>
            {title}
          </Title>
        </Fill>
        <ModeSwitch />
      </Row>
      {setCount > 1 && (
        <View style={styles.segments}>
          <SegmentBar segmentCount={setCount} filledCount={finishedSetCount} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { padding: SPACING.sm, gap: SPACING.xs },
  title: { fontSize: 22, lineHeight: 27 },
  segments: { paddingHorizontal: SPACING.md },
  modeButton: { alignItems: 'center' },
  modeLabel: { fontSize: 12, lineHeight: 16 },
})
