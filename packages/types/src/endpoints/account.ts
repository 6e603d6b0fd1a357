import { z } from 'zod';
import { CODE_LENGTH, emailSchema, nicknameSchema, signedInSchema, userSchema } from '../account';
import { endpoint } from '../endpoint';
import { appLanguage, id, label } from '../fields';

export const requestCode = endpoint({
  method: 'POST',
  path: '/api/auth/code',
  summary: 'Mail a one-time sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema, language: appLanguage.optional() }),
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
  reply: userSchema.extend({
    /** Their sign-in with Apple could not be revoked, so they have to remove it there. */
    stillListedAtApple: z.boolean(),
  }),
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/api/me',
  summary: 'Change the nickname, the time zone or whether follow requests are accepted',
  access: 'reader',
  body: z
    .strictObject({ nickname: nicknameSchema, acceptsRequests: z.boolean(), timeZone: label(64) })
    .partial(),
  reply: userSchema,
});
