/** A phone's history goes with its navigator, so only the browser has anything to wait for. */
export const useFreshHistory: (stage: string) => boolean = () => true;
