import type { Field } from '@rafta/formats/importing';
import { isBookColumn } from '@rafta/logic/books';
import { useTranslation } from 'react-i18next';
import { en } from '@/entities/strings/bookForm';

const hasColumnName = (name: string): name is keyof typeof en.column => name in en.column;

export function useFieldName(): (field: Field | null) => string {
  const { t } = useTranslation(['importing', 'bookForm']);
  return (field) => {
    if (!field) return t('columns.none');
    if (!isBookColumn(field)) return t(`fields.${field}`);
    return hasColumnName(field) ? t(`bookForm:column.${field}`) : t(`bookForm:field.${field}`);
  };
}
