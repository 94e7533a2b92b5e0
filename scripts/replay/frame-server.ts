import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { resolve } from 'node:path'
import { promisify } from 'node:util'

import { MAX_FRAME_SIZE } from '@/mobile/services/pose-camera/frame-format'

/** `url` responds with the frames, one after the other, as 3 bytes a pixel. */
export type FrameStream = { url: string; width: number; height: number; framesPerSecond: number }

const SCALE_FILTER = `scale='min(iw,${MAX_FRAME_SIZE})':'min(ih,${MAX_FRAME_SIZE})':force_original_aspect_ratio=decrease`

/** While `run` lasts, serves the frames of `videoPath` on a loopback port. ffmpeg decodes them as they are read. */
export const withFrameStream = async <Result>(
  videoPath: string,
  framesPerSecond: number,
  run: (stream: FrameStream) => Promise<Result>
): Promise<Result> => {
  const inputOptions = [
    '-v',
    'error',
    '-nostdin',
    '-i',
    resolve(videoPath),
    '-vf',
    `fps=${framesPerSecond},${SCALE_FILTER}`,
    '-pix_fmt',
    'rgb24',
  ]
  const firstFrameOptions = ['-frames:v', '1', '-c:v', 'ppm', '-f', 'image2pipe', '-']
  const { stdout: firstFrame } = await promisify(execFile)('ffmpeg', [...inputOptions, ...firstFrameOptions], {
    encoding: 'latin1',
    maxBuffer: Infinity,
  })
  const [, width, height] = firstFrame.split(/\s/, 3).map(Number)
  if (!width || !height) throw new Error('ffmpeg decoded no frame')

  const server = createServer((_, response) => {
    const ffmpeg = spawn('ffmpeg', [...inputOptions, '-f', 'rawvideo', '-'], { stdio: ['ignore', 'pipe', 'inherit'] })
    response.setHeader('Access-Control-Allow-Origin', '*').on('close', () => ffmpeg.kill('SIGKILL'))
    ffmpeg.stdout.pipe(response.setHeader('Cache-Control', 'no-store'), { end: false })
    ffmpeg.on('close', exitCode => (exitCode === 0 ? response.end() : response.destroy()))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return run({ url, width, height, framesPerSecond }).finally(() => server.close().closeAllConnections())
}
