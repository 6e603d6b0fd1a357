import { zodResolver } from '@hookform/resolvers/zod';
import { NICKNAME_LENGTH, nicknameSchema } from '@rafta/types';
import { updateMe } from '@rafta/types/endpoints/account';
import * as z from 'zod';
import { call } from '@/api/client';
import { i18n } from '@/i18n';
import { setUser } from '@/state/session';

/** What is wrong with a typed nickname, in the reader's words. */
export function nicknameProblem(typed: string): string | undefined {
  const issue = nicknameSchema.safeParse(typed).error?.issues[0];
  if (!issue) return undefined;
  return issue.code === 'invalid_format'
    ? i18n.t('signIn:nickname.characters')
    : i18n.t('signIn:nickname.size', NICKNAME_LENGTH);
}

export async function saveNickname(nickname: string): Promise<void> {
  await setUser(await call(updateMe, { body: { nickname } }));
}

export const signUpResolver = zodResolver(
  z.object({
    nickname: z.string().superRefine((typed, context) => {
      const problem = nicknameProblem(typed);
      if (problem) context.addIssue(problem);
    }),
    accepted: z.boolean().refine(Boolean, { error: () => i18n.t('signIn:nickname.mustAccept') }),
  }),
);
