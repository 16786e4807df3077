import { randomUUID } from 'expo-crypto';

/** Returns a random UUID for a resource that the client creates. */
export function createId(): string {
  return randomUUID();
}
