import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useLocationText } from '@/entities/shelf/useLocationText';

interface Props {
  copy: Book;
  action?: Action;
}

/** Says that the reader or a housemate has this edition, and where it stands. */
export function OwnedNotice({ copy, action }: Props): ReactElement {
  const { t } = useTranslation('add');
  const name = useOwnerName()(copy.ownerId);
  return (
    <Notice
      tone="warning"
      title={t(copy.ownerId ? 'owned.byHousemate' : 'owned.title', { title: copy.title, name })}
      message={useLocationText(copy.id)}
      action={action}
    />
  );
}
