import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CONTENT_COLUMN_STYLE } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'
import { EqualColumns } from '@/mobile/ui/ds/layout'
import { ModalLayer } from '@/mobile/ui/ds/press-guard'
import { selectIsTouchLocked } from '@/mobile/workout/workout-state'

import { UnlockSlider } from './unlock-slider'
import { useWorkoutState } from './workout-context'
import { FigureArea } from './workout-frame'

type WorkoutStageProps = PropsWithChildren<{ leftButton: ReactElement; rightButton: ReactElement }>

/** The figure of a set or a rest, above two buttons. The touch lock replaces them and disables every other control. */
export const WorkoutStage = ({ leftButton, rightButton, children }: WorkoutStageProps): ReactElement => (
  <>
    <FigureArea>{children}</FigureArea>
    <View style={styles.controls}>
      {useWorkoutState(selectIsTouchLocked) ? (
        <ModalLayer>
          <UnlockSlider />
        </ModalLayer>
      ) : (
        <EqualColumns>
          {leftButton}
          {rightButton}
        </EqualColumns>
      )}
    </View>
  </>
)

const styles = StyleSheet.create({
  controls: {
    ...CONTENT_COLUMN_STYLE,
    marginTop: 'auto',
    paddingHorizontal: SPACING.xl,
    // The gap ignores touches, so a blind tap at the counter's edge presses nothing.
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
})
