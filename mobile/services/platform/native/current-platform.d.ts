import type { PlatformAdapters } from '../platform-adapters'

/** Metro resolves this module to its `.ios.ts` or `.android.ts` file. */
export declare const currentPlatform: PlatformAdapters
