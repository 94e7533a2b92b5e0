import { useEffect, useState } from 'react'

const DOUBLE_PRESS_WINDOW_MS = 500

/** True just after mounting, while the second half of a double press could land on a button that has just appeared. */
export const usePressGuard = (): boolean => {
  const [isGuarded, setIsGuarded] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_PRESS_WINDOW_MS)
    return () => clearTimeout(timer)
  }, [])
  return isGuarded
}
