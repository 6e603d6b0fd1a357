import { PEOPLE_LIMITS } from '@rafta/types';
import { circleNameSchema } from '@rafta/types/endpoints/circles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerPrompt, type ServerPromptProps } from '@/components/sheets/ServerPrompt';

export function CircleNameSheet(props: Omit<ServerPromptProps, 'label'>): ReactElement {
  const { t } = useTranslation('circles');
  const invalid = t('create.invalid', { count: PEOPLE_LIMITS.circleName });
  return (
    <ServerPrompt
      label={t('create.label')}
      placeholder={t('create.placeholder')}
      validate={(name) => circleNameSchema.safeParse(name).error && invalid}
      {...props}
    />
  );
}
