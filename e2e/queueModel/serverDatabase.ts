import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

const PSQL_ARGUMENTS = ['--no-psqlrc', '--quiet', '--set=ON_ERROR_STOP=1'];
const DISCONNECT_SERVER_SQL = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();`;

function getDatabaseArgument(): string {
  return `--dbname=${process.env.QUEUE_MODEL_DATABASE_URL}`;
}

/** Returns the SQL that restores the server's database to its present state. */
export function createBackup(): string {
  return execFileSync('pg_dump', ['--clean', getDatabaseArgument()], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

/** Also ends the server's connections, whose prepared statements refer to the dropped tables. */
export function restoreBackup(backup: string): void {
  execFileSync(
    'psql',
    [...PSQL_ARGUMENTS, '--single-transaction', '--file=-', getDatabaseArgument()],
    {
      input: backup + DISCONNECT_SERVER_SQL,
    },
  );
}

/** Runs `statement` in a transaction, and returns the function that commits it. */
export async function beginTransaction(statement: string): Promise<() => Promise<void>> {
  const psql = spawn('psql', [...PSQL_ARGUMENTS, getDatabaseArgument()]);
  psql.stdin.write(`BEGIN; ${statement};\n\\echo started\n`);
  await once(psql.stdout, 'data');
  return async () => {
    psql.stdin.end('COMMIT;\n');
    await once(psql, 'exit');
  };
}
