import { createMotionCounter } from '@/mobile/domain/counting/motion/motion-counter'

import { selectIsSetImminent, selectIsSetRunning, selectRepCount } from '../state/workout-store'
import { connectCounter, type CountingSource } from './counting-source'

export const motionSource: CountingSource = {
  isNeeded: state => selectIsSetRunning(state) || selectIsSetImminent(state),
  readyText: 'Ready.',
  startCounting: ({ controller, services, reportTracking }) => {
    const { store } = controller
    const counter = createMotionCounter(0)
    const countSample = connectCounter(counter, controller)
    return services.accelerometer.startSampling({
      onSample: sample => {
        const repCount = countSample(sample)
        reportTracking(counter.isTracking())
        if (repCount === selectRepCount(store.getState())) return
        store.setState({ isTouchUnlocked: false })
        controller.recordCount(repCount)
      },
      onFailure: controller.reportCountingFailure,
    })
  },
}
