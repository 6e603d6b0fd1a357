import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id } from '../fields';
import { nextPage, personSchema, searchedPage } from '../people';

const figure = z.int().nullable().describe('Null while fewer than five readers are behind it.');
const rankedSchema = z.object({ name: z.string(), readers: z.int() });
export type Ranked = z.infer<typeof rankedSchema>;

const statsSchema = z.object({
  readers: figure,
  month: z.string().describe('As 2027-01, in the caller’s time zone.'),
  booksRead: figure,
  pagesRead: figure,
  minutesRead: figure,
  topAuthors: z.array(rankedSchema),
  topTopics: z.array(rankedSchema),
});
export type CommunityStats = z.infer<typeof statsSchema>;

export const getStats = endpoint({
  method: 'GET',
  path: '/api/community/stats',
  summary: 'This month’s reading, and the authors and topics on the most readers’ shelves',
  access: 'reader',
  reply: statsSchema,
});

const totalsSchema = z
  .object({ books: z.int(), finished: z.int(), hours: z.int() })
  .describe('Rounded down; 0 stands for fewer than five.');
export type ReaderTotals = z.infer<typeof totalsSchema>;

const listedReader = personSchema.extend({ acceptsRequests: z.boolean(), totals: totalsSchema });

export const listReaders = endpoint({
  method: 'GET',
  path: '/api/community/readers',
  summary: 'Other readers, by nickname',
  access: 'reader',
  query: z.object(searchedPage),
  reply: z.object({ readers: z.array(listedReader), next: nextPage }),
});

const ofReader = { access: 'reader', params: z.object({ readerId: id }) } as const;
const followState = z.enum(['none', 'pending', 'accepted']);
const profileSchema = listedReader.extend({ following: followState, follower: followState });
export type Profile = z.infer<typeof profileSchema>;

export const getProfile = endpoint({
  ...ofReader,
  method: 'GET',
  path: '/api/community/readers/{readerId}',
  summary: 'A reader’s nickname and rounded totals',
  reply: profileSchema,
});

export const listConnections = endpoint({
  method: 'GET',
  path: '/api/community/connections',
  summary: 'Followers, those followed, requests either way, and blocked readers',
  access: 'reader',
  reply: z.object({
    followers: z.array(personSchema),
    following: z.array(personSchema),
    received: z.array(personSchema),
    sent: z.array(personSchema),
    blocked: z.array(personSchema),
  }),
});

export const follow = endpoint({
  ...ofReader,
  method: 'PUT',
  path: '/api/community/following/{readerId}',
  summary: 'Ask to follow a reader who accepts requests',
});

export const unfollow = endpoint({
  ...follow,
  method: 'DELETE',
  summary: 'Withdraw a request, or stop following',
});

export const acceptFollower = endpoint({
  ...ofReader,
  method: 'PUT',
  path: '/api/community/followers/{readerId}',
  summary: 'Accept a follow request',
});

export const declineFollower = endpoint({
  ...acceptFollower,
  method: 'DELETE',
  summary: 'Decline a follow request, or remove a follower',
});

export const block = endpoint({
  ...ofReader,
  method: 'PUT',
  path: '/api/community/blocks/{readerId}',
  summary: 'Hide two readers from each other everywhere',
});

export const unblock = endpoint({ ...block, method: 'DELETE', summary: 'Lift a block' });
