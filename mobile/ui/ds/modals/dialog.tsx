import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStyleHook } from '@/mobile/theme/create-style-hook'
import { getCardStyle } from '@/mobile/theme/shared-styles'
import { SPACING } from '@/mobile/theme/tokens'

import { useReducedMotion } from '../motion'
import { ModalLayer, scheduleLayoutCheck } from '../press-guard'
import { Heading } from '../typography'
import { WindowShownContext } from './use-auto-focus'

type DialogProps = PropsWithChildren<{ title: string; onClose: () => void }>

/** Visible while mounted. `onClose` handles Android back, the screen reader's escape gesture and the Escape key. */
export const Dialog = ({ title, onClose, children }: DialogProps): ReactElement => {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const [isShown, setIsShown] = useState(false)
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          // Flattening would mount the content beside this view, out of reach of the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          onLayout={scheduleLayoutCheck}
          style={[styles.panel, { marginTop: top + SPACING.lg, marginBottom: bottom + SPACING.lg }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            <WindowShownContext value={isShown}>
              <ModalLayer>{children}</ModalLayer>
            </WindowShownContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createStyleHook(palette => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.scrim,
  },
  panel: { ...getCardStyle(palette), flexShrink: 1, width: '100%', maxWidth: 420 },
  content: { gap: SPACING.md, padding: SPACING.xl },
}))
