import type { PushMessage, PushService } from '@/services';

const listeners = new Set<(message: PushMessage) => void>();

function emitPushMessage(message: PushMessage): void {
  listeners.forEach((listener) => {
    listener(message);
  });
}

/** Creates a provider whose messages come from `emitPushMessage(message)` in the JS console. */
export function createFakePush(): PushService {
  Object.assign(globalThis, { emitPushMessage });
  return {
    register: async () => 'dev-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
