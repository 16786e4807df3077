import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin', 'firnline-dev');

const HEALTH_POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;

/** Compiles server/dev. Unlike `go run`, the binary itself receives the signals sent to it. */
export function buildDevServer(): void {
  execFileSync('go', ['build', '-buildvcs=false', '-o', SERVER_BINARY, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the compiled dev server. The caller reads its stdout and stderr. */
export function spawnDevServer(environment: Record<string, string> = {}): ChildProcess {
  return spawn(SERVER_BINARY, { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } });
}

/** Resolves when `url`/health answers 200. Rejects if `server` exits first. */
export async function waitUntilHealthy(server: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await sleep(HEALTH_POLL_INTERVAL_MS);
    const response = await fetch(`${url}/health`).catch(() => null);
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error(`The dev server exited with ${server.exitCode ?? server.signalCode}`);
    }
    if (response?.ok) {
      return;
    }
  }
  throw new Error(`${url}/health did not answer 200 within ${START_TIMEOUT_MS} ms`);
}
