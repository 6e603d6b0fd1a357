import { noop } from 'es-toolkit';

/** Otherwise a browser that is short of space may clear the store, unsent changes and all. */
export const requestPersistentStorage = (): void => void navigator.storage.persist().catch(noop);
