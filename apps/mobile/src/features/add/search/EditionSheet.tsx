import { newId } from '@rafta/logic/ids';
import { formatIsbn } from '@rafta/logic/isbn';
import { wishEdit } from '@rafta/logic/add';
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
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import { makeStyles } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { useBookNames } from '@/entities/book/useBookNames';
import { OwnedNotice } from '../OwnedNotice';
import { useOwnedCopy } from '@/entities/book/useOwnedCopy';

interface Props {
  edition: Edition | undefined;
  onClose: () => void;
  onAdd: (edition: Edition) => Promise<void>;
}

/** All that tells one edition from the next. */
export function EditionSheet({ edition, onClose, onAdd }: Props): ReactElement {
  const { t } = useTranslation(['add', 'wishes']);
  const { formatList } = useFormat();
  const owned = useOwnedCopy(edition?.isbn ?? null);
  const [, add] = useBusy(() => {
    onClose();
    return edition && onAdd(edition);
  });

  async function wish({ title, isbn }: Edition): Promise<void> {
    onClose();
    const saved = await save((library) => {
      const known = library
        .rows('wishItem')
        .find((item) => (isbn ? item.isbn === isbn : item.title === title));
      const createdAt = new Date().toISOString();
      return [
        known
          ? wishEdit(known.id, { createdAt })
          : wishEdit(newId(), { title, isbn, url: '', createdAt }),
      ];
    });
    if (saved) showToast(t('wishes:saved'), { tone: 'success' });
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
      {edition && <EditionFacts edition={edition} />}
      {owned && <OwnedNotice copy={owned} />}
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
