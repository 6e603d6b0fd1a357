import { useIsFocused } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useNavigation } from '@/lib/navigation';
import { draftKey, listDrafts, resumeDraft, type AnyDraft } from './drafts';

/** A book's unsaved writing. Each stays here until its editor saves or discards it. */
export function BookDrafts({ book }: BookPartProps): ReactElement | null {
  const { t } = useTranslation('writing', { keyPrefix: 'draft' });
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [drafts, setDrafts] = useState<AnyDraft[]>([]);
  useEffect(() => {
    if (isFocused) void listDrafts().then(setDrafts);
  }, [isFocused]);

  const own = drafts.filter(({ bookId }) => bookId === book.id);
  if (own.length === 0) return null;
  return (
    <SettingsGroup>
      {own.map((draft) => (
        <SettingsItem
          key={draftKey(draft)}
          icon={PenLine}
          tone="accent"
          label={t(draft.entity)}
          description={draft.values.text ? t('excerpt', { text: draft.values.text }) : undefined}
          onPress={() => resumeDraft(navigation, draft)}
        />
      ))}
    </SettingsGroup>
  );
}
