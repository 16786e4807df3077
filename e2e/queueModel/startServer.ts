import { buildDevServer } from '../../scripts/devServer';
import { startServer, type TestServer } from '../support/server';
import { signUpUser } from '../support/users';

/** Jest shares `globalThis` between its global setup and teardown. */
export const setupState = globalThis as { queueModelServer?: TestServer };

export default async function startServerWithUser(): Promise<void> {
  buildDevServer();
  const server = await startServer();
  setupState.queueModelServer = server;
  process.env.QUEUE_MODEL_URL = server.url;
  process.env.QUEUE_MODEL_TOKEN = (await signUpUser(server.url)).token;
}
