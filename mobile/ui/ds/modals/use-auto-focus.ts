import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react'
import type { TextInput } from 'react-native'

/** False inside a dialog until its window is shown. */
export const WindowShownContext = createContext(true)

/**
 * Replaces `autoFocus`, which opens no keyboard in an Android dialog: its window cannot take focus before it is shown.
 * `isEnabled` is read once, at mount.
 */
export const useAutoFocus = (isEnabled: boolean): RefObject<TextInput | null> => {
  const inputRef = useRef<TextInput>(null)
  const [wasEnabled] = useState(isEnabled)
  const isWindowShown = useContext(WindowShownContext)
  useEffect(() => {
    if (wasEnabled && isWindowShown) inputRef.current?.focus()
  }, [wasEnabled, isWindowShown])
  return inputRef
}
