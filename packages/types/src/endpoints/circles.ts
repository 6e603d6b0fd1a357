import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, label } from '../fields';
import { nextPage, PEOPLE_LIMITS, personSchema, searchedPage, typedCode } from '../people';

export const circleNameSchema = label(PEOPLE_LIMITS.circleName);

export const inviteCodeSchema = typedCode(PEOPLE_LIMITS.inviteCode);

const circleSchema = z.object({
  id,
  name: z.string().nullable().describe('Null after a moderator has hidden it.'),
  inviteCode: z.string().nullable().describe('Given to the owner alone.'),
  role: z.enum(['owner', 'member']),
  members: z.array(personSchema.extend({ role: z.enum(['owner', 'member']) })),
  sharedByMe: z.object({ book: z.array(id), shelf: z.array(id) }),
});
export type Circle = z.infer<typeof circleSchema>;

export const listCircles = endpoint({
  method: 'GET',
  path: '/api/circles',
  summary: 'The caller’s circles, with their members',
  access: 'reader',
  reply: z.object({ circles: z.array(circleSchema) }),
});

export const createCircle = endpoint({
  method: 'POST',
  path: '/api/circles',
  summary: 'Start a circle',
  access: 'reader',
  body: z.object({ name: circleNameSchema }),
  reply: circleSchema,
});

export const joinCircle = endpoint({
  method: 'POST',
  path: '/api/circles/join',
  summary: 'Join a circle by its invite code',
  access: 'reader',
  body: z.object({ code: inviteCodeSchema }),
  reply: circleSchema,
});

const inCircle = z.object({ circleId: id });

export const updateCircle = endpoint({
  method: 'PATCH',
  path: '/api/circles/{circleId}',
  summary: 'As its owner, rename a circle or hand it to another member',
  access: 'reader',
  params: inCircle,
  body: z.strictObject({ name: circleNameSchema, ownerId: id }).partial(),
});

export const replaceInviteCode = endpoint({
  method: 'POST',
  path: '/api/circles/{circleId}/code',
  summary: 'As its owner, replace a circle’s invite code',
  access: 'reader',
  params: inCircle,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/api/circles/{circleId}/members/{readerId}',
  summary: 'Leave a circle or, as its owner, remove a member, which also replaces the code',
  access: 'reader',
  params: inCircle.extend({ readerId: id }),
});

export const SHARE_KINDS = ['book', 'shelf'] as const;
export type ShareKind = (typeof SHARE_KINDS)[number];

export const share = endpoint({
  method: 'PUT',
  path: '/api/circles/{circleId}/shares/{kind}/{itemId}',
  summary: 'Share a book, or whatever stands on a shelf, with a circle',
  access: 'reader',
  params: inCircle.extend({ kind: z.enum(SHARE_KINDS), itemId: id }),
});

export const unshare = endpoint({
  ...share,
  method: 'DELETE',
  summary: 'Stop sharing a book or a shelf',
});

/** All that another reader learns of a book that is shared with or lent to them. */
export const shownBookSchema = z.object({
  id,
  title: z.string(),
  authors: z.array(z.string()),
  publisher: z.string().nullable(),
  year: z.int().nullable(),
  pageCount: z.int().nullable(),
  coverUrl: z.string().nullable(),
});
export type ShownBook = z.infer<typeof shownBookSchema>;

const sharedBookSchema = shownBookSchema.extend({ owner: personSchema, lent: z.boolean() });
export type SharedBook = z.infer<typeof sharedBookSchema>;

export const listSharedBooks = endpoint({
  method: 'GET',
  path: '/api/circles/books',
  summary: 'The books shared in one circle, or by others in any of the caller’s circles',
  access: 'reader',
  query: z.object({
    ...searchedPage,
    cursor: z
      .string()
      .regex(/^\d{1,8}$/)
      .optional(),
    circleId: id.optional(),
  }),
  reply: z.object({ books: z.array(sharedBookSchema), next: nextPage }),
});
