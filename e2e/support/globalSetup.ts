import type { AddressInfo } from 'node:net';

import { buildDevServer } from '../../scripts/devServer';
import { exportPreview, servePreview } from './preview';

/** Builds the dev server and the preview, unless E2E_SKIP_BUILD is set, and serves the preview. */
export default async function globalSetup(): Promise<() => void> {
  if (!process.env.E2E_SKIP_BUILD) {
    const previewExport = exportPreview();
    buildDevServer();
    await previewExport;
  }
  const server = await servePreview();
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    server.close();
  };
}
