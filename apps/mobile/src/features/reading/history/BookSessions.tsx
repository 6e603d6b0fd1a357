import { latestFirst } from '@rafta/logic/reading';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useChildren } from '@/state/records';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useEditor } from '../useEditor';
import { SessionRow } from './SessionRow';
import { SessionSheet, type SessionSubject } from './SessionSheet';

const SESSIONS_PER_PAGE = 15;

export function BookSessions({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('reading');
  const unsorted = useChildren('readingSession', book.id);
  const sessions = useMemo(() => latestFirst(unsorted), [unsorted]);
  const [shown, setShown] = useState(SESSIONS_PER_PAGE);
  const { subject, opening, sheet, open } = useEditor<SessionSubject>();
  return (
    <Section
      title={t('session.list')}
      action={locked ? undefined : { label: t('session.add'), onPress: () => open({ book }) }}
    >
      <View>
        {sessions.length === 0 && (
          <Text tone="muted">{t(locked ? 'history.emptyTitle' : 'history.emptyMessage')}</Text>
        )}
        {sessions.slice(0, shown).map((session) => (
          <SessionRow key={session.id} session={session} under="book" onEdit={open} />
        ))}
      </View>
      {sessions.length > shown && (
        <Button
          variant="bare"
          label={t('history.more')}
          onPress={() => setShown(shown + SESSIONS_PER_PAGE)}
        />
      )}
      {subject && <SessionSheet key={opening} {...subject} {...sheet} />}
    </Section>
  );
}
