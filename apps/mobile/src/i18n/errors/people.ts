export const en = {};

export const tr: typeof en = {};
