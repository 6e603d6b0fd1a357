import { isWebLink, type Wish } from '@rafta/logic/add';
import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import { showToast } from '@/state/toasts';

/** The way to open a wish's page. There is none for any link but http and https. */
export function shopOpener({ url }: Pick<Wish, 'url'>): (() => void) | undefined {
  if (!isWebLink(url)) return undefined;
  return () =>
    void Linking.openURL(url).catch(() =>
      showToast(i18n.t('wishes:openFailed'), { tone: 'danger' }),
    );
}
