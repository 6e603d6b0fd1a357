/** A phone closes an app without asking, so only the browser has anything to do. */
export const askBeforeClosing = (): (() => void) | undefined => undefined;
