import { NavigationContext } from '@react-navigation/native'
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react'

import { scheduleLayoutCheck } from './guard-registry'

type Layer = { isScreenFocused: () => boolean }

const LayerContext = createContext<Layer | undefined>(undefined)
const mountedLayers = new Set<Layer>()

/** Tells the press guard that, while this is mounted, its children cover every other control. */
export const ModalLayer = ({ children }: PropsWithChildren): ReactElement => {
  const navigation = useContext(NavigationContext)
  const layer = useMemo(() => ({ isScreenFocused: () => navigation?.isFocused() ?? true }), [navigation])
  useLayoutEffect(() => {
    mountedLayers.add(layer)
    scheduleLayoutCheck()
    return () => {
      mountedLayers.delete(layer)
      scheduleLayoutCheck()
    }
  }, [layer])
  return <LayerContext value={layer}>{children}</LayerContext>
}

/** Returns a function that tells whether a `ModalLayer` or another screen covers the calling component. */
export const useCoverCheck = (): (() => boolean) => {
  const navigation = useContext(NavigationContext)
  const ownLayer = useContext(LayerContext)
  useEffect(() => navigation?.addListener('focus', scheduleLayoutCheck), [navigation])
  return () => {
    const topLayer = [...mountedLayers].filter(layer => layer.isScreenFocused()).pop()
    if (topLayer) return topLayer !== ownLayer
    return !ownLayer && navigation?.isFocused() === false
  }
}
