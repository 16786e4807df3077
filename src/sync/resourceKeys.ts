export type ResourceKind =
  'gear' | 'kit' | 'outing' | 'post' | 'comment' | 'summit' | 'guest' | 'guestEntry';

/** Identifies a resource in a write definition's `creates` and `requires`. */
export function getResourceKey(kind: ResourceKind, id: string): string {
  return `${kind}:${id}`;
}
