import {
  belongingsOf,
  daysLeft,
  purgedWith,
  replacesReview,
  trashedOwners,
  type TrashItem,
} from '@rafta/logic/trash';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useCountsText } from '@/entities/useCountsText';
import { useLibrary } from '@/state/records';
import { purgeItems, useRestore } from './actions';
import { useItemText } from './useItemText';

interface Props {
  item: TrashItem;
  now: number;
  visible: boolean;
  onClose: () => void;
}

/** One deleted item in full, with the choice to restore it or delete it for good. */
export function TrashItemSheet({ item, now, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation('trash');
  const library = useLibrary();
  const { titleOf, placeOf, kindOf } = useItemText();
  const countsText = useCountsText();
  const restore = useRestore();
  const [confirming, setConfirming] = useState(false);

  const title = titleOf(item);
  const kind = kindOf(item);
  const text = 'text' in item.row ? item.row.text : '';
  const held = belongingsOf(library, item);
  const going = countsText(purgedWith(library, item));
  const owner = trashedOwners(library, item).at(-1);
  // Another device may restore or delete it while this is open.
  const isOpen = visible && Boolean(library.hiddenRow(item.entity, item.id)?.trashedAt);

  function close(): void {
    setConfirming(false);
    onClose();
  }
  return (
    <>
      <Sheet
        visible={isOpen && !confirming}
        onClose={close}
        title={text ? kind : title}
        message={placeOf(item)}
        footer={
          <>
            <BusyButton label={t('restore.action')} onPress={() => restore(item).then(close)} />
            <Button variant="bare" label={t('purge.action')} onPress={() => setConfirming(true)} />
          </>
        }
      >
        {text !== '' && <Text selectable>{text}</Text>}
        {held.length > 0 && <Text>{t('holds', { things: countsText(held) })}</Text>}
        <Meta parts={[!text && kind, t('daysLeft', { count: daysLeft(item, now) })]} />
        {owner && <Notice message={t('restore.withOwner', { title: titleOf(owner) })} />}
        {replacesReview(library, item) && <Notice message={t('restore.swapsReview')} />}
      </Sheet>
      <ConfirmSheet
        destructive
        visible={isOpen && confirming}
        onClose={close}
        title={t('purge.title', { title })}
        message={compact([
          going ? t('purge.together', { things: going }) : t('purge.alone'),
          held.some(({ entity }) => entity === 'book') && t('purge.booksStay'),
        ]).join(' ')}
        confirmLabel={t('purge.confirm')}
        onConfirm={() => purgeItems([item]).then(close)}
      />
    </>
  );
}
