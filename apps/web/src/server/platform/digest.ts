import { createHash } from 'node:crypto';

/** SHA-256 of the parts, for what must be matched later but never read back. */
export const digest = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
