import type { KindPolicy } from '@rafta/sync';
import type { Entity } from '@rafta/types';
import { derivedId } from '../ids';

/** When two devices rewrite one note, quote or review, the version that loses becomes a note. */
export const writingPolicy: KindPolicy<Entity> = {
  protectedText: {
    field: 'text',
    keepLoser({ fields: { bookId, page = null } }, { text, changeId, at }) {
      const id = derivedId('keptText', changeId);
      return { id, entity: 'note', entityId: id, at, set: { bookId, page, text } };
    },
  },
};
