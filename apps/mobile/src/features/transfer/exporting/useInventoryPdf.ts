import type { OnStep } from '@rafta/formats/files';
import type { InventoryWords } from '@rafta/formats/printing';
import { takeInventory } from '@rafta/logic/collection';
import type { Library } from '@rafta/logic/sync';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { makePdf } from '@/device/sharePdf';
import { useDetailText } from '@/entities/book/useDetailText';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { shelfPath } from '@/entities/shelf/placeNames';
import { useLanguage } from '@/i18n';
import { formatPrice } from '@/i18n/formatPrice';
import { useFormat } from '@/i18n/useFormat';
import { createYielder } from '@/lib/scheduler';
import { currentToday } from '@/state/today';

type WriteInventory = (
  library: Library,
  signal: AbortSignal,
  onProgress: (share: number) => void,
) => Promise<Uint8Array>;

/** Gives up the thread between steps, and reports each whole percent once. */
function pacedBy(signal: AbortSignal, onProgress: (share: number) => void): OnStep {
  const pause = createYielder(signal);
  let reported = -1;
  return (progress = 0) => {
    const percent = Math.floor(progress * 100);
    if (percent > reported && !signal.aborted) onProgress((reported = percent) / 100);
    return pause();
  };
}

/** Gives a function that writes the inventory in the reader's language. */
export function useInventoryPdf(): WriteInventory {
  const { t } = useTranslation('exporting', { keyPrefix: 'pdf' });
  const { t: shelfWords } = useTranslation('shelf');
  const { t: ownerWords } = useTranslation('owners');
  const ownerName = useOwnerName();
  const language = useLanguage();
  const { formatDate, formatNumber } = useFormat();
  const detail = useDetailText();

  function wordsFor(notOwned: number): InventoryWords {
    const date = formatDate(currentToday().date);
    return {
      date,
      note: compact([t('note'), notOwned > 0 && t('notOwned', { count: notOwned })]).join(' '),
      footer: `${t('title')} · ${date}`,
      pageNumber: (page, pages) => t('pageNumber', { page, pages }),
      missingLetters: t('missingLetters'),
      labels: { ...t('labels', { returnObjects: true }), unplaced: shelfWords('unplaced') },
      number: formatNumber,
      money: ({ price, currency }) => formatPrice(price, currency, language),
      place: (location) => shelfPath(shelfWords, location),
      detail,
      translatedBy: (names) => t('translatedBy', { names }),
      lentTo: (name) => t('lentTo', { name }),
      ownedBy: (ownerId) => ownerWords('ownedBy', { name: ownerName(ownerId) }),
      sectionTotal: (name, { books, unpriced }) =>
        compact([
          t('sectionTotal', { name, count: books }),
          unpriced > 0 && t('unpriced', { count: unpriced }),
        ]).join(', '),
    };
  }

  return async (library, signal, onProgress) => {
    const onStep = pacedBy(signal, onProgress);
    const inventory = takeInventory(library);
    await onStep();
    return makePdf(t('title'), ({ inventoryPdf }, options) =>
      inventoryPdf(inventory, wordsFor(inventory.notOwned), options, onStep),
    );
  };
}
