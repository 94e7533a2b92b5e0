import type { AccelerationSample } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../counting-failure'

export type AccelerationListener = {
  onSample: (sample: AccelerationSample) => void
  onFailure: (failure: CountingFailure) => void
}

export type Accelerometer = {
  /** Delivers samples until the returned function releases the sensor. */
  startSampling: (listener: AccelerationListener) => () => void
}
