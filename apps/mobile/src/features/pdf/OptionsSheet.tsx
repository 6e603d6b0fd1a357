import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { useNavigation } from '@/lib/navigation';
import { showError } from '@/state/showError';
import { importPdf, removePdf } from './pdfFiles';
import type { PdfSheetProps } from './usePdfPosition';
import { ToneSwatches } from './ToneSwatches';

export function OptionsSheet({
  book,
  position: { page },
  visible,
  onClose,
  children,
}: PropsWithChildren<PdfSheetProps>): ReactElement {
  const { t } = useTranslation('pdf');
  const navigation = useNavigation();
  const [next, setNext] = useState<'note' | 'replace' | 'remove'>();

  const closeThen = (choice: typeof next) => (): void => {
    setNext(choice);
    onClose();
  };

  // iOS shows no picker or modal screen while a sheet is still sliding away.
  function runNext(): void {
    if (next === 'remove') return;
    setNext(undefined);
    if (next === 'replace') void importPdf(book.id, { keepPrevious: true });
    if (next === 'note')
      navigation.navigate('EditPassage', { entity: 'note', bookId: book.id, page });
  }

  return (
    <>
      <Sheet visible={visible} onClose={onClose} onHidden={runNext} title={t('options')}>
        <ToneSwatches />
        {children}
        <SettingsGroup>
          <SettingsItem icon={NotebookPen} label={t('note')} onPress={closeThen('note')} />
          <SettingsItem icon={FileUp} label={t('chooseAnother')} onPress={closeThen('replace')} />
          <SettingsItem
            icon={Trash}
            tone="danger"
            label={t('remove.action')}
            onPress={closeThen('remove')}
          />
        </SettingsGroup>
      </Sheet>
      <ConfirmSheet
        destructive
        visible={next === 'remove'}
        onClose={() => setNext(undefined)}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        onConfirm={() => removePdf(book.id).then(navigation.goBack, showError)}
      />
    </>
  );
}
