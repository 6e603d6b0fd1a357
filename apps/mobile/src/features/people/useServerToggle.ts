import { useRef, useState } from 'react';

/** An optimistic switch for a server setting. It reverts if `send` changed nothing. */
export function useServerToggle(
  saved: boolean,
  send: (checked: boolean) => Promise<void>,
): { checked: boolean; onChange: (checked: boolean) => Promise<void> } {
  const [optimistic, setOptimistic] = useState<boolean>();
  const latest = useRef(Promise.resolve());
  return {
    checked: optimistic ?? saved,
    async onChange(checked) {
      setOptimistic(checked);
      // Chained, so that the last of several quick taps wins.
      const request = (latest.current = latest.current.then(() => send(checked)));
      await request;
      if (latest.current === request) setOptimistic(undefined);
    },
  };
}
