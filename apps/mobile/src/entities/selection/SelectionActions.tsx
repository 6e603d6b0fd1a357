import { isAtHand, type BookFieldName } from '@rafta/logic/books';
import { canLend } from '@rafta/logic/bulk';
import { isMine } from '@rafta/logic/plans';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { MergeSheet } from '@/entities/merge/MergeSheet';
import { useLibrary, useLoaded } from '@/state/records';
import { makeStyles } from '@/theme';
import { ActionTile } from './ActionTile';
import { DeleteBooksSheet } from './DeleteBooksSheet';
import { FieldListSheet, FieldSheet } from './FieldSheets';
import { HandOverSheet } from './HandOverSheet';
import { MoveActions } from './MoveActions';
import { NumberingSheet } from './NumberingSheet';
import type { BulkSheetProps } from './saveBulkEdit';
import { StatusSheet } from './StatusSheet';
import { TagsSheet } from './TagsSheet';
import type { Selection } from './useSelection';

/** So that a slip after "Select all" cannot merge a library. */
const MAX_MERGED = 5;

type SheetName =
  | 'fields'
  | 'field'
  | 'tags'
  | 'more'
  | 'status'
  | 'numbering'
  | 'lend'
  | 'hand'
  | 'merge'
  | 'delete';

export interface SelectionSlots {
  LendSheet: ComponentType<BulkSheetProps>;
}

/** The footer of a screen while its books are being selected. */
export function SelectionActions({
  selection,
  LendSheet,
}: SelectionSlots & { selection: Selection }): ReactElement {
  const { books } = selection;
  const { t } = useTranslation(['selection', 'common', 'bookForm', 'book', 'owners']);
  const styles = useStyles();
  const library = useLibrary();
  const disabled = !useLoaded() || books.length === 0;
  const [open, setOpen] = useState<SheetName | null>(null);
  const [field, setField] = useState<BookFieldName>('publisher');
  if (open && disabled) setOpen(null);

  const sheet = (name: SheetName): BulkSheetProps => ({
    books,
    visible: open === name,
    onClose: () => setOpen(null),
  });
  const endSelection = (): void => selection.setIds(null);
  function editField(name: BookFieldName): void {
    setField(name);
    setOpen(name === 'tags' ? 'tags' : 'field');
  }

  const ownersOnly = !books.some(isMine) && { disabled: true, description: t('ownersOnly') };
  const handOver: MenuItem = {
    icon: UserRound,
    label: t('owners:handOver.action'),
    disabled: !books.some((book) => isMine(book) && isAtHand(book)),
    onPress: () => setOpen('hand'),
    ...ownersOnly,
  };
  const more: MenuItem[] = [
    { icon: BookOpen, label: t('book:statusLabel'), onPress: () => setOpen('status') },
    {
      icon: HandHeart,
      label: t('bookForm:field.ownership'),
      onPress: () => editField('ownership'),
      ...ownersOnly,
    },
    { icon: ListOrdered, label: t('numbering.title'), onPress: () => setOpen('numbering') },
    {
      icon: HandHelping,
      label: t('lend'),
      disabled: !books.some((book) => canLend(library, book)),
      onPress: () => setOpen('lend'),
    },
    ...(library.count('housemate') > 0 ? [handOver] : []),
    ...(books.length > 1 && books.length <= MAX_MERGED
      ? [{ icon: Merge, label: t('merge'), onPress: (): void => setOpen('merge'), ...ownersOnly }]
      : []),
    {
      icon: Trash,
      label: t('common:delete'),
      destructive: true,
      onPress: () => setOpen('delete'),
      ...ownersOnly,
    },
  ];
  return (
    <Card style={styles.bar}>
      <ActionTile
        icon={Pencil}
        label={t('common:edit')}
        disabled={disabled}
        onPress={() => setOpen('fields')}
      />
      <ActionTile
        icon={Tags}
        label={t('bookForm:field.tags')}
        disabled={disabled}
        onPress={() => setOpen('tags')}
      />
      <MoveActions selection={selection} />
      <ActionTile
        icon={Ellipsis}
        label={t('common:more')}
        disabled={disabled}
        onPress={() => setOpen('more')}
      />
      <MenuSheet
        visible={open === 'more'}
        onClose={() => setOpen(null)}
        title={t('count', { count: books.length })}
        items={more}
      />
      <FieldListSheet {...sheet('fields')} onPick={editField} />
      <FieldSheet key={field} {...sheet('field')} name={field} />
      <TagsSheet {...sheet('tags')} />
      <StatusSheet {...sheet('status')} />
      <NumberingSheet {...sheet('numbering')} />
      <LendSheet {...sheet('lend')} />
      <HandOverSheet {...sheet('hand')} />
      <MergeSheet {...sheet('merge')} onMerged={endSelection} />
      <DeleteBooksSheet {...sheet('delete')} onDeleted={endSelection} />
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 0,
    padding: space.xs,
  },
}));
