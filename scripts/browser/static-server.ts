import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

export type StaticServer = { origin: string; close: () => void }

/** Serves `rootDirectory` on a free loopback port, with `index.html` for unknown routes. */
export const startStaticServer = async (rootDirectory: string): Promise<StaticServer> => {
  const server = createServer(sirv(rootDirectory, { single: true, etag: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  }
}

export const serveWebBuild = (): Promise<StaticServer> =>
  startStaticServer(process.env.WEB_BUILD_DIRECTORY ?? 'dev/dist')
