/** The phone's files by plain path, shared by the doubles of both file libraries. */
export const disk = { files: new Map<string, Uint8Array>(), folders: new Set<string>() };
