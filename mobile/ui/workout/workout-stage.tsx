import Lock from 'lucide-react-native/icons/lock'
import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/mobile/theme/tokens'
import { EqualColumns, Row } from '@/mobile/ui/ds/layout'
import { Footnote, Icon } from '@/mobile/ui/ds/typography'

import { useWorkoutState } from './controller-context'
import { selectIsTouchLocked } from './state/workout-store'
import { useFigureWidth } from './use-figure-width'

type WorkoutStageProps = PropsWithChildren<{ leftButton: ReactElement; rightButton: ReactElement }>

/**
 * The figure of a set or a rest, above two buttons. Skip shares its place with Undo, which does nothing at 0 reps, so
 * a double press on Skip is harmless.
 */
export const WorkoutStage = ({ leftButton, rightButton, children }: WorkoutStageProps): ReactElement => {
  const styles = useStyles()
  const width = useFigureWidth()
  const isTouchLocked = useWorkoutState(selectIsTouchLocked)
  return (
    <>
      <View style={width === null ? styles.figure : [styles.landscapeFigure, { width }]}>{children}</View>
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
  // Tall enough for the target and a two-line hint at 200% text; notices and the camera preview shrink first.
  figure: { flex: 1, minHeight: 264 },
  landscapeFigure: { position: 'absolute', top: SPACING.md, bottom: SPACING.md, left: 0 },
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
