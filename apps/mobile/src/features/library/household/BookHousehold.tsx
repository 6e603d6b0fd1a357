import { isAtHand } from '@rafta/logic/books';
import { isMine } from '@rafta/logic/plans';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useHasHousemates, useOwnerName } from '@/entities/owner/useOwnerName';
import { HandOverSheet } from '@/entities/selection/HandOverSheet';
import { save } from '@/state/save';
import { saveWithUndo } from '@/state/undo';

/** Whose a book is, and what the household sees of it. One that was never owned is always private. */
export function BookHousehold({ book }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('owners');
  const nameOf = useOwnerName();
  const [handing, setHanding] = useState(false);
  if (!useHasHousemates() || book.ownership === 'neverOwned') return null;

  const target = { entity: 'book', entityId: book.id } as const;
  const hide = (onlyMe: boolean): Promise<boolean> =>
    saveWithUndo(t(onlyMe ? 'hidden' : 'unhidden'), () => [{ ...target, set: { onlyMe } }]);
  const showReading = (showsReading: boolean): Promise<boolean> =>
    save(() => [{ ...target, set: { showsReading } }]);
  const canHand = isMine(book) && isAtHand(book);
  return (
    <>
      <SettingsGroup title={t('household')}>
        <SettingsItem
          icon={UserRound}
          label={t('owner')}
          value={nameOf(book.ownerId)}
          onPress={canHand ? () => setHanding(true) : undefined}
        />
        {book.readBy.map((id) => (
          <SettingsItem
            key={id}
            icon={BookOpen}
            tone="reading"
            label={t('readBy', { name: nameOf(id) })}
          />
        ))}
        {book.status === 'reading' && !book.onlyMe && (
          <SettingsItem
            icon={Eye}
            label={t('showReading')}
            description={t('showReadingHint')}
            toggle={{ checked: book.showsReading, onChange: showReading }}
          />
        )}
        {isMine(book) && (
          <SettingsItem
            icon={EyeOff}
            label={t('onlyMe')}
            description={t('onlyMeHint')}
            toggle={{ checked: book.onlyMe, onChange: hide }}
          />
        )}
      </SettingsGroup>
      <HandOverSheet books={[book]} visible={handing} onClose={() => setHanding(false)} />
    </>
  );
}
