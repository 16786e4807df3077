import { execFile, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  ROOT_DIRECTORY,
  SERVER_BINARY,
  spawnDevServer,
  waitUntilHealthy,
} from '../../scripts/devServer';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432?sslmode=disable';

/** A dev server with a seeded database of its own. */
export interface TestServer {
  url: string;
  databaseUrl: string;
  /** Returns everything that the server has logged. */
  getLog(): string;
  /** Stops the server, then deletes its database and media files. */
  stop(): Promise<void>;
}

/** Resolves to the address that `server` logs once it has seeded. Rejects if it exits first. */
function waitForUrl(server: ChildProcess, getLog: () => string): Promise<string> {
  return new Promise((resolve, reject) => {
    server.once('exit', (code) => reject(new Error(`The dev server exited with ${code}`)));
    server.stdout?.on('data', function resolveIfListening() {
      const url = /msg=listening url=(\S+)\n/.exec(getLog())?.[1];
      if (!url) return;
      server.stdout?.off('data', resolveIfListening);
      resolve(url);
    });
  });
}

/** `settings` are further environment variables of the server. */
export async function startServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const databaseName = `firnline_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  const environment = {
    ...settings,
    DATABASE_URL: databaseUrl.href,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    MEDIA_DIRECTORY: path.join(ROOT_DIRECTORY, '.cache', databaseName),
  };

  const server = spawnDevServer(environment);
  const exit = once(server, 'exit');
  const logChunks: Buffer[] = [];
  server.stdout?.on('data', (chunk: Buffer) => logChunks.push(chunk));
  server.stderr?.on('data', (chunk: Buffer) => logChunks.push(chunk));
  const getLog = (): string => Buffer.concat(logChunks).toString();

  async function stop(): Promise<void> {
    // The database is dropped next, so a graceful shutdown would only cost time.
    server.kill('SIGKILL');
    await exit;
    await promisify(execFile)(SERVER_BINARY, ['-drop-database'], {
      env: { ...process.env, ...environment },
    });
    await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  try {
    const url = await waitForUrl(server, getLog);
    await waitUntilHealthy(server, url);
    return { url, databaseUrl: databaseUrl.href, getLog, stop };
  } catch (cause) {
    await stop();
    throw new Error(`The dev server did not start:\n${getLog()}`, { cause });
  }
}
