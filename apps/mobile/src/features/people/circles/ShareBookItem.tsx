import type { Book } from '@rafta/types';
import type { Circle } from '@rafta/types/endpoints/circles';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { useNavigation } from '@/lib/navigation';
import { SuspensionGate } from '../SuspensionGate';
import { QueryView } from '@/components/feedback/QueryView';
import { ShareSwitch } from './ShareSwitch';
import { useCircleName, useCircles } from './useCircles';

export function ShareBookItem({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation('circles');
  const [open, setOpen] = useState(false);
  const query = useCircles(open);
  return (
    <>
      <SettingsItem icon={UsersRound} label={t('sharing.item')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('sharing.item')} onClose={() => setOpen(false)}>
        <SuspensionGate>
          <QueryView query={query}>
            {({ circles }) => <CircleChoices book={book} circles={circles} />}
          </QueryView>
        </SuspensionGate>
      </Sheet>
    </>
  );
}

function CircleChoices({ book, circles }: { book: Book; circles: Circle[] }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const nameOf = useCircleName();
  if (circles.length === 0) {
    const action = { label: t('create.action'), onPress: () => navigate('Circles') };
    return (
      <EmptyState
        icon={UsersRound}
        title={t('emptyTitle')}
        message={t('emptyText')}
        action={action}
      />
    );
  }
  return (
    <SettingsGroup note={t('sharing.text')}>
      {circles.map((circle) =>
        book.shelfId && circle.sharedByMe.shelf.includes(book.shelfId) ? (
          <SettingsItem
            key={circle.id}
            label={nameOf(circle)}
            description={t('sharing.byShelf')}
            onPress={() => navigate('CircleSharing', { circleId: circle.id })}
          />
        ) : (
          <ShareSwitch
            key={circle.id}
            circle={circle}
            kind="book"
            itemId={book.id}
            label={nameOf(circle)}
            description={t('members', { count: circle.members.length })}
          />
        ),
      )}
    </SettingsGroup>
  );
}
