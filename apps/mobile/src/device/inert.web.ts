export const inert: object = { inert: true };
