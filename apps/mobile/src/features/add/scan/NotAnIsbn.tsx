import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import type { Adding } from '../useAdding';
import { ButtonRow } from './ButtonRow';

export function NotAnIsbn({ adding }: { adding: Adding }): ReactElement {
  const { t } = useTranslation(['scan', 'add']);
  return (
    <>
      <Notice tone="warning" title={t('notIsbn.title')} message={t('notIsbn.message')} />
      <ButtonRow>
        <Button
          compact
          variant="muted"
          label={t('notIsbn.search')}
          onPress={() => adding.set({ tab: 'search' })}
        />
        <Button
          compact
          variant="muted"
          label={t('add:byHand')}
          onPress={() => adding.enterByHand({})}
        />
      </ButtonRow>
    </>
  );
}
