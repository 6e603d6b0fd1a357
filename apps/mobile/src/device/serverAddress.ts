declare const process: { env: { RAFTA_SERVER_URL?: string } };

/** Babel writes the setting in when it bundles, and refuses to make a release without it. */
export const serverAddress: string = process.env.RAFTA_SERVER_URL ?? 'http://localhost:3000';
