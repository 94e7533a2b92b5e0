import { defaultExclude, defineConfig } from 'vitest/config'

import { expandMacros } from './config/expand-macros.mts'

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  plugins: [
    { name: 'expand-macros', enforce: 'pre', transform: expandMacros },
    {
      name: 'inline-sql',
      transform: (source, id) => (id.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : undefined),
    },
  ],
  test: {
    include: ['test/**/*.test.{ts,tsx}'],
    exclude: [...defaultExclude, 'test/native/**'],
    env: { TZ: 'UTC' },
    maxWorkers: '100%',
    unstubEnvs: true,
    testTimeout: 180_000,
  },
})
