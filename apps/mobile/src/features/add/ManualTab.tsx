import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { BookFields } from '@/entities/book/form/BookFields';
import { CoverField } from '@/entities/cover/CoverField';
import { AddTarget } from './AddTarget';
import type { AddFlow } from './useAddFlow';

export function ManualTab({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation('add');
  return (
    <>
      <AddTarget flow={flow} />
      {flow.unknownIsbn && <Notice message={t('unknownIsbn')} />}
      <BookFields
        form={flow.form}
        cover={<CoverField value={flow.cover} onChange={(cover) => flow.set({ cover })} />}
      />
    </>
  );
}
