import type { Suggestion } from '@rafta/types/endpoints/librarian';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { BookHeading, OwnedLocation } from './BookHeading';
import { useOwnedCopies } from './useOwnedCopies';

export function Suggestions({ suggestions }: { suggestions: Suggestion[] }): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  const owned = useOwnedCopies(suggestions);
  return (
    <Section title={t('recommend.result')}>
      {suggestions.map((suggestion, at) => {
        const copy = owned?.[at];
        return (
          <Card key={at} onPress={copy && (() => navigate('Book', { bookId: copy.id }))}>
            <BookHeading book={copy ?? suggestion}>
              {copy && <OwnedLocation bookId={copy.id} />}
            </BookHeading>
            <Text selectable={!copy}>{suggestion.reason}</Text>
            {owned && !copy && (
              <Button
                compact
                variant="muted"
                icon={Search}
                label={t('recommend.find')}
                onPress={() => navigate('AddBook', { tab: 'search', query: suggestion.title })}
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
