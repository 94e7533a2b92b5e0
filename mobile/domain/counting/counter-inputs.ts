/** A recognizer result. A later event with the same `utteranceIndex` revises the earlier one. */
export type TranscriptEvent = { timestampMs: number; utteranceIndex: number; transcript: string; isFinal: boolean }

/** Pixel coordinates in an upright frame, and a confidence from 0 to 1. */
export type Keypoint = readonly [x: number, y: number, score: number]

/** COCO index of each left joint; the right joint has the next index. */
export const LEFT_JOINT_INDEX = { ear: 3, shoulder: 5, wrist: 9, hip: 11, knee: 13, ankle: 15 } as const

export type PoseFrame = {
  timestampMs: number
  width: number
  height: number
  /** The 17 COCO points, or null when no body was found. */
  keypoints: readonly Keypoint[] | null
  /** The level of the frame's bright parts, from 0 to 1. Recorded keypoints have none. */
  brightness?: number
}

/** Acceleration including gravity, in g, on the device's axes. */
export type AccelerationSample = { timestampMs: number; x: number; y: number; z: number }
