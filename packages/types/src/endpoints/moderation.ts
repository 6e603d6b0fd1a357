import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, label, text } from '../fields';
import { PEOPLE_LIMITS } from '../people';
import { verifyCode } from './account';

export const REPORT_KINDS = ['reader', 'circle', 'author', 'topic', 'answer'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = [
  'offensive',
  'harassment',
  'impersonation',
  'childSafety',
  'spam',
  'spoiler',
  'wrong',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['reader', 'circle']), id }),
  z.object({ kind: z.enum(['author', 'topic']), name: label(200) }),
  z.object({ kind: z.literal('answer'), answer: label(PEOPLE_LIMITS.reportedAnswer) }),
]);
export type ReportSubject = z.infer<typeof subjectSchema>;

const remark = text(PEOPLE_LIMITS.reportText).trim().optional();

export const fileReport = endpoint({
  method: 'POST',
  path: '/api/reports',
  summary: 'Report a reader, a circle’s name, an author, a topic or a librarian’s answer',
  access: 'reader',
  maxBytes: 256 * 1024,
  body: z.object({ subject: subjectSchema, reason: z.enum(REPORT_REASONS), text: remark }),
});

/** No other site can add a header to a browser's request, so the staff cookie needs this one. */
export const STAFF_HEADER = 'x-rafta-staff';

export const staffSignIn = endpoint({
  method: 'POST',
  path: '/api/staff/session',
  summary: `Trade a moderator’s mailed code for a cookie; needs the ${STAFF_HEADER} header`,
  access: 'public',
  body: verifyCode.body.pick({ email: true, code: true }),
});

export const staffSignOut = endpoint({
  method: 'DELETE',
  path: '/api/staff/session',
  summary: 'End a moderator’s sign-in',
  access: 'staff',
  repeatable: true,
});

/** A name as it was seen; `id` is the reader or circle that bore it. */
const namedSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['reader', 'circle']), name: label(200), id }),
  z.object({ kind: z.enum(['author', 'topic']), name: label(200) }),
]);
export type NamedContent = z.infer<typeof namedSchema>;

const decisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['dismiss', 'resolve']), reportId: id }),
  z.object({ action: z.enum(['suspend', 'restore']), readerId: id }),
  z.object({ action: z.literal('hide'), content: namedSchema }),
  z.object({ action: z.literal('unhide'), hiddenId: id }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const decide = endpoint({
  method: 'POST',
  path: '/api/staff/decisions',
  summary: 'Act as a moderator; the reports that it settles close, and the audit trail records it',
  access: 'staff',
  body: z.object({ decision: decisionSchema, note: remark }),
});
