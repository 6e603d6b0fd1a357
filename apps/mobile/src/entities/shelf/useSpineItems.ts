import type { Revision } from '@rafta/logic/undo';
import { spineKeyOf, type Book, type Edit } from '@rafta/types';
import { chunk } from 'es-toolkit';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import { prepareCoverUndo } from '@/entities/cover/saveCover';
import { dropWaitingCover } from '@/entities/cover/waitingCovers';
import { i18n } from '@/i18n';
import { useIsLocked } from '@/state/plan';
import { EDITS_PER_SAVE, save } from '@/state/save';
import { offerUndo } from '@/state/undo';

async function showDrawn(books: readonly Book[], spineDrawn: boolean): Promise<void> {
  const revisions: Revision[] = [];
  for (const some of chunk(books, EDITS_PER_SAVE)) {
    const edits = some.map(({ id }): Edit => ({
      entity: 'book',
      entityId: id,
      set: { spineDrawn },
    }));
    if (!(await save(() => edits, revisions))) break;
  }
  offerUndo(i18n.t('common:edited'), revisions);
}

async function removeSpine(entityId: string): Promise<void> {
  const revisions: Revision[] = [];
  const undoSideEffect = await prepareCoverUndo(spineKeyOf(entityId));
  const set = { spineShape: null, spineUrl: null, spineColor: null };
  await dropWaitingCover(spineKeyOf(entityId));
  if (await save(() => [{ entity: 'book', entityId, set }], revisions)) {
    offerUndo(i18n.t('shelf:spines.removed'), revisions, { undoSideEffect });
  } else await undoSideEffect();
}

/** The choice between real and drawn spines for these books. One book's picture can also go. */
export function useSpineItems(books: readonly Book[]): MenuItem[] {
  const { t } = useTranslation('shelf');
  const isLocked = useIsLocked();
  const photographed = books.filter(({ id, spineShape }) => spineShape && !isLocked(id));
  const [first] = photographed;
  if (!first) return [];
  const showsReal = photographed.some(({ spineDrawn }) => !spineDrawn);
  const choice: MenuItem = {
    icon: showsReal ? Paintbrush : ImageIcon,
    label: t(showsReal ? 'spines.drawn' : 'spines.real', { count: books.length }),
    onPress: () => showDrawn(photographed, showsReal),
  };
  const remove: MenuItem = {
    icon: ImageOff,
    label: t('spines.remove'),
    onPress: () => removeSpine(first.id),
  };
  return books.length === 1 ? [choice, remove] : [choice];
}
