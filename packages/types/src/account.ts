import * as z from 'zod';
import { id, instant } from './fields';

export const PLANS = ['free', 'trial', 'pro_sub', 'pro_life'] as const;
export type Plan = (typeof PLANS)[number];

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const CODE_LENGTH = 6;

export const NICKNAME_LENGTH = { min: 3, max: 20 } as const;

/** Latin letters only, so that no nickname imitates another in a different script. */
export const nicknameSchema = z
  .string()
  .trim()
  .normalize()
  .min(NICKNAME_LENGTH.min)
  .max(NICKNAME_LENGTH.max)
  .regex(/^[\wÀ-ÖØ-öø-ž]+([ .-][\wÀ-ÖØ-öø-ž]+)*$/);

export const userSchema = z.object({
  id,
  email: z.string().nullable(),
  nickname: z.string().nullable(),
  acceptsRequests: z.boolean(),
  timeZone: z.string(),
  plan: z.enum(PLANS),
  trialStartedAt: instant,
  /** When a subscription ends, or when paid access last ended. */
  planExpiresAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
