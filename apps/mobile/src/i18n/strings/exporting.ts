export const en = { title: 'Export' };

export const tr: typeof en = { title: 'Dışa aktar' };
