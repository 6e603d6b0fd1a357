import { useRef, useState } from 'react';

/** A switch that the server holds: it moves at once, and falls back if `send` changed nothing. */
export function useServerToggle(
  saved: boolean,
  send: (checked: boolean) => Promise<void>,
): { checked: boolean; onChange: (checked: boolean) => Promise<void> } {
  const [wanted, setWanted] = useState<boolean>();
  const latest = useRef(Promise.resolve());
  return {
    checked: wanted ?? saved,
    async onChange(checked) {
      setWanted(checked);
      // In turn, so that the last of several quick taps is the one that holds.
      const turn = (latest.current = latest.current.then(() => send(checked)));
      await turn;
      if (latest.current === turn) setWanted(undefined);
    },
  };
}
