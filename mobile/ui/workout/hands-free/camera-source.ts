import { createCameraCounter } from '@/mobile/domain/counting/camera/camera-counter'

import { selectIsSetImminent, selectIsSetRunning, type FrameProcessor } from '../state/workout-store'
import { connectCounter, type CountingSource } from './counting-source'

const OUT_OF_VIEW_TIMEOUT_MS = 10_000

/** The camera runs while `CameraPanel` shows its preview, which it does while `processFrame` is set. */
export const cameraSource: CountingSource = {
  isNeeded: state => selectIsSetRunning(state) || selectIsSetImminent(state),
  readyText: 'You’re in view.',
  startCounting: ({ controller, reportTracking }) => {
    const { store, feedback } = controller
    const counter = createCameraCounter(0)
    const countFrame = connectCounter(counter, controller)

    const reportOutOfView = (): void => {
      store.setState({ isOutOfView: true })
      void feedback.speakText('The camera can’t see you.')
    }
    let outOfViewTimer = setTimeout(reportOutOfView, OUT_OF_VIEW_TIMEOUT_MS)

    const processFrame: FrameProcessor = frame => {
      // A frame can arrive between the end of the set and the unmounting of the preview.
      if (store.getState().processFrame !== processFrame) return null
      const repCount = countFrame(frame)
      const joints = counter.getTrackedJoints()
      if (joints) {
        clearTimeout(outOfViewTimer)
        outOfViewTimer = setTimeout(reportOutOfView, OUT_OF_VIEW_TIMEOUT_MS)
        if (store.getState().isOutOfView) store.setState({ isOutOfView: false })
      }
      reportTracking(counter.isTracking())
      controller.recordCount(repCount)
      return joints
    }

    store.setState({ processFrame })
    return () => {
      clearTimeout(outOfViewTimer)
      store.setState({ processFrame: null, isOutOfView: false })
    }
  },
}
