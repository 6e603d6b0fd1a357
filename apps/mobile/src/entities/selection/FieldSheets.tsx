import {
  BOOK_FIELDS,
  bookFormValues,
  doubtAbout,
  fieldLines,
  fieldText,
  hasDetail,
  isAtHand,
  parseBookField,
  type BookFieldName,
  type BookFormValues,
} from '@rafta/logic/books';
import { isMixed, setField } from '@rafta/logic/bulk';
import { maySetField } from '@rafta/logic/household';
import { isMine } from '@rafta/logic/plans';
import type { Book } from '@rafta/types';
import { groupBy, isEqual, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipRow';
import { Notice } from '@/components/feedback/Notice';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { BookFieldEditor } from '@/entities/book/form/BookFieldEditor';
import { useIsSettled } from '@/entities/book/form/DoubtNotice';
import { useFieldValueText } from '@/entities/book/useDetailText';
import { useLentIds } from '@/entities/loan/useLentIds';
import { useToday } from '@/state/today';
import { NotOwnNotice } from './NotOwnNotice';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

type Input = BookFormValues[BookFieldName];

const BLANK = bookFormValues();
const MAX_VALUES_OFFERED = 6;
/** As in the form, but with what books rarely share at the end. */
const FIELD_ORDER = sortBy(
  fieldLines('form').flatMap(({ names }) => names.map((name) => ({ name }))),
  [({ name }): number => Number(name === 'title' || name === 'isbn')],
).map(({ name }) => name);

export function FieldListSheet({
  books,
  onPick,
  ...sheet
}: BulkSheetProps & { onPick: (name: BookFieldName) => void }): ReactElement {
  const { t } = useTranslation(['selection', 'bookForm']);
  const valueText = useFieldValueText();
  const names = FIELD_ORDER.filter(
    (name) => sheet.visible && !(BOOK_FIELDS[name].onceGone && books.every(isAtHand)),
  );
  return (
    <Sheet {...sheet} title={t('edit', { count: books.length })}>
      <SettingsGroup>
        {names.map((name) => (
          <SettingsItem
            key={name}
            label={t(`bookForm:field.${name}`)}
            value={isMixed(books, name) ? t('mixed') : valueText(books[0] ?? {}, name) || undefined}
            onPress={() => onPick(name)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}

export function FieldSheet({
  books,
  name,
  ...sheet
}: BulkSheetProps & { name: BookFieldName }): ReactElement {
  const { t } = useTranslation(['selection', 'bookForm', 'common']);
  const today = useToday();
  const lentIds = useLentIds();
  const [draft, setDraft] = useState<{ value: Input; error?: string }>();
  const isSettled = useIsSettled(draft);

  const { type } = BOOK_FIELDS[name];
  const mixed = sheet.visible && isMixed(books, name);
  const unset = type === 'choice' ? null : BLANK[name];
  const held = mixed ? unset : bookFormValues(books[0])[name];
  const value = draft ? draft.value : held;
  const { set, error } = parseBookField(name, value);
  // An empty box over differing values must not wipe them: clearing has its own button.
  const isUnset = mixed && type !== 'flag' && set !== undefined && fieldText(set, name) === '';
  const canSave = draft !== undefined && !isUnset;
  const canClear =
    type !== 'flag' &&
    !parseBookField(name, unset).error &&
    books.some((book) => hasDetail(book, name));
  const doubt = draft && isSettled && set && doubtAbout(set, today.date);
  const isParting = set?.ownership && !isAtHand({ ownership: set.ownership });
  const loans = isParting ? books.filter((book) => isMine(book) && lentIds.has(book.id)).length : 0;

  async function apply(input: Input): Promise<void> {
    const parsed = parseBookField(name, input).set;
    if (!parsed) setDraft({ value, error });
    else if (await saveBulkEdit(books, setField(parsed, today))) sheet.onClose();
  }
  const change = (next: Input): void => setDraft({ value: next });

  return (
    <Sheet
      {...sheet}
      title={t('edit', { count: books.length })}
      dirty={type !== 'choice' && type !== 'flag' && !isEqual(value, held)}
      onHidden={() => setDraft(undefined)}
      footer={
        <>
          <BusyButton label={t('common:save')} disabled={!canSave} onPress={() => apply(value)} />
          {canClear && (
            <BusyButton variant="bare" label={t('clear')} onPress={() => apply(unset)} />
          )}
        </>
      }
    >
      {type === 'flag' ? (
        <ChipGroup label={t(`bookForm:field.${name}`)}>
          {[true, false].map((flag) => (
            <Chip
              key={String(flag)}
              label={t(flag ? 'bookForm:yes' : 'no')}
              selected={value === flag && (!mixed || draft !== undefined)}
              onPress={() => change(flag)}
            />
          ))}
        </ChipGroup>
      ) : (
        <BookFieldEditor
          autoFocus
          name={name}
          value={value}
          onChange={change}
          errorCode={draft?.error}
          onSubmitEditing={() => canSave && type !== 'paragraph' && apply(value)}
        />
      )}
      {mixed && <HeldValues books={books} name={name} onPick={change} />}
      {doubt && (
        <Notice
          tone="warning"
          message={t(`bookForm:doubt.${doubt}`, { year: String(value), page: 0 })}
        />
      )}
      {books.some((book) => !maySetField(book, name)) && <NotOwnNotice books={books} />}
      {loans > 0 && <Notice tone="warning" message={t('loansEnd', { count: loans })} />}
    </Sheet>
  );
}

interface HeldValuesProps {
  books: readonly Book[];
  name: BookFieldName;
  onPick: (value: Input) => void;
}

/** The commonest of the differing values, since the right one is usually among them. */
function HeldValues({ books, name, onPick }: HeldValuesProps): ReactElement {
  const { t } = useTranslation('selection');
  const valueText = useFieldValueText();
  const filled = books.filter((book) => fieldText(book, name) !== '');
  const groups = Object.values(groupBy(filled, (book) => `=${fieldText(book, name)}`))
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_VALUES_OFFERED);
  return (
    <ChipGroup label={t('mixedNow')}>
      {groups.map((group, index) => (
        <Chip
          key={index}
          label={valueText(group[0] ?? {}, name)}
          count={group.length}
          onPress={() => onPick(bookFormValues(group[0])[name])}
        />
      ))}
    </ChipGroup>
  );
}
