import { newId } from '@rafta/logic/ids';
import { blankRead, historyOf, pageReached } from '@rafta/logic/reading';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useEditor } from '../useEditor';
import { useReading } from '../useReading';
import { describeRead, ReadSheet, type ReadSubject } from './ReadSheet';

export function BookReads({ book, locked }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('reading');
  const { library, today } = useReading();
  const { subject, opening, sheet, open } = useEditor<ReadSubject>();
  const history = historyOf(library, book, today.zone);
  const reads = history.reads.map((read, index) => ({
    read,
    title: t('read.name', { count: index + 1, ordinal: true }),
    removable: read.finished,
  }));
  if (locked && reads.length === 0) return null;

  function add(): void {
    const read = { ...blankRead(newId(), book.id), finished: true };
    open({ read, title: t('read.add') });
  }

  return (
    <Section
      title={t('read.list')}
      action={locked ? undefined : { label: t('read.add'), onPress: add }}
    >
      {reads.length === 0 ? (
        <Text tone="muted">{t('read.none')}</Text>
      ) : (
        <SettingsGroup>
          {reads.reverse().map((each) => (
            <SettingsItem
              key={each.read.id}
              icon={each.read.finished ? CircleCheck : each.read.gaveUpOn ? BookX : BookOpen}
              tone={each.read.finished ? 'finished' : each.read.gaveUpOn ? 'paused' : 'reading'}
              label={each.title}
              description={describeRead(each.read, t)}
              value={
                each.read.gaveUpOn
                  ? t('current.page', { page: pageReached(history, each.read) })
                  : undefined
              }
              onPress={locked ? undefined : () => open(each)}
            />
          ))}
        </SettingsGroup>
      )}
      {subject && <ReadSheet key={opening} {...subject} {...sheet} />}
    </Section>
  );
}
