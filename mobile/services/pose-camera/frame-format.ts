/** The target interval between processed frames. A shorter one costs battery and counts no better. */
export const FRAME_INTERVAL_MS = 100

/** The longer side of a processed frame, in pixels. */
export const MAX_FRAME_SIZE = 640
