// Starts the dev server, then Metro. When either exits, the other is stopped.
import { spawn } from 'node:child_process';

import accounts from '../dev/accounts.json';
import { buildDevServer, spawnDevServer, waitUntilHealthy } from './devServer';
import { expoEnvironment } from './expoEnvironment';

const serverUrl = `http://${process.env.HOST ?? '127.0.0.1'}:${process.env.PORT ?? '8080'}`;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? serverUrl;
const metroPort = process.env.METRO_PORT ?? '8081';

function printSummary(): void {
  console.log(`\nAPI              ${apiUrl}`);
  console.log(`Browser preview  http://localhost:${metroPort}`);
  console.log('\nTest logins');
  for (const { email, password, description } of accounts) {
    console.log(`  ${email.padEnd(24)} ${password}  ${description}`);
  }
  console.log();
}

async function main(): Promise<void> {
  console.log('Building the server...');
  buildDevServer();
  // The server names an unreachable PostgreSQL or Redis, with its address and variable.
  const server = spawnDevServer();
  server.stdout?.pipe(process.stdout);
  server.stderr?.pipe(process.stderr);
  process.on('exit', () => server.kill());
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());
  await waitUntilHealthy(server, serverUrl);
  printSummary();

  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', metroPort],
    { stdio: 'inherit', env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl } },
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', (code) => process.exit(code));
  server.on('exit', (code) => process.exit(code));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
