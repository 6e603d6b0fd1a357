import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { useCanAddBook } from '@/entities/plan/useNeedsPro';
import { AddHeader } from '@/features/add/AddHeader';
import { ManualActions } from '@/features/add/ManualActions';
import { ManualTab } from '@/features/add/ManualTab';
import { SearchTab } from '@/features/add/search/SearchTab';
import { useAddFlow, type AddOptions } from '@/features/add/useAddFlow';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { FinishScanning } from '@/features/add/scan/FinishScanning';
import { ScanTab } from '@/features/add/scan/ScanTab';
import type { ScreenProps } from '@/lib/navigation';

const TABS = { search: SearchTab, scan: ScanTab, manual: ManualTab };

export function AddBookScreen({ route }: ScreenProps<AddOptions | undefined>): ReactElement {
  const flow = useAddFlow(route.params);
  const [openedWithoutRoom] = useState(!useCanAddBook());
  if (openedWithoutRoom) return <PaywallRedirect />;

  const Tab = TABS[flow.tab];
  const footers = {
    search: null,
    scan: flow.scans.length > 0 && <FinishScanning flow={flow} />,
    manual: <ManualActions flow={flow} />,
  };
  return (
    <Screen
      header={<AddHeader flow={flow} />}
      footer={footers[flow.tab]}
      scroll={flow.tab === 'manual'}
      width="readable"
    >
      <Tab flow={flow} />
    </Screen>
  );
}
