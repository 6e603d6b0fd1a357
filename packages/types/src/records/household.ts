// Only the server writes these kinds.
import * as z from 'zod';
import { id, instant, label } from '../fields';
import { recordKind } from './kind';
import { wishItem } from './wishItem';

/** Another member of the reader's household, under that member's account id. */
export const housemate = recordKind(
  {
    nickname: label(100).nullable(),
    /** When their Pro ends or ended. Null if it never does. */
    proUntil: instant.nullable(),
    /** Their books that stay open without Pro. */
    openBookIds: z.array(id),
  },
  { defaults: { nickname: null, proUntil: null, openBookIds: [] } },
);

const { title, authors, isbn, store, price, currency, url, coverUrl } = wishItem.schema.shape;

/** A wish that a housemate has chosen to show. */
export const housemateWish = recordKind(
  { housemateId: id, title, authors, isbn, store, price, currency, url, coverUrl },
  {
    defaults: { authors: [], coverUrl: null },
    references: [{ field: 'housemateId', entity: 'housemate', onDelete: 'cascade' }],
  },
);
