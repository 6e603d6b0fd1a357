import { formatIsbn } from '@rafta/logic/isbn';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Meta } from '@/components/text/Meta';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { useBusy } from '@/components/controls/useBusy';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { useBookNames } from '@/entities/book/useBookNames';
import { useVerdict } from '@/entities/book/useVerdict';
import { saveWish } from '../saveWish';
import { VerdictCard } from '../verdict/VerdictCard';

interface Props {
  edition: Edition | undefined;
  onClose: () => void;
  onAdd: (edition: Edition) => Promise<void>;
}

/** All that tells one edition from the next. */
export function EditionSheet({ edition, onClose, onAdd }: Props): ReactElement {
  const { t } = useTranslation('add');
  const { formatList } = useFormat();
  const verdict = useVerdict(edition);
  const owned = verdict?.kind === 'thisEdition';
  const [, add] = useBusy(() => {
    onClose();
    return edition && onAdd(edition);
  });

  function wish(wanted: Edition): Promise<boolean> {
    onClose();
    return saveWish(wanted);
  }

  const footer = edition && (
    <>
      <Button label={t(owned ? 'addCopy' : 'addToLibrary')} onPress={add} />
      {!owned && <Button variant="muted" label={t('wish')} onPress={() => wish(edition)} />}
    </>
  );
  return (
    <Sheet
      visible={edition !== undefined}
      onClose={onClose}
      title={edition?.title}
      message={formatList(edition?.authors ?? []) || undefined}
      footer={footer}
    >
      {edition && verdict && (
        <VerdictCard compact sought={edition} verdict={verdict} onLeave={onClose} />
      )}
      {edition && <EditionFacts edition={edition} />}
    </Sheet>
  );
}

function EditionFacts({ edition }: { edition: Edition }): ReactElement {
  const { t } = useTranslation('add');
  const { formatList } = useFormat();
  const styles = useStyles();
  const names = useBookNames();
  const { publisher, translators, topics, language, year, pageCount, isbn } = edition;
  return (
    <View style={styles.facts}>
      <View style={styles.cover}>
        <BookCover book={edition} />
      </View>
      <View style={styles.words}>
        {publisher && <Text variant="bodyStrong">{publisher}</Text>}
        {translators.length > 0 && (
          <Text variant="small">{t('translatedBy', { names: formatList(translators) })}</Text>
        )}
        {topics.length > 0 && (
          <Text variant="small" tone="muted">
            {topics.map(names.topicName).join(', ')}
          </Text>
        )}
        <Meta
          parts={[
            language && names.languageName(language),
            year?.toString(),
            pageCount ? t('pages', { count: pageCount }) : '',
          ]}
        />
        {isbn && (
          <Text variant="mono" tone="muted">
            {formatIsbn(isbn)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  cover: { flex: 1 },
  words: { flex: 2.5, gap: space.sm },
}));
