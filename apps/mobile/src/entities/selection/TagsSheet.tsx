import { countValues, parseBookField } from '@rafta/logic/books';
import { changeTags } from '@rafta/logic/bulk';
import { xor } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipRow';
import { Sheet } from '@/components/sheets/Sheet';
import { BookTextField } from '@/entities/book/form/BookTextField';
import { useLibrary } from '@/state/records';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

const TAGS_PER_PAGE = 30;
const UNTOUCHED = { typed: '', removed: [] as string[], limit: TAGS_PER_PAGE };

export function TagsSheet({ books, ...sheet }: BulkSheetProps): ReactElement {
  const { t } = useTranslation(['selection', 'bookForm', 'common']);
  const library = useLibrary();
  const [draft, setDraft] = useState(UNTOUCHED);
  const { typed, removed, limit } = draft;
  const { set, error } = parseBookField('tags', typed);
  const added = set?.tags ?? [];
  const held = [...countValues(library, sheet.visible ? books : [], 'tag')].sort(
    ([, a], [, b]) => b - a,
  );

  async function apply(adding: string[], removing: string[]): Promise<void> {
    if (await saveBulkEdit(books, changeTags(adding, removing))) sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('tags.title', { count: books.length })}
      dirty={typed !== ''}
      onHidden={() => setDraft(UNTOUCHED)}
      footer={
        <>
          <BusyButton
            label={t('common:save')}
            disabled={Boolean(error) || added.length + removed.length === 0}
            onPress={() => apply(added, removed)}
          />
          {held.length > 1 && (
            <BusyButton
              variant="bare"
              label={t('tags.clear')}
              onPress={() =>
                apply(
                  [],
                  held.map(([tag]) => tag),
                )
              }
            />
          )}
        </>
      }
    >
      <BookTextField
        name="tags"
        label={t('tags.add')}
        value={typed}
        error={
          error && t(error === 'too_big' ? 'bookForm:error.tooLong' : 'bookForm:error.unsavable')
        }
        onChange={(text) => setDraft({ ...draft, typed: text })}
      />
      {held.length > 0 && (
        <ChipGroup label={t('tags.remove')}>
          {held.slice(0, limit).map(([tag, count]) => (
            <Chip
              key={tag}
              role="checkbox"
              tone="danger"
              icon={X}
              label={tag}
              count={count}
              selected={removed.includes(tag)}
              onPress={() => setDraft({ ...draft, removed: xor(removed, [tag]) })}
            />
          ))}
          {held.length > limit && (
            <Chip
              label={t('common:showMore')}
              onPress={() => setDraft({ ...draft, limit: limit * 2 })}
            />
          )}
        </ChipGroup>
      )}
    </Sheet>
  );
}
