import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';

export function LibrarianScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return <Screen header={<Header title={t('tabs.Librarian')} />} />;
}
