import { useRef, type ReactElement } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'

type BarSelectorProps = { labels: string[]; onSelect: (index: number) => void }

/**
 * Covers a bar chart with one labeled slot for each bar. A month's bars are narrower than a finger, so the selection
 * follows a touch that slides sideways. A vertical drag still scrolls the page.
 */
export const BarSelector = ({ labels, onSelect }: BarSelectorProps): ReactElement => {
  const widthRef = useRef(1)
  const leftPageXRef = useRef(0)
  const getSlotWidth = (): number => widthRef.current / labels.length

  const startTouch = (index: number, { nativeEvent }: GestureResponderEvent): void => {
    leftPageXRef.current = nativeEvent.pageX - nativeEvent.locationX - index * getSlotWidth()
    onSelect(index)
  }
  const followTouch = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.pageX - leftPageXRef.current) / getSlotWidth())
    onSelect(Math.min(labels.length - 1, Math.max(0, index)))
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.slots]}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width
      }}
    >
      {labels.map((label, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onSelect(index)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={event => startTouch(index, event)}
          onResponderMove={followTouch}
          style={styles.slot}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row' },
  slot: { flex: 1, cursor: 'pointer' },
})
