import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant } from '../fields';
import { typedCode } from '../people';

export const HOUSEHOLD_LIMITS = {
  members: 6,
  /** Of one sender. */
  openInvitations: 10,
  invitationDays: 7,
  inviteCode: 12,
} as const;

export const householdCodeSchema = typedCode(HOUSEHOLD_LIMITS.inviteCode);

/** A household needs no nickname, since it is not part of the community. */
const housemateSchema = z.object({ id, nickname: z.string().nullable() });

const memberSchema = housemateSchema.extend({
  joinedAt: instant,
  isHost: z.boolean().describe('The longest-standing member, who alone may remove others.'),
});
export type Member = z.infer<typeof memberSchema>;

const invitationSchema = z.object({ id, senderId: id, expiresAt: instant });
export type Invitation = z.infer<typeof invitationSchema>;

const householdSchema = z.object({
  members: z.array(memberSchema).describe('Empty for a reader who lives alone.'),
  invitations: z.array(invitationSchema).describe('Those of any member that can still be used.'),
});
export type Household = z.infer<typeof householdSchema>;

export const getHousehold = endpoint({
  method: 'GET',
  path: '/api/household',
  summary: 'The caller’s household, with its open invitations',
  access: 'reader',
  reply: householdSchema,
});

export const createInvitation = endpoint({
  method: 'POST',
  path: '/api/household/invitations',
  summary: 'Invite one reader to the caller’s household. The code is given only this once',
  access: 'reader',
  reply: invitationSchema.extend({ code: z.string() }),
});

export const withdrawInvitation = endpoint({
  method: 'DELETE',
  path: '/api/household/invitations/{invitationId}',
  summary: 'Withdraw an invitation to the caller’s household',
  access: 'reader',
  params: z.object({ invitationId: id }),
});

const withCode = z.object({ code: householdCodeSchema });

export const previewInvitation = endpoint({
  method: 'POST',
  path: '/api/household/preview',
  summary: 'See who an invitation is from and who lives there, without using it',
  access: 'reader',
  repeatable: true,
  body: withCode,
  reply: z.object({ senderId: id, members: z.array(housemateSchema) }),
});

export const joinHousehold = endpoint({
  method: 'POST',
  path: '/api/household/join',
  summary: 'Join a household by an invitation’s code, which is then used up',
  access: 'reader',
  body: withCode,
  reply: householdSchema,
});

export const leaveHousehold = endpoint({
  method: 'POST',
  path: '/api/household/leave',
  summary: 'Leave the household. Each side keeps its own books in their places',
  access: 'reader',
});

export const removeHousemate = endpoint({
  method: 'DELETE',
  path: '/api/household/members/{readerId}',
  summary: 'As its host, remove a member from the household',
  access: 'reader',
  params: z.object({ readerId: id }),
});
