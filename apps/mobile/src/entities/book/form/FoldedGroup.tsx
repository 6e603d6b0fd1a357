import {
  BOOK_FIELDS,
  parseBookField,
  type BookFieldName,
  type FieldGroup,
} from '@rafta/logic/books';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { useDetailText } from '../useDetailText';
import type { BookForm } from './useBookForm';

interface Props {
  form: BookForm;
  group: FieldGroup;
  names: readonly BookFieldName[];
  /** It opens when this becomes true, and can be closed again. */
  hasDoubt: boolean;
  children: ReactNode;
}

/** A part of the form that shows only a summary until it is opened, or holds an error. */
export function FoldedGroup({ form, group, names, hasDoubt, children }: Props): ReactElement {
  const { t } = useTranslation('bookForm');
  const { size } = useTheme();
  const styles = useStyles();
  const detailText = useDetailText();
  const { errors } = useFormState(form);
  const inputs = useWatch({ control: form.control, name: names });
  const [isOpen, setIsOpen] = useState(false);
  const [hadDoubt, setHadDoubt] = useState(false);
  if (hasDoubt !== hadDoubt) {
    setHadDoubt(hasDoubt);
    if (hasDoubt) setIsOpen(true);
  }
  if (!isOpen && names.some((name) => errors[name])) setIsOpen(true);

  const summary = names
    .map((name, index) => {
      const text = detailText(parseBookField(name, inputs[index] ?? null).set ?? {}, name);
      return text && BOOK_FIELDS[name].type === 'flag' ? t(`field.${name}`) : text;
    })
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.group}>
      <Tappable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.words}>
          <Text variant="bodyStrong">{t(`group.${group}.title`)}</Text>
          {!isOpen && (
            <Text variant="small" tone={summary ? 'accent' : 'muted'} numberOfLines={1}>
              {summary || t(`group.${group}.holds`)}
            </Text>
          )}
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={size.iconMedium} />
      </Tappable>
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  group: { borderTopWidth: size.border, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
  fields: { gap: space.lg, paddingBottom: space.section },
}));
