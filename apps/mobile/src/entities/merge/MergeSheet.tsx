import { areLentApart, bestToKeep, mergeBooks, notesOfMerge } from '@rafta/logic/copies';
import { isMine } from '@rafta/logic/plans';
import type { Revision } from '@rafta/logic/undo';
import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/sheets/Sheet';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { usePdfCount } from '@/entities/book/bookPdf';
import { holdRedraws, useLibrary } from '@/state/records';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';
import { CopyRow } from './CopyRow';
import { useMergeOptions } from './useMergeOptions';

interface Props {
  books: readonly Book[];
  visible: boolean;
  onClose: () => void;
  onMerged?: () => void;
}

export function MergeSheet({ books, onMerged, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('merge');
  const library = useLibrary();
  const options = useMergeOptions();
  const [chosenId, setChosenId] = useState<string>();
  const copies = sheet.visible ? books : [];
  const housemates = copies.length - copies.filter(isMine).length;
  const chosen = copies.find(({ id }) => id === chosenId && housemates === 0);
  const keptId = (chosen ?? bestToKeep(library, copies))?.id ?? '';
  const otherIds = copies.map(({ id }) => id).filter((id) => id !== keptId);
  const isLentApart = areLentApart(library, copies);
  const notes = isLentApart ? [] : notesOfMerge(library, keptId, otherIds, options);
  const pdfs = usePdfCount(copies.map(({ id }) => id));
  const hasSeveralPdfs = pdfs !== undefined && pdfs > 1;

  async function merge(): Promise<void> {
    const revisions: Revision[] = [];
    const redraw = holdRedraws();
    const merged = [keptId];
    for (const id of otherIds) {
      if (!(await save((now) => mergeBooks(now, keptId, id, options), revisions))) break;
      merged.push(id);
    }
    if (merged.length === copies.length) {
      sheet.onClose();
      onMerged?.();
    }
    redraw();
    offerUndo(t('done', { count: merged.length }), revisions);
  }

  return (
    <Sheet
      {...sheet}
      title={t('title')}
      message={t('message')}
      onHidden={() => setChosenId(undefined)}
      footer={
        <BusyButton
          label={t('confirm')}
          disabled={
            isLentApart ||
            housemates > 1 ||
            pdfs === undefined ||
            hasSeveralPdfs ||
            otherIds.length === 0
          }
          onPress={merge}
        />
      }
    >
      {housemates === 1 && <Notice message={t('housemateStays')} />}
      {housemates > 1 && <Notice tone="warning" message={t('notOwn')} />}
      {isLentApart && <Notice tone="warning" message={t('lentApart')} />}
      {hasSeveralPdfs && <Notice tone="warning" message={t('twoPdfs')} />}
      <View>
        {copies.map((book) => (
          <CopyRow
            key={book.id}
            book={book}
            selected={book.id === keptId}
            onPress={() => setChosenId(book.id)}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <Card>
          <Caption>{t('keptAsNotes', { count: notes.length })}</Caption>
          {notes.map((text) => (
            <Text key={text} variant="small" numberOfLines={12}>
              {text}
            </Text>
          ))}
        </Card>
      )}
    </Sheet>
  );
}
