import { startTransition, useEffect, useState } from 'react';

/** Whether `condition` has held, without a break, for this long. */
export function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !condition) setLasted(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => startTransition(() => setLasted(true)), ms);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return hasLasted;
}
