import { copyLiteRtRuntime } from './browser/litert-runtime'
import { runExpoInForeground } from './expo-cli'

copyLiteRtRuntime()
runExpoInForeground(['start', 'dev', '--web', ...process.argv.slice(2)])
