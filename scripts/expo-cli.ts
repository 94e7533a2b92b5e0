import { spawnSync } from 'node:child_process'

/** Runs the Expo CLI in the foreground with no network and no account, and passes its exit status on. */
export const runExpo = (args: string[]): void => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  process.exitCode =
    spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env, stdio: 'inherit' }).status ?? 1
}
