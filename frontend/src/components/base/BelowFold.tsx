import { useEffect, useState, startTransition, type ReactNode } from 'react';

/** Returns false until the component's first frame has been drawn. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

/** Renders off-screen content one frame later, so that the top of a long screen appears at once. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() ? children : null;
}
