import { createContext, useState, type ReactElement } from 'react'
import { FlatList, Platform, type FlatListProps } from 'react-native'

export const SwipeChangeContext = createContext<((isSwiping: boolean) => void) | null>(null)

/** The list for `SwipeToDelete` rows. On iOS it stops scrolling during a swipe, which vertical drift would cancel. */
export const SwipeList = <Item,>(listProps: FlatListProps<Item>): ReactElement => {
  const [isSwiping, setIsSwiping] = useState(false)
  return (
    <SwipeChangeContext value={Platform.OS === 'ios' ? setIsSwiping : null}>
      <FlatList {...listProps} scrollEnabled={!isSwiping} />
    </SwipeChangeContext>
  )
}
