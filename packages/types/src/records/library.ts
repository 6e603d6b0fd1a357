import { z } from 'zod';
import { id, instant, label, page, text } from '../fields';
import { IN_ROOM, recordKind } from './kind';

export const BOOK_STATUSES = ['want', 'reading', 'finished', 'paused'] as const;
export type BookStatus = (typeof BOOK_STATUSES)[number];

export const room = recordKind({ name: label(80), order: z.int() }, { defaults: { order: 0 } });

export const bookcase = recordKind(
  { roomId: id, name: label(80), order: z.int() },
  { defaults: { order: 0 }, references: [IN_ROOM] },
);

/** A shelf with an empty label is called by its position: "Raf 2". */
export const shelf = recordKind(
  { bookcaseId: id, label: text(80).trim(), order: z.int() },
  {
    defaults: { label: '', order: 0 },
    references: [{ entity: 'bookcase', field: 'bookcaseId', onDelete: 'cascade' }],
  },
);

export const book = recordKind(
  {
    title: label(500),
    authors: z.array(label(200)).max(50),
    translators: z.array(label(200)).max(50),
    isbn: label(32).nullable(),
    publisher: label(200).nullable(),
    year: z.int().min(-3000).max(9999).nullable(),
    language: z
      .string()
      .regex(/^[a-z]{2}$/)
      .nullable(),
    pageCount: page.min(1).nullable(),
    coverUrl: label(2000).nullable(),
    coverColor: z
      .string()
      .regex(/^#[0-9a-f]{6}$/)
      .nullable(),
    topics: z.array(label(60)).max(30),
    tags: z.array(label(100)).max(100),
    shelfId: id.nullable(),
    shelfOrder: z.int(),
    status: z.enum(BOOK_STATUSES),
    currentPage: page,
    addedAt: instant,
    /** Fingerprint of the row that the book was imported from. */
    sourceKey: label(100).nullable(),
  },
  {
    defaults: {
      authors: [],
      translators: [],
      isbn: null,
      publisher: null,
      year: null,
      language: null,
      pageCount: null,
      coverUrl: null,
      coverColor: null,
      topics: [],
      tags: [],
      shelfId: null,
      shelfOrder: 0,
      status: 'want',
      currentPage: 0,
      sourceKey: null,
    },
    references: [{ entity: 'shelf', field: 'shelfId', onDelete: 'detach' }],
  },
);
