import { field } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { QuickLog } from '@/features/reading/history/QuickLog';
import { SessionList } from '@/features/reading/history/SessionList';
import { SessionSheet, type SessionSubject } from '@/features/reading/history/SessionSheet';
import { useEditor } from '@/features/reading/useEditor';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useCount } from '@/state/records';

interface Params {
  /** Shows one day's sessions only. */
  date?: string;
}

export function ReadingHistoryScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('reading');
  const { formatDate } = useFormat();
  const [picking, setPicking] = useState(false);
  const { subject, opening, sheet, open } = useEditor<SessionSubject>();
  const isLocked = useIsLocked();
  const count = useCount('readingSession');
  const date = field.calendarDate.safeParse(route.params?.date).data;
  const add = { label: t('session.add'), onPress: () => setPicking(true) };
  return (
    <Screen
      scroll={false}
      width="readable"
      header={
        <TopBar
          title={t('history.title')}
          meta={date ? formatDate(date) : t('history.count', { count })}
          onBack={navigation.goBack}
          actions={<IconButton variant="solid" icon={Plus} {...add} />}
        />
      }
    >
      {date && <QuickLog date={date} />}
      <SessionList date={date} add={add} onEdit={open} />
      <BookPickerSheet
        visible={picking}
        onClose={() => setPicking(false)}
        offers={({ id }) => !isLocked(id)}
        onPick={(book) => {
          setPicking(false);
          open({ book, date });
        }}
      />
      {subject && <SessionSheet key={opening} {...subject} {...sheet} />}
    </Screen>
  );
}
