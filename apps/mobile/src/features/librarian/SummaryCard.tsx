import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BookHeading } from './BookHeading';
import type { Exchange } from './useLibrarianCall';

interface Props extends Exchange<'summary'> {
  coverUrl: string | null;
}

export function SummaryCard({ sent: { book }, reply, coverUrl }: Props): ReactElement {
  const { t } = useTranslation('librarian');
  return (
    <Card>
      <BookHeading book={{ ...book, coverUrl }}>
        <Meta
          tone="accent"
          parts={[t('upToPage', { page: book.page }), t('summary.approximate')]}
        />
      </BookHeading>
      <Divider />
      <Text selectable>{reply.answer}</Text>
    </Card>
  );
}
