import type { UnitOfWork } from '../unit-of-work'
import { commitActiveSessionCommand } from './commit-session-command'
import { loadProfile } from './loaders'
import { observeFutureTimes } from './start-conditions'

/** Stores what time alone has changed: an expired session, an elapsed rest, or a clock that was set back. */
export const applyDeadlines = async (work: UnitOfWork): Promise<void> => {
  await commitActiveSessionCommand(work, { type: 'checkDeadlines' })
  await observeFutureTimes(work, await loadProfile(work))
}
