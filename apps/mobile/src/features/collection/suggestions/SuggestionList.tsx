import { nameMatcher, type PageField } from '@rafta/logic/collection';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LongList } from '@/components/lists/LongList';
import { Text } from '@/components/text/Text';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { SuggestionCard } from './SuggestionCard';
import { useSuggestions } from './useSuggestions';

export function SuggestionList(): ReactElement {
  const { t } = useTranslation('names');
  const suggestions = useSuggestions();
  return (
    <LongList
      data={suggestions ?? []}
      keyExtractor={({ key }) => key}
      // The key keeps a recycled card from inheriting another's choices.
      renderItem={({ item }) => <SuggestionCard key={item.key} suggestion={item} />}
      ListHeaderComponent={
        suggestions?.length ? <Text tone="muted">{t('suggestions.intro')}</Text> : null
      }
      ListEmptyComponent={
        suggestions ? (
          <EmptyState
            icon={Sparkles}
            title={t('suggestions.none')}
            message={t('suggestions.noneMessage')}
          />
        ) : (
          <BooksSkeleton />
        )
      }
    />
  );
}

interface RelatedProps {
  field: PageField;
  name: string;
  onMerge: (name: string) => void;
}

/** The suggestions that would bring more books to one page. */
export function RelatedSuggestions({ field, name, onMerge }: RelatedProps): ReactNode {
  const isName = nameMatcher(name);
  return useSuggestions()
    ?.filter((found) =>
      found.kind === 'series'
        ? field === 'series' && isName(found.name)
        : found.field === field && found.spellings.some((spelling) => isName(spelling.name)),
    )
    .map((found) => <SuggestionCard key={found.key} suggestion={found} onMerge={onMerge} />);
}
