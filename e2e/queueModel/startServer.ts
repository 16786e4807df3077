import { buildDevServer } from '../../scripts/devServer';
import { startServer, type TestServer } from '../support/server';
import { getData, signUpUser } from '../support/users';

/** Jest shares `globalThis` between its global setup and teardown. */
export const setupState = globalThis as { queueModelServer?: TestServer };

export default async function startServerWithUser(): Promise<void> {
  buildDevServer();
  const server = await startServer();
  setupState.queueModelServer = server;
  process.env.QUEUE_MODEL_URL = server.url;
  process.env.QUEUE_MODEL_DATABASE_URL = server.databaseUrl;
  const { api, token, user, password } = await signUpUser(server.url);
  const secondSession = await getData(
    api.POST('/auth/login', { body: { email: user.email, password } }),
  );
  process.env.QUEUE_MODEL_TOKEN = token;
  process.env.QUEUE_MODEL_SECOND_TOKEN = secondSession.token;
}
