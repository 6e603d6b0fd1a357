import { inPageOrder, type PassageKind } from '@rafta/logic/writing';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useNavigation } from '@/lib/navigation';
import { useChildren, useLoaded } from '@/state/records';
import { useTheme } from '@/theme';
import type { BookPartProps } from '@/entities/book/bookPart';
import { EmptyTab } from './EmptyTab';
import { PassageCard } from './PassageCard';
import { useAddPassage } from './AddQuoteItem';

const MAX_SHOWN = 12;

function BookPassages({ book, entity }: BookPartProps & { entity: PassageKind }): ReactElement {
  const { t } = useTranslation('writing');
  const { size } = useTheme();
  const navigation = useNavigation();
  const add = useAddPassage(entity);
  const passages = useChildren(entity, book.id);
  const shown = useMemo(() => inPageOrder(passages).slice(0, MAX_SHOWN), [passages]);

  if (!useLoaded()) return <Skeleton height={size.textArea} />;
  return (
    <>
      {shown.length === 0 && (
        <EmptyTab title={t(`${entity}.emptyTitle`)} message={t(`${entity}.emptyMessage`)} />
      )}
      {shown.map((passage) => (
        <PassageCard key={passage.id} entity={entity} passage={passage} />
      ))}
      {passages.length > MAX_SHOWN && (
        <Button
          variant="link"
          label={t('seeAll', { count: passages.length })}
          onPress={() => navigation.push('Quotes', { bookId: book.id, entity })}
        />
      )}
      <Button variant="muted" icon={Plus} label={t(`${entity}.new`)} onPress={() => add(book.id)} />
    </>
  );
}

export const BookQuotes = (part: BookPartProps): ReactElement => (
  <BookPassages entity="quote" {...part} />
);

export const BookNotes = (part: BookPartProps): ReactElement => (
  <BookPassages entity="note" {...part} />
);
