import type { Download } from '../../../platform/outbound/download';

/** Downloads from one source, with its login and within its deadline. */
export type Get = (url: string, accept: string) => Promise<Download>;
