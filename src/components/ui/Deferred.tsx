import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` after the first paint. For what draws nothing at first, such as closed sheets. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
