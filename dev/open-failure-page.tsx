import { createRoot } from 'react-dom/client'

import { PALETTES } from '@/mobile/theme/palettes'

const SECOND_TAB_PATTERN = /NoModificationAllowed|Access Handle|Invalid VFS state/i
const SECOND_TAB_MESSAGE = 'Upfold is already open in another tab or window. Close that one, then retry.'

const { background, text, accent, onAccent } = PALETTES.dark

/**
 * Replaces the app when the browser cannot open the database files. The data is intact, so the app's recovery screen
 * must not appear. Retry reloads, because expo-sqlite's worker cannot open a file after a failure.
 */
export const showOpenFailurePage = (error: unknown): void =>
  createRoot(document.getElementById('root') ?? document.body).render(
    <main style={{ flex: 1, padding: 20, background, color: text, font: '16px/1.5 system-ui' }}>
      <h1>Upfold can’t open here</h1>
      <p role="alert">{SECOND_TAB_PATTERN.test(String(error)) ? SECOND_TAB_MESSAGE : String(error)}</p>
      <button
        style={{ width: '100%', minHeight: 52, border: 0, background: accent, color: onAccent, font: 'inherit' }}
        onClick={() => location.reload()}
      >
        Retry
      </button>
    </main>
  )
