import { useEffect } from 'react';

/** Frees a resource's GPU memory when it is replaced, and on unmounting. */
export function useDisposable<Resource extends { dispose: () => void }>(
  resource: Resource,
): Resource {
  useEffect(() => () => resource.dispose(), [resource]);
  return resource;
}
