import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { ROOT_DIRECTORY } from '../../scripts/devServer';
import { expoEnvironment } from '../../scripts/expoEnvironment';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Exports the browser preview as static files, minified only if E2E_MINIFY is set. */
export async function exportPreview(): Promise<void> {
  const minifyArguments = process.env.E2E_MINIFY ? [] : ['--no-minify'];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', ...minifyArguments],
    { cwd: DEV_DIRECTORY, env: expoEnvironment },
  );
}

/** Serves the exported preview on a free port. */
export async function servePreview(): Promise<Server> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/** Returns the exported file for `url`. An app path such as /gear gets index.html. */
export function resolvePreviewFile(url: string): string {
  const filePath = path.join(PREVIEW_DIRECTORY, decodeURIComponent(new URL(url).pathname));
  const isFile = path.extname(filePath) !== '' && existsSync(filePath);
  return isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html');
}

export function getPreviewUrl(): string {
  const url = process.env.E2E_PREVIEW_URL;
  if (url === undefined) {
    throw new Error('E2E_PREVIEW_URL is not set: globalSetup did not run');
  }
  return url;
}
