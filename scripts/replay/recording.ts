import { readFileSync } from 'node:fs'
import { z } from 'zod'

import { MAX_REPS_PER_SET } from '@/mobile/domain/counting/rep-counter'

const COCO_KEYPOINT_COUNT = 17

const commonFields = {
  id: z.string(),
  startRepCount: z.int().min(0).max(MAX_REPS_PER_SET).default(0),
}

const createTimeSeriesSchema = <Input extends { timestampMs: number }>(
  inputSchema: z.ZodType<Input>
): z.ZodType<Input[]> =>
  z.array(inputSchema).superRefine((inputs, context) => {
    let previousMs = -Infinity
    for (const [index, { timestampMs }] of inputs.entries()) {
      if (timestampMs < previousMs) {
        const message = `timestampMs is ${timestampMs}, expected at least ${previousMs}`
        return context.addIssue({ code: 'custom', path: [index], message })
      }
      previousMs = timestampMs
    }
  })

const eventSchema = z.object({
  timestampMs: z.number(),
  utteranceIndex: z.int(),
  transcript: z.string(),
  isFinal: z.boolean(),
})
const keypointSchema = z.tuple([z.number(), z.number(), z.number()])
const frameSchema = z.object({
  timestampMs: z.number(),
  keypoints: z.array(keypointSchema).length(COCO_KEYPOINT_COUNT).nullable(),
})
const sampleSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .transform(([timestampMs, x, y, z]) => ({ timestampMs, x, y, z }))

const recordingSchema = z.discriminatedUnion('mode', [
  z.object({ ...commonFields, mode: z.literal('voice'), events: createTimeSeriesSchema(eventSchema) }),
  z.object({ ...commonFields, mode: z.literal('motion'), samples: createTimeSeriesSchema(sampleSchema) }),
  z.object({
    ...commonFields,
    mode: z.literal('camera'),
    width: z.number().positive(),
    height: z.number().positive(),
    frames: createTimeSeriesSchema(frameSchema),
  }),
])

export type Recording = z.infer<typeof recordingSchema>

/** Throws when `filePath` is unreadable, is not JSON, or does not match the schema; names the first invalid field. */
export const readRecording = (filePath: string): Recording => {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath))
  const result = recordingSchema.safeParse(JSON.parse(text))
  if (result.success) return result.data
  throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 1) }))
}
