import { isMine } from '@rafta/logic/plans';
import {
  countBooksIn,
  createBackRow,
  locateRowsIn,
  locateShelf,
  moveFurniture,
  renameFurniture,
  siblingsOf,
  tierOf,
  trashFurniture,
  type Furniture,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { LIMITS } from '@rafta/types';
import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Layers2 from 'lucide-react-native/icons/layers-2';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useLibrary } from '@/state/records';
import { saveEdit, saveMove, saveWithUndo } from '@/state/undo';
import { nameProblem } from '@/entities/shelf/nameProblem';
import { NOUNS } from '@/entities/shelf/placeNames';
import { destinationsOf, RelocateSheet, SwapShelfSheet } from './RelocateSheets';
import { useArrangingItems } from './useArrangingItems';

export interface Piece {
  entity: Furniture;
  id: string;
  name: string;
  onDeleted?: () => void;
}

type Step = 'menu' | 'rename' | 'relocate' | 'swap' | 'delete' | null;

function nounOf(library: Library, { entity, id }: Piece): Furniture | 'backRow' | 'pile' | 'box' {
  if (entity === 'bookcase') return NOUNS[library.row(entity, id)?.kind ?? 'shelves'];
  return locateShelf(library, id)?.kind === 'backRow' ? 'backRow' : entity;
}

/** Rename, move and delete for a room, bookcase or shelf. Render `sheets` once in the screen. */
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
  const { t } = useTranslation(['shelf', 'library', 'furniture']);
  const { t: common } = useTranslation('common');
  const library = useLibrary();
  const arrangingItems = useArrangingItems(piece);
  const siblings = siblingsOf(library, entity, id);
  const index = siblings.findIndex((row) => row.id === id);
  const count = countBooksIn(library, entity, id);
  const isShared = library.count('housemate') > 0;
  const isShelf = entity === 'shelf';
  const noun = nounOf(library, piece);
  const tier = isShelf ? tierOf(library, id) : undefined;
  const close = (): void => onStep(null);

  async function remove(): Promise<void> {
    const message = t('library:remove.done', { name });
    if (!(await saveWithUndo(message, (current) => trashFurniture(current, entity, id)))) return;
    close();
    onDeleted?.();
  }

  const moveItem = (way: 'earlier' | 'later', to: number, icon: MenuItem['icon']): MenuItem[] => {
    const onPress = (): unknown => saveMove((current) => moveFurniture(current, entity, id, to));
    return siblings[to] ? [{ label: t(`library:${way}.${entity}`), icon, onPress }] : [];
  };
  const itemIf = (isOffered: boolean, item: MenuItem): MenuItem[] => (isOffered ? [item] : []);
  const items: MenuItem[] = [
    ...itemIf(noun !== 'backRow', {
      label: common('rename'),
      icon: Pencil,
      onPress: () => onStep('rename'),
    }),
    ...moveItem('earlier', index - 1, entity === 'bookcase' ? ArrowLeft : ArrowUp),
    ...moveItem('later', index + 1, entity === 'bookcase' ? ArrowRight : ArrowDown),
    ...itemIf(destinationsOf(library, entity, id).length > 0, {
      label: t(isShelf ? 'furniture:toBookcase' : 'furniture:toRoom'),
      icon: isShelf ? LibraryBig : DoorOpen,
      onPress: () => onStep('relocate'),
    }),
    ...itemIf(tier !== undefined && library.count('shelf') > 1, {
      label: t('furniture:swap'),
      icon: ArrowUpDown,
      onPress: () => onStep('swap'),
    }),
    ...itemIf(tier !== undefined && !tier.back, {
      label: t('furniture:addBackRow'),
      icon: Layers2,
      onPress: () =>
        saveWithUndo(t('furniture:backRowAdded'), (current) => createBackRow(current, id)),
    }),
    ...arrangingItems,
    {
      label: t(`library:remove.${noun}`),
      icon: Trash,
      destructive: true,
      // What looks empty may hold books that a housemate has hidden.
      onPress: count > 0 || isShared ? (): void => onStep('delete') : remove,
    },
  ];

  async function rename(text: string): Promise<void> {
    if (await saveEdit(() => renameFurniture(entity, id, text))) close();
  }

  return (
    <>
      <MenuSheet visible={step === 'menu'} onClose={close} title={name} items={items} />
      <RelocateSheet piece={piece} visible={step === 'relocate'} onClose={close} />
      <SwapShelfSheet piece={piece} visible={step === 'swap'} onClose={close} />
      <PromptSheet
        visible={step === 'rename'}
        onClose={close}
        title={common('rename')}
        label={t(`name.${noun === 'backRow' ? 'shelf' : noun}`)}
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
        message={
          count > 0
            ? [
                t('library:remove.books', { count }),
                t('library:remove.comeBack', { days: LIMITS.trashDays }),
              ].join(' ')
            : undefined
        }
        confirmLabel={common('delete')}
        onConfirm={remove}
      >
        {isShared && <HouseholdWarning piece={piece} />}
      </ConfirmSheet>
    </>
  );
}

function HouseholdWarning({ piece }: { piece: Piece }): ReactElement {
  const { t } = useTranslation('owners');
  const library = useLibrary();
  const count = locateRowsIn(library, piece)
    .flatMap(({ shelf }) => library.children('book', shelf.id))
    .filter((book) => !isMine(book)).length;
  const lines = compact([t('goesForAll'), count > 0 && t('standingHere', { count })]);
  return <Notice tone="warning" message={lines.join(' ')} />;
}
