import type { LibrarianKind } from '@rafta/types/endpoints/librarian';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { usesLeft } from './QuotaCard';
import { useLibrarian } from './useLibrarian';

export function LibrarianTopBar({ kind }: { kind: LibrarianKind }): ReactElement {
  const { t } = useTranslation('librarian');
  const { goBack } = useNavigation();
  const { data: status } = useLibrarian();
  const meta = status?.recipient ? usesLeft(t, status) : undefined;
  return <TopBar title={t(`${kind}.title`)} meta={meta} onBack={goBack} />;
}
