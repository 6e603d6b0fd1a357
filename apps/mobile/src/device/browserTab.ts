// A phone has no tab to close and no history apart from its navigator, so these do nothing.

export const confirmBeforeUnload = (): (() => void) | undefined => undefined;

export const useHistoryReset: (stage: string) => boolean = () => true;
