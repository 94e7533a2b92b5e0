// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules'

import { setupI18n, type MessageDescriptor } from '@lingui/core'
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage'

import { SOURCE_LANGUAGE } from '@/mobile/domain/settings/languages'

import { replaceMissingGlyphs } from './missing-glyphs'

const compiledMessages = new Map<string, CompiledMessage>()

const compileOnce = (message: string): CompiledMessage => {
  const compiledMessage = compiledMessages.get(message) ?? compileMessage(message)
  compiledMessages.set(message, compiledMessage)
  return compiledMessage
}

/** English messages stay at their call sites and are compiled on first use, so they need no catalog. */
export const i18n = setupI18n({ locale: SOURCE_LANGUAGE, messages: { [SOURCE_LANGUAGE]: {} } })
i18n.setMessagesCompiler(compileOnce)

/** Returns the text of a `msg` descriptor in the active language. */
const translate = (descriptor: MessageDescriptor): string => replaceMissingGlyphs(i18n._(descriptor))

/**
 * The object that expanded macros call: `runtimeConfigModule` in lingui.config.ts.
 * @public
 */
export const translator = { _: translate }
