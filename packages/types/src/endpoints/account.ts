import * as z from 'zod';
import { CODE_LENGTH, emailSchema, nicknameSchema, signedInSchema, userSchema } from '../account';
import { endpoint } from '../endpoint';
import { appLanguage, id, label } from '../fields';

const codePurpose = z.enum(['sign_in', 'deletion']);
export type CodePurpose = z.output<typeof codePurpose>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/api/auth/code',
  summary: 'Mail a one-time code that signs in, or one that deletes the account',
  access: 'public',
  body: z.object({
    email: emailSchema,
    language: appLanguage.optional(),
    purpose: codePurpose.default('sign_in'),
  }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/api/auth/verify',
  summary: 'Trade a mailed code for a token; the first sign-in starts the trial',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: z.string().trim().length(CODE_LENGTH).regex(/^\d+$/),
    timeZone: label(64).optional(),
    /** From a platform sign-in, which then joins this account. */
    ticket: label(100).optional(),
    formerId: id
      .optional()
      .describe(
        'The id that this address had on this device. An account lost in a restore gets it back.',
      ),
  }),
  reply: signedInSchema,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: 'Revoke the token of this request',
  access: 'reader',
  repeatable: true,
});

export const signOutOthers = endpoint({
  method: 'POST',
  path: '/api/auth/sign-out-others',
  summary: 'Revoke every token of the reader except that of this request',
  access: 'reader',
  reply: z.object({ signedOut: z.int() }),
});

export const getMe = endpoint({
  method: 'GET',
  path: '/api/me',
  summary: 'The signed-in reader and their plan',
  access: 'reader',
  reply: userSchema,
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/api/me',
  summary: 'Delete the account and all that it holds; the reply is the reader as they were',
  access: 'reader',
  repeatable: true,
  reply: userSchema.extend({
    /** Their sign-in with Apple could not be revoked, so they have to remove it there. */
    stillListedAtApple: z.boolean(),
  }),
});

export const deleteByCode = endpoint({
  method: 'POST',
  path: '/api/auth/delete',
  summary: 'Delete the account of an address, if it has one, with a code mailed for that purpose',
  access: 'public',
  body: verifyCode.body.pick({ email: true, code: true }),
  reply: deleteMe.reply.pick({ stillListedAtApple: true }).extend({ hadAccount: z.boolean() }),
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/api/me',
  summary: 'Change the nickname, the time zone or whether follow requests are accepted',
  access: 'reader',
  repeatable: true,
  body: z
    .strictObject({ nickname: nicknameSchema, acceptsRequests: z.boolean(), timeZone: label(64) })
    .partial(),
  reply: userSchema,
});
