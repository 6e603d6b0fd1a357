import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { i18n } from '@/i18n';
import { nicknameProblem } from '../nickname';

export const signUpResolver = zodResolver(
  z.object({
    nickname: z.string().superRefine((typed, context) => {
      const problem = nicknameProblem(typed);
      if (problem) context.addIssue(problem);
    }),
    accepted: z.boolean().refine(Boolean, { error: () => i18n.t('signIn:nickname.mustAccept') }),
  }),
);
