import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const PROJECT_ROOT = path.resolve(__dirname, '../..')

/** Runs one of the `expo` package's executables offline and returns its standard output. */
export const runExpoTool = (
  tool: 'cli' | 'autolinking',
  args: string[],
  { cwd = PROJECT_ROOT, appVariant = 'production' } = {}
): string =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env: { ...process.env, APP_VARIANT: appVariant, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  })
