import { useEffect, useMemo, useState, useSyncExternalStore, type ReactElement } from 'react'
import { AppState, Platform, StyleSheet, View } from 'react-native'
import { Camera, CommonResolutions, useFrameOutput } from 'react-native-vision-camera'

import type { CrashReporter } from '../../crash-reporter/crash-reporter'
import type { PosePreviewProps } from '../pose-camera'
import type { CameraResources } from './camera-resources'
import { createFrameProcessor } from './frame-processor'
import { createSessionMonitor } from './session-monitor'

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

const isAppVisible = (): boolean => AppState.currentState !== 'background'

// Frames are dropped during every inference, and the default handler logs a warning for each.
const ignoreDroppedFrame = (): void => undefined

type CameraFeedProps = PosePreviewProps & { resources: CameraResources; crashReporter: CrashReporter }

/** A new `onFrame` or `onFailure` serializes the worklet again, so both should be stable. */
export const CameraFeed = ({ resources, crashReporter, onFrame, onFailure }: CameraFeedProps): ReactElement => {
  const isActive = useSyncExternalStore(subscribeToAppState, isAppVisible)
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const [uiRotationDegrees, setUiRotationDegrees] = useState(0)

  const monitor = useMemo(() => createSessionMonitor(crashReporter, onFailure), [crashReporter, onFailure])
  useEffect(() => monitor.endInterruption, [monitor, isActive])

  const processFrame = useMemo(
    () => createFrameProcessor(resources, { onFrame, onError: monitor.reportFrameError }),
    [resources, onFrame, monitor]
  )
  const frameOutput = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.VGA_4_3,
    onFrame: processFrame,
    onFrameDropped: ignoreDroppedFrame,
  })

  // Frames follow gravity. When the interface does not, the picture is rotated to stay under the drawn keypoints.
  // VisionCamera calls a counterclockwise turn of the phone `left` on iOS and `right` on Android.
  const rotationDegrees = Platform.OS === 'ios' ? -uiRotationDegrees : uiRotationDegrees
  const previewStyle = {
    ...(uiRotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width }),
    transform: [{ rotate: `${rotationDegrees}deg` }],
  }

  return (
    <View style={styles.container} onLayout={event => setLayout(event.nativeEvent.layout)}>
      <Camera
        style={previewStyle}
        device={resources.device}
        outputs={[frameOutput]}
        isActive={isActive}
        orientationSource="device"
        // Mirrors the front camera's preview but not its frames.
        mirrorMode="auto"
        resizeMode="contain"
        // Android's default SurfaceView supports neither transforms nor clipping.
        implementationMode="compatible"
        onUIRotationChanged={setUiRotationDegrees}
        onError={monitor.reportSessionError}
        onInterruptionStarted={monitor.startInterruption}
        onInterruptionEnded={monitor.endInterruption}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
