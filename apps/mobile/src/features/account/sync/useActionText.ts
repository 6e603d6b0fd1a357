import { BOOK_FIELDS, type BookFieldName } from '@rafta/logic/books';
import { locateShelf } from '@rafta/logic/shelving';
import type { RefusedAction } from '@rafta/logic/sync';
import {
  kindOf,
  type BookStatus,
  type FieldValues,
  type RoomObjectType,
  WritableEntity,
} from '@rafta/types';
import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFieldValueText } from '@/entities/book/useDetailText';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { shelfPath } from '@/entities/shelf/placeNames';
import { useFormat } from '@/i18n/useFormat';
import { useLibrary } from '@/state/records';
import { en } from '../strings/refusals';

/** The fields outside the table of a book's that mean something to a reader. */
type NamedField = keyof typeof en.field;

const isNamedField = (name: string): name is NamedField => name in en.field;
const isBookField = (name: string): name is BookFieldName => name in BOOK_FIELDS;

/** "Move Huzur to Salon › Pencere yanı › Raf 2", "Add a note in Huzur". */
export function useActionTitle(): (action: RefusedAction) => string {
  const { t } = useTranslation(['refusals', 'sync']);
  const { t: shelf } = useTranslation('shelf');
  const library = useLibrary();

  function nameOf({ change: { entity, entityId, set }, fields, book }: RefusedAction): string {
    if (entity in en.subject) {
      const title = book?.title ?? t('deletedBook');
      return t(`subject.${entity as keyof typeof en.subject}`, { title });
    }
    const place = entity === 'shelf' ? locateShelf(library, entityId) : null;
    if (place) return shelfPath(shelf, place);
    const { title, name, label, url, type } = { ...set, ...fields };
    if (type) return t(`object.${type as RoomObjectType}`);
    const unnamed =
      entity === 'book' ? t('deletedBook') : t(`sync:entity.${entity as WritableEntity}`);
    return String(title || name || label || url || unnamed);
  }

  return (action) => {
    const name = nameOf(action);
    const shelfId = action.change.set?.shelfId as string | null | undefined;
    if (action.verb !== 'move' || shelfId === undefined) return t(`verb.${action.verb}`, { name });
    const place = locateShelf(library, shelfId);
    if (shelfId !== null && !place) return t('verb.move', { name });
    return t('moveTo', { name, place: shelfPath(shelf, place) });
  };
}

function useValueText(): (values: FieldValues, name: NamedField | BookFieldName) => string {
  const { t } = useTranslation(['refusals', 'book', 'common']);
  const { t: shelf } = useTranslation('shelf');
  const { formatDateTime, formatNumber, formatPartialDate, formatTimeSpent } = useFormat();
  const library = useLibrary();
  const detailText = useFieldValueText();
  const ownerName = useOwnerName();
  const feelingName = useFeelingName();

  return (values, name) => {
    const value = values[name];
    const text = String(value ?? '');
    if (text === '') return t('none');
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (isBookField(name)) return detailText(values, name) || text;
    switch (name) {
      case 'shelfId':
        return shelfPath(shelf, locateShelf(library, text));
      case 'ownerId':
        return ownerName(text);
      case 'status':
        return t(`book:status.${text as BookStatus}`);
      case 'coverUrl':
        return t('newPicture');
      case 'feeling':
        return feelingName(text);
      case 'stars':
        return t('common:stars', { value });
      case 'seconds':
        return formatTimeSpent(Number(value));
      case 'dailyMinutes':
        return formatTimeSpent(Number(value) * 60);
      case 'startedAt':
        return formatDateTime(text);
      case 'lentAt':
      case 'dueAt':
      case 'returnedAt':
      case 'startedOn':
      case 'finishedOn':
      case 'gaveUpOn':
      case 'from':
      case 'date':
        return formatPartialDate(text);
      default:
        return typeof value === 'number' ? formatNumber(value) : text;
    }
  };
}

/** What the reader entered, a line each: "Publisher: İletişim". A note's text is left out. */
export function useActionValues(): (action: RefusedAction) => string[] {
  const { t } = useTranslation(['refusals', 'bookForm']);
  const valueText = useValueText();
  return ({ change: { entity, set = {} }, verb, fields }) =>
    Object.keys(set).flatMap((name) => {
      if (!isBookField(name) && !isNamedField(name)) return [];
      // The title has said these already.
      if (verb === 'move' || entity === 'bookPhoto') return [];
      const isDefault = set[name] === '' || isEqual(set[name], kindOf(entity).defaults[name]);
      if (verb === 'add' && (isDefault || name === 'title' || name === 'name')) return [];
      const label = isBookField(name) ? t(`bookForm:field.${name}`) : t(`field.${name}`);
      return `${label}: ${valueText({ ...fields, ...set }, name)}`;
    });
}
