import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useBusy } from '@/components/controls/useBusy';
import { RefreshControl } from '@/device/RefreshControl';
import { syncNow } from '@/state/syncStatus';
import { useTheme } from '@/theme';
import { refreshPeople } from './peopleQueries';

/** The `refreshControl` of a list from the server. The list supplies the props. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
  const { accent, colors } = useTheme();
  const [refreshing, refresh] = useBusy(() => Promise.all([refreshPeople(), syncNow()]));
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={accent.text}
      colors={[accent.text]}
      progressBackgroundColor={colors.muted}
    />
  );
}
