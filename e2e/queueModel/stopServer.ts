import { setupState } from './startServer';

export default async function stopServer(): Promise<void> {
  await setupState.queueModelServer?.stop();
}
