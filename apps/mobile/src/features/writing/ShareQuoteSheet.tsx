import type { Passage } from '@rafta/logic/writing';
import { PAGE_TONE_NAMES } from '@rafta/tokens';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Segmented } from '@/components/controls/Segmented';
import { Sheet } from '@/components/sheets/Sheet';
import { useBusy } from '@/components/controls/useBusy';
import { sharePicture } from '@/device/shareSheet';
import { showToast } from '@/state/toasts';
import { makeStyles } from '@/theme';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { QuotePicture, type QuoteLook } from './QuotePicture';

export function ShareQuoteSheet({
  quote,
  book,
  ...sheet
}: BookSheetProps & { quote: Passage }): ReactElement {
  const { t } = useTranslation(['writing', 'common']);
  const styles = useStyles();
  const picture = useRef<View>(null);
  const [look, setLook] = useState<QuoteLook>('cover');
  const [busy, share] = useBusy(async () => {
    try {
      if (picture.current) await sharePicture(picture.current, t('share.fileName'));
    } catch {
      showToast(t('share.failed'), { tone: 'danger' });
    }
  });
  const looks = [
    { value: 'cover' as const, label: t('share.cover') },
    ...PAGE_TONE_NAMES.map((value) => ({ value, label: t(`common:tone.${value}`) })),
  ];
  return (
    <Sheet
      {...sheet}
      title={t('share.action')}
      footer={<Button icon={Share} label={t('common:share')} loading={busy} onPress={share} />}
    >
      <Segmented label={t('share.look')} options={looks} value={look} onChange={setLook} />
      <View style={styles.frame}>
        <QuotePicture ref={picture} quote={quote} book={book} look={look} />
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  frame: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    borderWidth: size.border,
    borderColor: colors.border,
  },
}));
