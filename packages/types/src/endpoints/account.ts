import { z } from 'zod';
import { CODE_LENGTH, emailSchema, nicknameSchema, userSchema } from '../account';
import { endpoint } from '../endpoint';
import { appLanguage, label } from '../fields';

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
  }),
  reply: z.object({ token: z.string(), user: userSchema }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/api/auth/sign-out',
  summary: 'Revoke the token of this request',
  access: 'reader',
});

export const getMe = endpoint({
  method: 'GET',
  path: '/api/me',
  summary: 'The signed-in reader and their plan',
  access: 'reader',
  reply: userSchema,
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
