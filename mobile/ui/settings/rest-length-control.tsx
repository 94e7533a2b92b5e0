import { plural, t } from '@lingui/core/macro'
import Slider from '@react-native-community/slider'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_REST_SECONDS, MIN_REST_SECONDS } from '@/mobile/domain/settings/settings'
import { formatMinutesAndSeconds } from '@/mobile/text/duration-text'
import { usePalette } from '@/mobile/theme/palette-context'
import { MIN_TARGET_SIZE, SPACING } from '@/mobile/theme/tokens'
import { Stepper } from '@/mobile/ui/ds/controls'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { usePressGuard } from '@/mobile/ui/ds/press-guard'
import { FillBar } from '@/mobile/ui/ds/surfaces'
import { Emphasis, Numeral } from '@/mobile/ui/ds/typography'

const STEP_SECONDS = 5

export const RestLengthControl = ({
  value,
  onChange,
}: {
  value: number
  onChange: (seconds: number) => void
}): ReactElement => {
  const palette = usePalette()
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null)
  const sliderRef = useRef<View>(null)
  const { isGuarded } = usePressGuard(sliderRef)
  const seconds = draggedSeconds ?? value
  const commitSeconds = (nextSeconds: number): void => {
    onChange(Math.min(MAX_REST_SECONDS, Math.max(MIN_REST_SECONDS, Math.round(nextSeconds))))
    setDraggedSeconds(null)
  }
  return (
    <View>
      <SpreadRow>
        <Emphasis>{t`Rest length`}</Emphasis>
        <Numeral color="accentText">{formatMinutesAndSeconds(seconds)}</Numeral>
      </SpreadRow>
      <Stepper
        decrementLabel={t`Shorter rest`}
        incrementLabel={t`Longer rest`}
        onStep={direction => commitSeconds(value + direction * STEP_SECONDS)}
      >
        {/* A disabled native slider is dimmed, so the guard only keeps touches from it. */}
        <View ref={sliderRef} collapsable={false} aria-disabled={isGuarded} style={isGuarded && styles.guarded}>
          {/* The native track cannot have an edge, so this bar replaces it. */}
          <View style={styles.track}>
            <FillBar
              fraction={(seconds - MIN_REST_SECONDS) / (MAX_REST_SECONDS - MIN_REST_SECONDS)}
              durationMs={0}
              height={8}
            />
          </View>
          <Slider
            accessibilityLabel={t`Rest length`}
            accessibilityValue={{ text: plural(seconds, { one: '# second', other: '# seconds' }) }}
            aria-valuenow={seconds}
            minimumValue={MIN_REST_SECONDS}
            maximumValue={MAX_REST_SECONDS}
            step={STEP_SECONDS}
            value={value}
            onSlidingStart={setDraggedSeconds}
            // A screen reader changes the value without sliding.
            onValueChange={draggedSeconds === null ? commitSeconds : setDraggedSeconds}
            onSlidingComplete={commitSeconds}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={palette.accentGraphic}
            style={styles.slider}
          />
        </View>
      </Stepper>
    </View>
  )
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, bottom: 0, left: SPACING.md, right: SPACING.md, justifyContent: 'center' },
  slider: { minHeight: MIN_TARGET_SIZE },
  guarded: { pointerEvents: 'box-only' },
})
