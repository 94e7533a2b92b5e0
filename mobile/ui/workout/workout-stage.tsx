import Lock from 'lucide-react-native/icons/lock'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/mobile/theme/tokens'
import { EqualColumns, Row } from '@/mobile/ui/ds/layout'
import { Footnote, Icon } from '@/mobile/ui/ds/typography'

import { useWorkoutState } from './controller-context'
import { selectIsTouchLocked } from './state/workout-store'
import { FigureArea } from './workout-frame'

type WorkoutStageProps = PropsWithChildren<{ leftButton: ReactElement; rightButton: ReactElement }>

/**
 * The figure of a set or a rest, above two buttons. Skip shares its place with Undo, which does nothing at 0 reps, so
 * a double press on Skip is harmless.
 */
export const WorkoutStage = ({ leftButton, rightButton, children }: WorkoutStageProps): ReactElement => {
  const styles = useStyles()
  const isTouchLocked = useWorkoutState(selectIsTouchLocked)
  return (
    <>
      <FigureArea>{children}</FigureArea>
      <View style={styles.controls}>
        {isTouchLocked ? (
          <Row gap="sm" style={styles.lockNotice}>
            <Icon glyph={Lock} color="accentText" />
            <Footnote color="text">Press and hold to unlock</Footnote>
          </Row>
        ) : (
          <EqualColumns>
            {leftButton}
            {rightButton}
          </EqualColumns>
        )}
      </View>
    </>
  )
}

const useStyles = createStyleHook(palette => ({
  controls: {
    marginTop: 'auto',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    // The gap ignores touches, so a blind tap at the counter's edge presses nothing.
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  lockNotice: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
}))
