/** What the entry file supplies, because the app's own source holds only its interface. */
export interface Services {}

export const services: Services = {};
