/**
 * A browser blocks sound and vibration until the first user gesture, and reports each attempt as an error that the
 * Expo libraries give no way to catch. Always false on a phone, where `navigator.userActivation` is undefined.
 */
export const isAwaitingUserActivation = (): boolean => globalThis.navigator?.userActivation?.hasBeenActive === false
