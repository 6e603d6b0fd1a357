import { areLentApart } from '@rafta/logic/copies';
import { answerTwins, isClaimedByOther, type TwinAnswer, type TwinCopies } from '@rafta/logic/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { CopyRow } from '@/entities/merge/CopyRow';
import { useMergeOptions } from '@/entities/merge/useMergeOptions';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { useTheme } from '@/theme';

const ANSWERS = ['mine', 'theirs', 'two'] as const;

export function TwinCopiesCard({ pair }: { pair: TwinCopies }): ReactElement {
  const { t } = useTranslation(['combine', 'merge']);
  const { space } = useTheme();
  const { navigate } = useNavigation();
  const explainLock = useExplainLock();
  const options = { ...useMergeOptions(), isLocked: useIsLocked() };
  const name = useOwnerName()(pair.other.ownerId);
  const books = [pair.own, pair.other];
  const isLentApart = areLentApart(useLibrary(), books);

  async function give(answer: TwinAnswer): Promise<unknown> {
    const locked = books.find(({ id }) => options.isLocked(id));
    if (locked && answer !== 'two') return explainLock(locked.id);
    return saveWithUndo(
      t(`copies.done.${answer}`, { name }),
      (library) => answerTwins(library, pair, answer, options) ?? [],
    );
  }

  return (
    <Card testID="twin-copies" style={{ marginTop: space.md }}>
      <View>
        {books.map((book) => (
          <CopyRow
            key={book.id}
            book={book}
            onPress={() => navigate('Book', { bookId: book.id })}
          />
        ))}
      </View>
      {isClaimedByOther(pair) && <Notice message={t('copies.claimed', { name })} />}
      {isLentApart && <Notice tone="warning" message={t('merge:lentApart')} />}
      <Cluster>
        {ANSWERS.map((answer) => (
          <BusyButton
            key={answer}
            compact
            variant={answer === 'two' ? 'muted' : 'tinted'}
            label={t(`copies.answer.${answer}`, { name })}
            disabled={isLentApart && answer !== 'two'}
            onPress={() => give(answer)}
          />
        ))}
      </Cluster>
    </Card>
  );
}
