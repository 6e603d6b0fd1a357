import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { BookFields } from '@/entities/book/form/BookFields';
import { FillFromPage } from '@/entities/book/imprint/FillFromPage';
import { CoverField } from '@/entities/cover/CoverField';
import { AddTarget } from './AddTarget';
import type { AddFlow } from './useAddFlow';

export function ManualTab({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['add', 'bookForm']);
  return (
    <>
      <AddTarget flow={flow} />
      {flow.unknownIsbn && flow.filler.lines.length === 0 && <Notice message={t('unknownIsbn')} />}
      {flow.continuesSet && (
        <Notice
          message={t('bookForm:add.nextInSet')}
          action={{ label: t('bookForm:add.startBlank'), onPress: () => flow.startNext(null) }}
        />
      )}
      <FillFromPage key={flow.booksEntered} filler={flow.filler} />
      <BookFields
        form={flow.form}
        doubtful={flow.filler.doubtful}
        cover={<CoverField value={flow.cover} onChange={(cover) => flow.set({ cover })} />}
      />
    </>
  );
}
