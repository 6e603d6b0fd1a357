import { z } from 'zod';
import { instant, text } from '../fields';
import { recordKind } from './kind';

export const wishItem = recordKind(
  {
    title: text(500),
    store: text(200),
    price: z.number().min(0).max(1e9).nullable(),
    currency: z.string().regex(/^[A-Z]{3}$/),
    url: text(4000),
    createdAt: instant,
  },
  { defaults: { title: '', store: '', price: null, currency: 'TRY' } },
);
