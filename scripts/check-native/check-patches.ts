import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import path from 'node:path'

import { runExpoTool } from '../expo-cli'
import { PROJECT_ROOT } from '../project-root'
import { readText } from './read-file'

const PATCH_DIRECTORY = path.join(PROJECT_ROOT, 'patches')
/** Whitespace is ignored because patch-package inserts LF lines into CRLF files. */
const REVERSE_CHECK_ARGS = ['apply', '--reverse', '--check', '--ignore-whitespace']

/** Asserts that every patch is applied, and that Gradle compiles the patched source instead of a prebuilt archive. */
export const checkPatches = (): void => {
  const { configuration } = JSON.parse(runExpoTool('autolinking', ['resolve', '--platform', 'android', '--json']))
  const sourceBuiltPackages: string[] = configuration?.buildFromSource ?? []

  for (const fileName of readdirSync(PATCH_DIRECTORY)) {
    const patch = readText(PATCH_DIRECTORY, fileName)
    const { status } = spawnSync('git', REVERSE_CHECK_ARGS, { cwd: PROJECT_ROOT, input: patch })
    assert.equal(status, 0, `${fileName} is not applied to node_modules; run \`npm run postinstall\``)

    const packageName = patch.match(/^\+{3} b\/node_modules\/(.+?)\/android\//m)?.[1]
    if (packageName && existsSync(path.join(PROJECT_ROOT, 'node_modules', packageName, 'local-maven-repo'))) {
      assert.ok(
        sourceBuiltPackages.includes(packageName),
        `${packageName} ships prebuilt, so ${fileName} has no effect unless package.json lists it under buildFromSource`
      )
    }
  }
}
