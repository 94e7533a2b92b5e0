/** A recogniser result. A later event with the same `utteranceIndex` revises the earlier one. */
export type TranscriptEvent = { timestampMs: number; utteranceIndex: number; transcript: string; isFinal: boolean }

/** Pixel coordinates in an upright frame, and a confidence from 0 to 1. */
export type Keypoint = readonly [x: number, y: number, score: number]

/** `keypoints` holds the 17 COCO points, or null when no body was found. */
export type PoseFrame = { timestampMs: number; width: number; height: number; keypoints: readonly Keypoint[] | null }

/** Acceleration including gravity, in g, on the device's axes. */
export type AccelerationSample = { timestampMs: number; x: number; y: number; z: number }
