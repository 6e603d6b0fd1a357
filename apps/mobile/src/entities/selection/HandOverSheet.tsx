import { isAtHand } from '@rafta/logic/books';
import { handTo } from '@rafta/logic/bulk';
import { isMine } from '@rafta/logic/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useHousemateItems } from '@/entities/owner/useHousemateItems';
import { NotOwnNotice } from './NotOwnNotice';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

/** Asks to whom, and then once more, since only the new owner can reverse it. */
export function HandOverSheet({ books, ...sheet }: BulkSheetProps): ReactElement {
  const { t } = useTranslation('owners');
  const [receiverId, setReceiverId] = useState<string>();
  const count = books.filter((book) => isMine(book) && isAtHand(book)).length;
  const housemates = useHousemateItems(count);
  const receiver = housemates.find(({ id }) => id === receiverId);
  const name = receiver?.label;
  const close = (): void => setReceiverId(undefined);

  async function confirm(): Promise<void> {
    if (receiver && (await saveBulkEdit(books, handTo(receiver.id), { outcome: 'handed' })))
      close();
  }

  return (
    <>
      <MenuSheet
        {...sheet}
        title={t('handOver.action')}
        items={housemates.map((item) => ({ ...item, onPress: () => setReceiverId(item.id) }))}
      />
      <ConfirmSheet
        visible={receiver !== undefined}
        onClose={close}
        title={t('handOver.title', { count, name })}
        message={t('handOver.message', { name })}
        confirmLabel={t('handOver.confirm')}
        onConfirm={confirm}
      >
        <NotOwnNotice books={books.filter(({ ownerId }) => ownerId !== receiverId)} />
      </ConfirmSheet>
    </>
  );
}
