import { CHOICE_NAMES } from '@rafta/logic/books';

export const en = CHOICE_NAMES.en.topics;
export const tr: typeof en = CHOICE_NAMES.tr.topics;
