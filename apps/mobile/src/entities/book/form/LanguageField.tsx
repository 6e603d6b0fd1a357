import { sortByText } from '@rafta/logic/text';
import { APP_LANGUAGES } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { ChipGroup } from '@/components/controls/ChipRow';
import { LANGUAGE_CODES, useBookNames } from '../useBookNames';
import type { PickerProps } from './useBookForm';

export function LanguageField({
  label,
  value,
  onChange,
}: PickerProps<string | null>): ReactElement {
  const { t } = useTranslation('bookForm');
  const { languageName } = useBookNames();
  const [choosing, setChoosing] = useState(false);
  const shortlist = new Set<string>(value ? [...APP_LANGUAGES, value] : APP_LANGUAGES);
  return (
    <ChipGroup label={label}>
      {[...shortlist].map((code) => (
        <Chip
          key={code}
          label={languageName(code)}
          selected={code === value}
          onPress={() => onChange(code === value ? null : code)}
        />
      ))}
      <Chip label={t('otherLanguage')} onPress={() => setChoosing(true)} />
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={label}
        items={sortByText(LANGUAGE_CODES, languageName).map((code) => ({
          label: languageName(code),
          selected: code === value,
          onPress: () => onChange(code),
        }))}
      />
    </ChipGroup>
  );
}
