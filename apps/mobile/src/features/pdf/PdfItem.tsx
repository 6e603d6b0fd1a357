import { savedPdfPage } from '@rafta/logic/pdf';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useBusy } from '@/components/controls/useBusy';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { useTheme } from '@/theme';
import type { BookPartProps } from '@/entities/book/bookPart';
import { importPdf, usePdfFile } from './pdfFiles';

export function PdfItem({ book: { id: bookId }, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('pdf');
  const { accent } = useTheme();
  const navigation = useNavigation();
  const file = usePdfFile(bookId);
  const page = useLibraryValue((library) => savedPdfPage(library, bookId));
  const isKnown = Boolean(file?.uri) || page !== undefined;
  const [busy, open] = useBusy(async () => {
    if (locked || isKnown || !file || (await importPdf(bookId)))
      navigation.navigate('Pdf', { bookId });
  });
  return (
    <SettingsItem
      icon={FileText}
      label={t(isKnown ? 'open' : 'add')}
      value={page === undefined ? undefined : t('page', { page })}
      trailing={busy && <ActivityIndicator aria-label={t('adding')} color={accent.text} />}
      onPress={open}
    />
  );
}
