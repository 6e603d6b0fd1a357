import { createSavedFilter, isSameFilter, savedFilters } from '@rafta/logic/books';
import { newId } from '@rafta/logic/ids';
import { trash } from '@rafta/logic/trash';
import { fold } from '@rafta/logic/text';
import { RECORD_KINDS } from '@rafta/types';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useLibrary } from '@/state/records';
import { saveEdit, saveWithUndo } from '@/state/undo';
import { ActiveFilters } from './ActiveFilters';
import { useBookView } from './bookView';

const MAX_NAME_LENGTH = RECORD_KINDS.savedFilter.schema.shape.name.maxLength ?? Infinity;

/** The reader's saved filters, above the filters that are on. */
export function SavedFilters(): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const [{ filter }, change] = useBookView();
  const [sheet, setSheet] = useState<'name' | 'menu' | null>(null);
  const library = useLibrary();
  const saved = useMemo(() => savedFilters(library), [library]);
  const current = saved.find((each) => isSameFilter(each.filter, filter));
  const close = (): void => setSheet(null);

  function nameProblem(name: string): string | undefined {
    if (!name) return t('saved.nameMissing');
    if (name.length > MAX_NAME_LENGTH) return t('saved.nameTooLong');
    const isTaken = saved.some((each) => each !== current && fold(each.name) === fold(name));
    return isTaken ? t('saved.nameTaken') : undefined;
  }

  async function saveName(name: string): Promise<void> {
    const saving = current
      ? saveEdit(() => [{ entity: 'savedFilter', entityId: current.id, set: { name } }])
      : saveWithUndo(t('saved.done'), () => createSavedFilter({ id: newId(), name, filter }));
    if (await saving) close();
  }

  const remove = (): unknown =>
    current && saveWithUndo(t('saved.deleted'), (now) => trash(now, 'savedFilter', current.id));

  return (
    <>
      {saved.length > 0 && (
        <ChipRow label={t('saved.heading')}>
          {saved.map((each) => (
            <Chip
              key={each.id}
              icon={Bookmark}
              label={each.name}
              selected={each === current}
              onPress={() => change({ filter: each === current ? {} : each.filter })}
            />
          ))}
        </ChipRow>
      )}
      <ActiveFilters filter={filter} onChange={(next) => change({ filter: next })} except="status">
        {current ? (
          <Chip icon={Pencil} label={t('common:edit')} onPress={() => setSheet('menu')} />
        ) : (
          <Chip icon={BookmarkPlus} label={t('saved.save')} onPress={() => setSheet('name')} />
        )}
      </ActiveFilters>
      <MenuSheet
        visible={sheet === 'menu'}
        onClose={close}
        title={current?.name ?? t('saved.heading')}
        items={[
          { icon: Pencil, label: t('common:rename'), onPress: () => setSheet('name') },
          { icon: Trash, label: t('common:delete'), destructive: true, onPress: remove },
        ]}
      />
      <PromptSheet
        visible={sheet === 'name'}
        onClose={close}
        title={t('saved.nameTitle')}
        label={t('saved.name')}
        limit={MAX_NAME_LENGTH}
        initialValue={current?.name}
        validate={nameProblem}
        onSubmit={saveName}
      />
    </>
  );
}
