import type { Book } from '@rafta/types';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { showError } from '@/state/showError';
import { useTheme } from '@/theme';
import { importPdf, rejectPdf } from './pdfFiles';

const ICONS = { none: FileText, missing: FileSearch, damaged: FileX, locked: FileLock };

interface Props {
  book: Book;
  reason: keyof typeof ICONS;
  /** The main action, where there is a better one than choosing another file. */
  children?: ReactNode;
}

export function PdfUnavailable({ book, reason, children }: Props): ReactElement {
  const { t } = useTranslation('pdf');
  const { size, space } = useTheme();
  const navigation = useNavigation();
  const hasFile = reason === 'damaged' || reason === 'locked';
  return (
    <Screen header={<TopBar title={book.title} onBack={navigation.goBack} />}>
      <EmptyState
        icon={ICONS[reason]}
        tone={reason === 'damaged' ? 'danger' : 'accent'}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      >
        <View style={{ width: '100%', maxWidth: size.message, gap: space.md }}>
          {children}
          <BusyButton
            variant={children ? 'muted' : 'solid'}
            label={t(hasFile ? 'chooseAnother' : 'choose')}
            onPress={() => importPdf(book.id, { keepPrevious: reason === 'locked' })}
          />
          {hasFile && (
            <Button
              variant="bare"
              label={t('remove.action')}
              onPress={() => rejectPdf(book.id).catch(showError)}
            />
          )}
        </View>
      </EmptyState>
    </Screen>
  );
}
