import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CheckByPhoto } from '@/features/add/check/CheckByPhoto';
import { CheckByScan } from '@/features/add/check/CheckByScan';
import { CheckBySearch } from '@/features/add/check/CheckBySearch';
import { TabbedTopBar } from '@/features/add/TabbedTopBar';

const TABS = ['scan', 'search', 'shelf'] as const;

export function OwnCheckScreen(): ReactElement {
  const { t } = useTranslation(['verdict', 'add']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('scan');
  const header = (
    <TabbedTopBar
      title={t('title')}
      label={t('ways')}
      options={TABS.map((value) => ({
        value,
        label: t(value === 'shelf' ? 'wholeShelf' : `add:tab.${value}`),
      }))}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <Screen header={header} scroll={tab !== 'search'} width="readable">
      {tab === 'scan' && <CheckByScan onSearchByTitle={() => setTab('search')} />}
      {tab === 'search' && <CheckBySearch />}
      {tab === 'shelf' && <CheckByPhoto />}
    </Screen>
  );
}
