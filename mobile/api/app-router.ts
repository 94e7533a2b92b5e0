import type { inferRouterOutputs } from '@trpc/server'

import { backupRouter } from './routers/backup.router'
import { billingRouter } from './routers/billing.router'
import { healthRouter } from './routers/health.router'
import { historyRouter } from './routers/history.router'
import { importRouter } from './routers/import.router'
import { lifecycleRouter } from './routers/lifecycle.router'
import { planRouter } from './routers/plan.router'
import { progressRouter } from './routers/progress.router'
import { recoveryRouter } from './routers/recovery.router'
import { settingsRouter } from './routers/settings.router'
import { todayRouter } from './routers/today.router'
import { workoutRouter } from './routers/workout.router'
import { createRouter } from './trpc'

export const appRouter = createRouter({
  backup: backupRouter,
  billing: billingRouter,
  health: healthRouter,
  history: historyRouter,
  import: importRouter,
  lifecycle: lifecycleRouter,
  plan: planRouter,
  progress: progressRouter,
  recovery: recoveryRouter,
  settings: settingsRouter,
  today: todayRouter,
  workout: workoutRouter,
})

export type AppRouter = typeof appRouter
export type ApiOutputs = inferRouterOutputs<AppRouter>
