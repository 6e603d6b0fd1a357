import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabbedTopBar } from './TabbedTopBar';
import { ADD_TABS, type AddFlow } from './useAddFlow';

export function AddHeader({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['add', 'book']);
  return (
    <TabbedTopBar
      title={t('book:add')}
      label={t('ways')}
      options={ADD_TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
      value={flow.tab}
      onChange={(tab) => flow.set({ tab })}
    />
  );
}
