import {
  countBooksIn,
  moveFurniture,
  renameFurniture,
  siblingsOf,
  type Furniture,
} from '@rafta/logic/shelving';
import { trash } from '@rafta/logic/trash';
import { LIMITS } from '@rafta/types';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useLibrary } from '@/state/records';
import { saveEdit, saveMove, saveWithUndo } from '@/state/undo';
import { nameProblem } from '@/entities/shelf/nameProblem';

export interface Piece {
  entity: Furniture;
  id: string;
  name: string;
  onDeleted?: () => void;
}

type Step = 'menu' | 'rename' | 'delete' | null;

/** Rename, reorder and delete for a room, bookcase or shelf. Render `sheets` once in the screen. */
export function useFurnitureMenu(): { open: (piece: Piece) => void; sheets: ReactElement | null } {
  const [piece, setPiece] = useState<Piece | null>(null);
  const [step, setStep] = useState<Step>(null);
  const open = (chosen: Piece): void => {
    setPiece(chosen);
    setStep('menu');
  };
  return { open, sheets: piece && <FurnitureSheets piece={piece} step={step} onStep={setStep} /> };
}

interface Props {
  piece: Piece;
  step: Step;
  onStep: (step: Step) => void;
}

function FurnitureSheets({ piece, step, onStep }: Props): ReactElement {
  const { entity, id, name, onDeleted } = piece;
  const { t } = useTranslation(['shelf', 'library']);
  const { t: common } = useTranslation('common');
  const library = useLibrary();
  const siblings = siblingsOf(library, entity, id);
  const index = siblings.findIndex((row) => row.id === id);
  const count = countBooksIn(library, entity, id);
  const isShelf = entity === 'shelf';
  const close = (): void => onStep(null);

  async function remove(): Promise<void> {
    const message = t('library:remove.done', { name });
    if (!(await saveWithUndo(message, (current) => trash(current, entity, id)))) return;
    close();
    onDeleted?.();
  }

  const moveItem = (way: 'earlier' | 'later', to: number, icon: MenuItem['icon']): MenuItem[] => {
    const onPress = (): unknown => saveMove((current) => moveFurniture(current, entity, id, to));
    return siblings[to] ? [{ label: t(`library:${way}.${entity}`), icon, onPress }] : [];
  };
  const items: MenuItem[] = [
    { label: common('rename'), icon: Pencil, onPress: () => onStep('rename') },
    ...moveItem('earlier', index - 1, entity === 'bookcase' ? ArrowLeft : ArrowUp),
    ...moveItem('later', index + 1, entity === 'bookcase' ? ArrowRight : ArrowDown),
    {
      label: t(`library:remove.${entity}`),
      icon: Trash,
      destructive: true,
      onPress: count > 0 ? (): void => onStep('delete') : remove,
    },
  ];

  async function rename(text: string): Promise<void> {
    if (await saveEdit(() => renameFurniture(entity, id, text))) close();
  }

  return (
    <>
      <MenuSheet visible={step === 'menu'} onClose={close} title={name} items={items} />
      <PromptSheet
        visible={step === 'rename'}
        onClose={close}
        title={common('rename')}
        label={t(`name.${entity}`)}
        hint={isShelf ? t('name.shelfHint') : undefined}
        initialValue={isShelf ? library.row('shelf', id)?.label : name}
        validate={(text) => (isShelf && !text ? undefined : nameProblem(t, text))}
        onSubmit={rename}
      />
      <ConfirmSheet
        destructive
        visible={step === 'delete'}
        onClose={close}
        title={t('library:remove.title', { name })}
        message={[
          t('library:remove.books', { count }),
          t('library:remove.comeBack', { days: LIMITS.trashDays }),
        ].join(' ')}
        confirmLabel={common('delete')}
        onConfirm={remove}
      />
    </>
  );
}
