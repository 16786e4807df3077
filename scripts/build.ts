// Exports the iOS and Android Hermes bundles into dist/, and checks their size and their sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expoEnvironment } from './expoEnvironment';

const OUTPUT_DIRECTORY = 'dist';
const PLACEHOLDER_API_URL = 'https://firnline.invalid';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEV_ONLY_SOURCE = /^\/?(dev|e2e|src\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.includes('/index.ts')) {
    throw new Error(`${bundlePath}.map does not list /index.ts, so its sources cannot be checked`);
  }
  const devSources = sources.filter((source) => DEV_ONLY_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
}

const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? PLACEHOLDER_API_URL;
if (apiUrl === PLACEHOLDER_API_URL) {
  console.warn(
    'EXPO_PUBLIC_API_URL is not set: these bundles can be checked, but reach no server.',
  );
} else {
  // Metro's cache can hold the address that an earlier build inlined.
  exportArguments.push('--clear');
}

execFileSync('expo', exportArguments, {
  stdio: 'inherit',
  env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')) as ExportMetadata;
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, bundle));
}
