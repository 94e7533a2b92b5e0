import { cpSync } from 'node:fs'
import { join } from 'node:path'

import { PROJECT_ROOT } from '../project-root'

/** The web root's static files: Expo serves this directory and copies it into an export. */
const PUBLIC_DIRECTORY = join(PROJECT_ROOT, 'dev/public')

/** Copies LiteRT's WebAssembly builds to `litert/` under `webRoot`, without the variants that the adapter never loads. */
export const copyLiteRtRuntime = (webRoot = PUBLIC_DIRECTORY): void =>
  cpSync(join(PROJECT_ROOT, 'node_modules/@litertjs/core/wasm'), join(webRoot, 'litert'), {
    recursive: true,
    filter: sourcePath => !/_(jspi|threaded)_internal\./.test(sourcePath),
  })
