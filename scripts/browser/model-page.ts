import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { build } from 'esbuild'

import { copyLiteRtRuntime } from './litert-runtime'
import { startStaticServer } from './static-server'

/** Relative to the page. */
export const MODEL_URIS = { detector: 'pose_solution_packed_assets.data', landmarker: 'pose_landmark_lite.tflite' }

export type ModelPage = { origin: string; webRoot: string }

/** While `run` lasts, serves LiteRT, the pose models, and a page whose global `pageModule` is the module `entryPath`. */
export const withModelPage = async <Result>(
  entryPath: string,
  run: (modelPage: ModelPage) => Promise<Result>
): Promise<Result> => {
  const webRoot = mkdtempSync(join(tmpdir(), 'upfold-model-page-'))
  try {
    copyLiteRtRuntime(webRoot)
    for (const fileName of Object.values(MODEL_URIS)) {
      copyFileSync(require.resolve(`@mediapipe/pose/${fileName}`), join(webRoot, fileName))
    }
    writeFileSync(join(webRoot, 'index.html'), '<body><script src="page.js"></script>')
    await build({ entryPoints: [entryPath], outfile: join(webRoot, 'page.js'), bundle: true, globalName: 'pageModule' })
    const server = await startStaticServer(webRoot)
    return await run({ origin: server.origin, webRoot }).finally(server.close)
  } finally {
    rmSync(webRoot, { recursive: true })
  }
}
