import { t } from '@lingui/core/macro'
import { useCallback, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Polyline } from 'react-native-svg'

import type { TrackedJoints } from '@/mobile/domain/counting/camera/body'
import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'
import type { CountingFailure } from '@/mobile/services/counting-failure'
import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { usePalette } from '@/mobile/theme/palette-context'
import { RADII, SPACING } from '@/mobile/theme/tokens'
import { FittedCameraSetupIllustration } from '@/mobile/ui/art/camera-setup-illustration'
import { useServices } from '@/mobile/ui/data/services-context'
import type { Runtime } from '@/mobile/workout/runtime/runtime'

type Skeleton = { width: number; height: number; joints: TrackedJoints }

/** The view box scales as the preview does; `x` is mirrored to match it. */
const SkeletonOverlay = ({ width, height, joints }: Skeleton): ReactElement => {
  const palette = usePalette()
  const points = [joints.shoulder, joints.hip, joints.knee].map(([x, y]) => ({ x: width - x, y }))
  const strokeWidth = Math.max(width, height) / 70
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={palette.accent}
        strokeWidth={strokeWidth}
      />
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={strokeWidth * 1.5}
          fill={palette.accent}
          stroke={palette.onAccent}
          strokeWidth={strokeWidth / 2}
        />
      ))}
    </Svg>
  )
}

type CameraPanelProps = { runtime: Omit<Runtime<unknown, never>, 'store'>; isTracking: boolean }

/** Fills its parent. The camera runs while this is mounted. */
export const CameraPanel = ({ runtime: { processFrame, sendEvent }, isTracking }: CameraPanelProps): ReactElement => {
  const styles = useStyles()
  const { Preview } = useServices().poseCamera
  const [skeleton, setSkeleton] = useState<Skeleton | null>(null)
  const handleFrame = useCallback(
    (frame: PoseFrame) => {
      const joints = processFrame(frame)
      setSkeleton(joints && { width: frame.width, height: frame.height, joints })
    },
    [processFrame]
  )
  const handleFailure = useCallback(
    (failure: CountingFailure) => sendEvent({ type: 'SourceFailed', failure }),
    [sendEvent]
  )
  return (
    <View
      accessible
      role="img"
      aria-label={isTracking ? t`Camera preview, in view` : t`Camera preview, not in view`}
      style={styles.panel}
    >
      <View style={styles.preview}>
        <Preview onFrame={handleFrame} onFailure={handleFailure} />
        {skeleton && <SkeletonOverlay {...skeleton} />}
      </View>
      {!isTracking && (
        <View style={styles.setup}>
          <FittedCameraSetupIllustration />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyleHook(palette => ({
  panel: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: palette.card,
  },
  preview: { flex: 1, backgroundColor: palette.border },
  // Beside the preview, all of which the trainee needs in order to aim the phone.
  setup: { flex: 1.25, margin: SPACING.sm },
}))
