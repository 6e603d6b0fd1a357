export const catalogueSettings = {};
