import * as z from 'zod';
import { endpoint } from '../endpoint';
import { appLanguage, id, instant, label } from '../fields';
import { personSchema } from '../people';

export const NOTICE_KINDS = [
  'follow_requested',
  'follow_accepted',
  'loan_offered',
  'loan_accepted',
  'loan_declined',
  'loan_returned',
  'loan_changed',
  'loan_removed',
  'household_joined',
  'household_left',
  'household_removed',
  'nickname_hidden',
  'circle_hidden',
  'suspended',
  'restored',
] as const;

const noticeSchema = z.object({
  id,
  kind: z.enum(NOTICE_KINDS),
  from: personSchema.nullable(),
  bookTitle: z.string().nullable(),
  at: instant,
  seen: z.boolean(),
});
export type InboxNotice = z.infer<typeof noticeSchema>;

export const listNotices = endpoint({
  method: 'GET',
  path: '/api/notices',
  summary: 'The latest requests, loan events and moderators’ decisions, newest first',
  access: 'reader',
  reply: z.object({ notices: z.array(noticeSchema), suspended: z.boolean() }),
});

export const markNoticesSeen = endpoint({
  method: 'POST',
  path: '/api/notices/seen',
  summary: 'Mark the notices up to an instant as seen',
  access: 'reader',
  repeatable: true,
  body: z.object({ upTo: instant }),
});

export const registerPush = endpoint({
  method: 'PUT',
  path: '/api/push',
  summary: 'Push notices to this device until it signs out',
  access: 'reader',
  repeatable: true,
  body: z.object({ token: label(512), language: appLanguage }),
});
