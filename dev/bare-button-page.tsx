import { useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, Text } from 'react-native'

/** The baseline of the tap benchmark, on the counter's own event. On the web, `onPressIn` comes 50 ms later. */
export const BareButtonPage = (): ReactElement => {
  const [count, setCount] = useState(0)
  return (
    <Pressable testID="rep-counter" onResponderStart={() => setCount(count + 1)} style={styles.button}>
      <Text testID="rep-count">{count}</Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center', justifyContent: 'center' } })
