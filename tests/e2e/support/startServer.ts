import { startDevServer } from '../../support/devServer'
import { API_PORT } from './addresses'

/** Playwright calls the returned function after the last test. */
export default async function startServer() {
  const server = await startDevServer({ port: API_PORT })
  return server.stop
}
