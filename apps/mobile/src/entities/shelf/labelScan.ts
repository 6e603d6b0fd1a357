import { findLabelled, labelledShelfId } from '@rafta/logic/moving';
import { useTranslation } from 'react-i18next';
import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';
import { shelfPath } from './placeNames';

type OnShelf = (shelfId: string) => void;

/**
 * Acts on the first label among scanned codes, and says whether there was one. The label is opened,
 * unless `onDestination` takes it.
 */
export function useLabelReader(onDestination?: OnShelf): (codes: readonly string[]) => boolean {
  const { t } = useTranslation('labels');
  const { t: shelfWords } = useTranslation('shelf');
  const navigation = useNavigation();
  return (codes) => {
    const labelId = codes.map(labelledShelfId).find(Boolean);
    if (!labelId) return false;
    const found = findLabelled(currentLibrary(), labelId);
    haptics.tick();
    if (!onDestination) navigation.navigate('Label', { labelId });
    else if (typeof found === 'string') showToast(t(`${found}.title`), { tone: 'warning' });
    else {
      showToast(t('chosen', { name: shelfPath(shelfWords, found) }));
      onDestination(labelId);
    }
    return true;
  };
}

/** Held here, since a route's parameters cannot carry a function. */
let waiting: OnShelf | undefined;

function awaitLabel(onShelf: OnShelf): void {
  waiting = onShelf;
}

export function deliverLabel(shelfId: string): void {
  waiting?.(shelfId);
  waiting = undefined;
}

/** Opens the scanner, to choose a destination by its label. */
export function usePickByLabel(): (onShelf: OnShelf) => void {
  const navigation = useNavigation();
  return (onShelf) => {
    awaitLabel(onShelf);
    navigation.push('ScanLabel', { purpose: 'destination' });
  };
}
