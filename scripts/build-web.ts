import { copyLiteRtRuntime } from './browser/litert-runtime'
import { runExpoInForeground } from './expo-cli'

copyLiteRtRuntime()
// Expo reads a directory that follows a boolean flag, such as --clear, as that flag's value.
runExpoInForeground(['export', ...process.argv.slice(2), '--platform', 'web', 'dev'])
