import { isNamedBy } from '@rafta/logic/collection';
import { readIsbn } from '@rafta/logic/isbn';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { LongList } from '@/components/lists/LongList';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useTheme } from '@/theme';
import { ListHeader } from '../ListHeader';
import { ResultRow } from '../ResultRow';
import { IsbnVerdict } from './IsbnVerdict';
import { ShopVerdict } from './ShopVerdict';
import { useCandidates, type Candidate } from './useCandidates';

export function CheckBySearch(): ReactElement {
  const { t } = useTranslation(['verdict', 'add']);
  const [query, setQuery] = useState('');
  const [picked, setPicked] = useState<Candidate>();
  const [picks, setPicks] = useState(0);
  const reading = readIsbn(query);
  const isbn = reading.kind === 'valid' ? reading.isbn : null;
  const text = isbn ? '' : query.trim();
  const { candidates, hasSearchedDevice, catalogueFailed, submit } = useCandidates(text);
  const meant = picked ?? candidates.find(({ sought }) => isNamedBy(text, sought));

  function retype(typed: string): void {
    setQuery(typed);
    setPicked(undefined);
  }
  function pick(candidate: Candidate): void {
    Keyboard.dismiss();
    setPicked(candidate);
    setPicks(picks + 1);
  }

  const head = (
    <ListHeader>
      <SearchField
        autoFocus
        label={t('add:field')}
        value={query}
        onChangeText={retype}
        onSubmitEditing={submit}
      />
      {isbn && <IsbnVerdict key={isbn} isbn={isbn} onSearchByTitle={() => retype('')} />}
      {meant && <ShopVerdict sought={meant.sought} />}
      {!meant && candidates.length > 0 && <Text tone="muted">{t('choose')}</Text>}
      {catalogueFailed && (
        <Text variant="small" tone="muted">
          {t('noCatalogue')}
        </Text>
      )}
    </ListHeader>
  );
  return (
    <LongList
      // Each pick returns to the top, where its verdict is.
      subject={`${picks} ${text}`}
      data={candidates}
      renderItem={({ item, index }) => (
        <CandidateRow
          candidate={item}
          startsGroup={item.group !== candidates[index - 1]?.group}
          onPress={() => pick(item)}
        />
      )}
      ListHeaderComponent={head}
      ListEmptyComponent={isbn ? null : <NoCandidates text={text} isSure={hasSearchedDevice} />}
    />
  );
}

interface RowProps {
  candidate: Candidate;
  startsGroup: boolean;
  onPress: () => void;
}

function CandidateRow({
  candidate: { group, shown },
  startsGroup,
  onPress,
}: RowProps): ReactElement {
  const { t } = useTranslation('verdict');
  const { space } = useTheme();
  const imprint = [shown.year, shown.publisher].filter(Boolean).join(' · ');
  return (
    <>
      {startsGroup && (
        <Caption role="heading" aria-level={2} style={{ paddingTop: space.lg }}>
          {t(`group.${group}`)}
        </Caption>
      )}
      <ResultRow testID="candidate" book={shown} trailing={null} onPress={onPress}>
        {imprint !== '' && (
          <Text variant="small" tone="muted">
            {imprint}
          </Text>
        )}
      </ResultRow>
    </>
  );
}

function NoCandidates({ text, isSure }: { text: string; isSure: boolean }): ReactElement {
  const { t } = useTranslation('verdict');
  if (!text)
    return <EmptyState icon={Search} title={t('start.title')} message={t('start.message')} />;
  if (!isSure) return <BooksSkeleton />;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
    />
  );
}
