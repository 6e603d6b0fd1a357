import { useEffect } from 'react';

/** Frees something's GPU memory when another takes its place, and on leaving. */
export function useOwned<Resource extends { dispose: () => void }>(resource: Resource): Resource {
  useEffect(() => () => resource.dispose(), [resource]);
  return resource;
}
