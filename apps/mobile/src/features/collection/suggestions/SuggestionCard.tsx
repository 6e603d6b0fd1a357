import {
  dismissSuggestion,
  joinSeries,
  type CollectionSuggestion,
  type MergeSuggestion,
  type SeriesSuggestion,
} from '@rafta/logic/collection';
import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { Checkbox } from '@/components/controls/Checkbox';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { saveWithUndo } from '@/state/undo';
import { useTheme } from '@/theme';
import { useEditBooks, useRename } from '../useEditBooks';

const VOLUMES_SHOWN_AT_FIRST = 6;

interface Props<Suggestion> {
  suggestion: Suggestion;
  /** Gets the spelling that is about to be kept. */
  onMerge?: (name: string) => void;
}

export const SuggestionCard = ({
  suggestion,
  onMerge,
}: Props<CollectionSuggestion>): ReactElement =>
  suggestion.kind === 'series' ? (
    <JoinQuestion suggestion={suggestion} />
  ) : (
    <MergeQuestion suggestion={suggestion} onMerge={onMerge} />
  );

function JoinQuestion({ suggestion }: Props<SeriesSuggestion>): ReactElement {
  const { t } = useTranslation('names');
  const editBooks = useEditBooks();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [limit, setLimit] = useState(VOLUMES_SHOWN_AT_FIRST);
  const { name, volumes } = suggestion;
  const chosen = volumes.filter(({ book }) => !leftOut.includes(book.id));

  function join(): Promise<boolean> {
    const numbers = new Map(chosen.map(({ book, number }) => [book.id, number]));
    return editBooks(
      chosen.map(({ book }) => book),
      (book) => joinSeries(book, { name, number: numbers.get(book.id) ?? null }),
    );
  }

  return (
    <Question
      suggestion={suggestion}
      about={[t('one.series'), t('suggestions.fromTitles')]}
      question={t('suggestions.isSeries', { name })}
      yes={t('suggestions.join')}
      no={t('suggestions.notSeries')}
      onYes={join}
      disabled={chosen.length === 0}
    >
      {volumes.slice(0, limit).map(({ book, number }) => (
        <Checkbox
          key={book.id}
          label={book.title}
          description={[t('volume', { number }), ...book.authors.slice(0, 1)].join(' · ')}
          checked={!leftOut.includes(book.id)}
          onChange={() => setLeftOut(xor(leftOut, [book.id]))}
        />
      ))}
      {volumes.length > limit && (
        <Button
          compact
          variant="link"
          label={t('suggestions.showAll', { count: volumes.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Question>
  );
}

function MergeQuestion({ suggestion, onMerge }: Props<MergeSuggestion>): ReactElement {
  const { t } = useTranslation('names');
  const rename = useRename();
  const [picked, setPicked] = useState<string>();
  const { field, spellings } = suggestion;
  const from = spellings.map(({ name }) => name);
  const to = from.find((name) => name === picked) ?? suggestion.name;

  function merge(): Promise<boolean> {
    onMerge?.(to);
    return rename({ field, from, to });
  }

  return (
    <Question
      suggestion={suggestion}
      about={[t(`one.${field}`), t('suggestions.spellings', { count: spellings.length })]}
      question={t('suggestions.isSame', { name: to })}
      yes={t('suggestions.merge')}
      no={t('suggestions.keepApart')}
      onYes={merge}
    >
      <ChipRow wrap label={t('suggestions.keep')}>
        {spellings.map(({ name, books }) => (
          <Chip
            key={name}
            label={name}
            count={books.length}
            selected={name === to}
            onPress={() => setPicked(name)}
          />
        ))}
      </ChipRow>
    </Question>
  );
}

interface QuestionProps {
  suggestion: CollectionSuggestion;
  about: string[];
  question: string;
  yes: string;
  no: string;
  onYes: () => Promise<boolean>;
  disabled?: boolean;
  children: ReactNode;
}

function Question({
  suggestion,
  about,
  question,
  yes,
  no,
  onYes,
  disabled,
  children,
}: QuestionProps): ReactElement {
  const { t } = useTranslation('names');
  const { space } = useTheme();
  const dismiss = (): Promise<boolean> =>
    saveWithUndo(t('suggestions.dismissed'), () => [dismissSuggestion(suggestion)]);
  return (
    <Card testID="suggestion" style={{ marginTop: space.lg }}>
      <View style={{ gap: space.xs }}>
        <Meta parts={about} />
        <Text role="heading" aria-level={2} variant="heading">
          {question}
        </Text>
      </View>
      <View>{children}</View>
      <Cluster>
        <BusyButton compact variant="tinted" label={yes} disabled={disabled} onPress={onYes} />
        <BusyButton compact variant="bare" label={no} onPress={dismiss} />
      </Cluster>
    </Card>
  );
}
