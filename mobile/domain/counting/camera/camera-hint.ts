/** The one cause that keeps the camera from counting reliably. */
export type CameraHint =
  /** No trainee was in view for 10 s, and no other hint explains it. */
  | 'noBody'
  /** The frames are dark. */
  | 'tooDark'
  /** The head, a shoulder, a hip or a knee is outside the frame. */
  | 'tooClose'
  /** The body covers too few pixels. */
  | 'tooFar'
  /** The model follows somebody else in most frames. */
  | 'otherPerson'
  /** Frames are too far apart to show every rep. */
  | 'lowFrameRate'
  /** Seen from the feet or the head, the trainee moves and nothing counts. */
  | 'endOnView'
  /** Seen from the side, the trainee moves and nothing counts. */
  | 'movementNotCounted'
