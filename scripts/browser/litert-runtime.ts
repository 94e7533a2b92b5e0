import { cpSync } from 'node:fs'
import { join } from 'node:path'

const PROJECT_DIRECTORY = join(__dirname, '../..')

/** The web root's static files: Expo serves this directory and copies it into an export. */
const PUBLIC_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/public')

/** Copies LiteRT's WebAssembly builds to `litert/` under `webRoot`, without the variants that the adapter never loads. */
export const copyLiteRtRuntime = (webRoot = PUBLIC_DIRECTORY): void =>
  cpSync(join(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm'), join(webRoot, 'litert'), {
    recursive: true,
    filter: sourcePath => !/_(jspi|threaded)_internal\./.test(sourcePath),
  })
