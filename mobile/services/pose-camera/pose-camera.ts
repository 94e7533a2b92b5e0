import type { ComponentType } from 'react'

import type { PoseFrame } from '@/mobile/domain/counting/counter-inputs'

import type { CountingFailure } from '../counting-failure'

export type PosePreviewProps = {
  /** Called about 10 times a second. Coordinates are those of the upright, unmirrored frame. */
  onFrame: (frame: PoseFrame) => void
  onFailure: (failure: CountingFailure) => void
}

export type PoseCamera = {
  /**
   * Fills its parent with the front camera's picture, mirrored and scaled to fit whole. Mounting requests permission
   * and loads the models; unmounting releases the camera.
   */
  Preview: ComponentType<PosePreviewProps>
}
