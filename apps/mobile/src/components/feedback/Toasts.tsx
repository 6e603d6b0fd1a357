import { useEffect, useId, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { useToast } from '@/state/toasts';
import { makeStyles } from '@/theme';
import { ToastPill } from './ToastPill';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the current toast. The app has one and so has each open sheet; the topmost draws it. */
export function Toasts(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const toast = useToast((state) => (topmost ? state.toast : null));

  const region = (
    <View role="log" style={[styles.region, { top }]}>
      {toast && <ToastPill key={toast.id} toast={toast} />}
    </View>
  );
  if (Platform.OS !== 'ios') return region;
  // On iOS a modal screen lies above the app's root view.
  return (
    toast && (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        {region}
      </FullWindowOverlay>
    )
  );
}

const useStyles = makeStyles(({ space }) => ({
  region: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
