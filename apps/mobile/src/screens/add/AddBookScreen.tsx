import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { AddHeader } from '@/features/add/AddHeader';
import { ManualActions } from '@/features/add/ManualActions';
import { ManualTab } from '@/features/add/ManualTab';
import { SearchTab } from '@/features/add/search/SearchTab';
import { useAdding, type AddOptions } from '@/features/add/useAdding';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { FinishScanning } from '@/features/add/scan/FinishScanning';
import { ScanTab } from '@/features/add/scan/ScanTab';
import type { ScreenProps } from '@/lib/navigation';

const TABS = { search: SearchTab, scan: ScanTab, manual: ManualTab };

export function AddBookScreen({ route }: ScreenProps<AddOptions | undefined>): ReactElement {
  const adding = useAdding(route.params);
  const [openedWithoutRoom] = useState(adding.needsPro);
  if (openedWithoutRoom) return <PaywallRedirect />;

  const Tab = TABS[adding.tab];
  const footers = {
    search: null,
    scan: adding.scannedIds.length > 0 && <FinishScanning adding={adding} />,
    manual: <ManualActions adding={adding} />,
  };
  return (
    <Screen
      header={<AddHeader adding={adding} />}
      footer={footers[adding.tab]}
      scroll={adding.tab === 'manual'}
      width="readable"
    >
      <Tab adding={adding} />
    </Screen>
  );
}
