import { spawnSync, type SpawnSyncReturns, type StdioOptions } from 'node:child_process'

import { PROJECT_ROOT } from './project-root'

type ExpoTool = 'cli' | 'autolinking'
type SpawnOptions = { stdio: StdioOptions; cwd: string; env?: Record<string, string> }

/** Runs one of the `expo` package's executables with no network and no account. */
const spawnExpoTool = (tool: ExpoTool, args: string[], { stdio, cwd, env }: SpawnOptions): SpawnSyncReturns<string> =>
  spawnSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    stdio,
    env: { ...process.env, ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  })

/** Runs the Expo CLI on this process's terminal, and sets `process.exitCode` to its exit status. */
export const runExpoInForeground = (args: string[], cwd = PROJECT_ROOT): void => {
  process.exitCode = spawnExpoTool('cli', args, { cwd, stdio: 'inherit' }).status ?? 1
}

/** Runs `tool` without prompts and returns its standard output. Throws unless its exit status is 0. */
export const runExpoTool = (
  tool: ExpoTool,
  args: string[],
  { cwd = PROJECT_ROOT, appVariant = 'production' } = {}
): string => {
  const env = { APP_VARIANT: appVariant, CI: '1' }
  const { error, signal, status, stdout } = spawnExpoTool(tool, args, {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  if (status !== 0)
    throw error ?? new Error(`expo ${tool} ${args.join(' ')} exited with ${status ?? signal}\n${stdout}`)
  return stdout
}
