import * as z from 'zod';
import { id, label } from '../fields';
import { IN_ROOM, recordKind } from './kind';
import { book } from './library';

const { authors, format, language, ownership, publisher, series, status, tags, topics } =
  book.schema.shape;

/** A named filter of All books. A book must have every value that is set. */
export const savedFilter = recordKind(
  {
    name: label(80),
    status: status.nullable(),
    roomId: id.nullable(),
    unplaced: z.boolean(),
    lent: z.boolean(),
    author: authors.element.nullable(),
    series: series.element.shape.name.nullable(),
    publisher,
    tag: tags.element.nullable(),
    topic: topics.element.nullable(),
    language,
    /** Its first year. */
    decade: z
      .string()
      .regex(/^-?\d{0,3}0$/)
      .nullable(),
    format: format.nullable(),
    ownership: ownership.nullable(),
    /** A housemate's id, or the reader. */
    owner: z.union([id, z.literal('me')]).nullable(),
  },
  {
    defaults: {
      status: null,
      roomId: null,
      unplaced: false,
      lent: false,
      author: null,
      series: null,
      publisher: null,
      tag: null,
      topic: null,
      language: null,
      decade: null,
      format: null,
      ownership: null,
    },
    sparseDefaults: { owner: null },
    references: [IN_ROOM],
  },
);
