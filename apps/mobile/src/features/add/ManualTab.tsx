import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { BookFields } from '@/entities/book/form/BookFields';
import { CoverField } from '@/entities/cover/CoverField';
import { AddTarget } from './AddTarget';
import type { Adding } from './useAdding';

export function ManualTab({ adding }: { adding: Adding }): ReactElement {
  const { t } = useTranslation('add');
  return (
    <>
      <AddTarget adding={adding} />
      {adding.unknownIsbn && <Notice message={t('unknownIsbn')} />}
      <BookFields
        form={adding.form}
        cover={<CoverField value={adding.cover} onChange={(cover) => adding.set({ cover })} />}
      />
    </>
  );
}
