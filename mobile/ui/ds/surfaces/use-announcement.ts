import { createContext, useContext, useEffect } from 'react'

export const AnnouncerContext = createContext<((text: string) => void) | null>(null)

/**
 * Has the screen reader say `text` when it appears or changes. iOS has no live regions, and Android does not announce
 * one that has just mounted.
 */
export const useAnnouncement = (text: string): void => {
  const enqueueAnnouncement = useContext(AnnouncerContext)
  if (!enqueueAnnouncement) throw new Error('useAnnouncement was called outside AnnouncerContext')
  useEffect(() => {
    enqueueAnnouncement(text)
  }, [enqueueAnnouncement, text])
}
