import {
  BOOK_FIELDS,
  isSuggestingField,
  listText,
  parseBookField,
  typedList,
  type FieldType,
  type PickedType,
  type TypedFieldName,
} from '@rafta/logic/books';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, type FieldProps } from '@/components/forms/Field';
import { en } from '@/entities/strings/bookForm';
import { useLanguage } from '@/i18n';
import { formatAmount } from '@/i18n/formatPrice';
import { Suggestions } from './Suggestions';
import type { PickerProps } from './useBookForm';

const KEYBOARDS: Record<Exclude<FieldType, PickedType>, Partial<FieldProps>> = {
  text: { autoCapitalize: 'words' },
  paragraph: { autoCapitalize: 'sentences', autoCorrect: true, multiline: true },
  names: { autoCapitalize: 'words' },
  tags: { autoCapitalize: 'none' },
  // A number pad has no X, which ends one ISBN-10 in eleven, and cannot type "1317 H." or "$".
  isbn: { autoCapitalize: 'characters', keyboardType: 'numbers-and-punctuation' },
  year: { autoCapitalize: 'characters', keyboardType: 'numbers-and-punctuation' },
  pages: { autoCapitalize: 'none', keyboardType: 'numbers-and-punctuation' },
  money: { autoCapitalize: 'characters', keyboardType: 'numbers-and-punctuation' },
};

const hasHint = (name: string): name is keyof typeof en.hint => name in en.hint;

export type TextInputOptions = Pick<
  FieldProps,
  'ref' | 'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

interface Props extends PickerProps<string>, TextInputOptions {
  name: TypedFieldName;
}

export function BookTextField({ name, value, onChange, ...input }: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const language = useLanguage();
  const [lastTyped, setLastTyped] = useState<string>();
  const { type } = BOOK_FIELDS[name];
  const isList = type === 'names' || type === 'tags';
  const items = isList ? typedList(value) : [value];

  function hint(): string | undefined {
    const money = type === 'money' ? parseBookField(name, value).set : undefined;
    if (!money?.currency) return hasHint(name) ? t(`hint.${name}`) : undefined;
    return t('readAs', { amount: formatAmount(money.price ?? 0, language), code: money.currency });
  }

  return (
    <View>
      <Field
        value={value}
        onChangeText={(text) => {
          setLastTyped(text);
          onChange(text);
        }}
        hint={hint()}
        autoCorrect={false}
        autoComplete="off"
        {...KEYBOARDS[type]}
        {...input}
      />
      {lastTyped === value && isSuggestingField(name) && (
        <Suggestions
          name={name}
          typed={items.at(-1) ?? ''}
          onPick={(picked) => onChange(isList ? listText([...items.slice(0, -1), picked]) : picked)}
        />
      )}
    </View>
  );
}
