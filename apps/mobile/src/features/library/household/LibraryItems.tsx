import { sortByText } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Merge from 'lucide-react-native/icons/merge';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useHasHousemates } from '@/entities/owner/useOwnerName';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useRows } from '@/state/records';
import { save } from '@/state/save';

/** The Household screen's rows about the books themselves. */
export function LibraryItems(): ReactElement {
  const { t } = useTranslation('combine');
  const { navigate } = useNavigation();
  const isShared = useHasHousemates();
  return (
    <SettingsGroup>
      {isShared && (
        <SettingsItem
          icon={Merge}
          tone="accent"
          label={t('title')}
          description={t('hint')}
          onPress={() => navigate('Combine')}
        />
      )}
      <PrivateBooksItem />
    </SettingsGroup>
  );
}

const setHidden = ({ id }: Book, onlyMe: boolean): Promise<boolean> =>
  save(() => [{ entity: 'book', entityId: id, set: { onlyMe } }]);

/** Offered to a reader who lives alone too, so that a book can be hidden before anyone sees it. */
function PrivateBooksItem(): ReactElement {
  const { t } = useTranslation('combine', { keyPrefix: 'private' });
  const { formatNumber } = useFormat();
  const [sheet, setSheet] = useState<'list' | 'picker' | null>(null);
  const hidden = useRows('book').filter(({ onlyMe }) => onlyMe);
  return (
    <>
      <SettingsItem
        icon={EyeOff}
        label={t('title')}
        value={hidden.length > 0 ? formatNumber(hidden.length) : undefined}
        onPress={() => setSheet('list')}
      />
      <Sheet
        visible={sheet === 'list'}
        onClose={() => setSheet(null)}
        title={t('title')}
        message={t('message')}
        footer={<Button label={t('add')} onPress={() => setSheet('picker')} />}
      >
        {hidden.length > 0 && (
          <SettingsGroup>
            {sortByText(hidden, ({ title }) => title).map((book) => (
              <SettingsItem
                key={book.id}
                label={book.title}
                description={book.authors.join(', ') || undefined}
                trailing={
                  <IconButton
                    icon={X}
                    variant="bare"
                    label={t('show', { title: book.title })}
                    onPress={() => setHidden(book, false)}
                  />
                }
              />
            ))}
          </SettingsGroup>
        )}
      </Sheet>
      <BookPickerSheet
        visible={sheet === 'picker'}
        title={t('add')}
        offers={(book) => !book.ownerId && !book.onlyMe && book.ownership !== 'neverOwned'}
        onClose={() => setSheet('list')}
        onPick={(book) => {
          setSheet('list');
          void setHidden(book, true);
        }}
      />
    </>
  );
}
