import { latestFirst, loggedDays, readingLog } from '@rafta/logic/reading';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/layout/Section';
import { useNavigation } from '@/lib/navigation';
import { SessionRow } from '../history/SessionRow';
import { SessionSheet, type SessionSubject } from '../history/SessionSheet';
import { useEditor } from '../useEditor';
import { useReading } from '../useReading';

const MAX_SHOWN = 4;

export function RecentSessions(): ReactElement | null {
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  const { library, today } = useReading();
  const { subject, opening, sheet, open } = useEditor<SessionSubject>();
  const log = readingLog(library, today.zone);
  const sessions = useMemo(
    () =>
      loggedDays(log)
        .filter((logged) => logged.sessions.length > 0)
        .slice(0, MAX_SHOWN)
        .flatMap((logged) => latestFirst(logged.sessions))
        .slice(0, MAX_SHOWN),
    [log],
  );
  if (sessions.length === 0) return null;
  return (
    <Section
      title={t('history.recent')}
      action={{ label: t('history.all'), onPress: () => navigation.navigate('ReadingHistory') }}
    >
      <View>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} onEdit={open} />
        ))}
      </View>
      {subject && <SessionSheet key={opening} {...subject} {...sheet} />}
    </Section>
  );
}
