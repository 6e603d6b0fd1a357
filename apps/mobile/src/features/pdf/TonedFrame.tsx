import { pageTones } from '@rafta/tokens';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { PageTone } from '@/device/PageTone';
import { useSettings } from '@/state/settings';
import { ThemeProvider, useTheme } from '@/theme';
import { usePageTone } from './pageTone';

interface Props {
  top: ReactNode;
  bottom: ReactNode;
  /** Hidden bars keep their room, so that the page does not move. */
  barsHidden: boolean;
  children: ReactNode;
}

const setStatusBarOn = (ground: string): void =>
  StatusBar.setBarStyle(ground === 'dark' ? 'light-content' : 'dark-content');

/** Lays a page between two bars, all in the reader's chosen tone. */
export function TonedFrame({ top, bottom, barsHidden, children }: Props): ReactElement {
  const { tone } = usePageTone();
  const { accent } = useSettings();
  const { scheme } = useTheme();
  const inFront = useScreenFocused();

  useEffect(() => {
    if (!inFront) return;
    setStatusBarOn(tone);
    return () => setStatusBarOn(scheme);
  }, [inFront, scheme, tone]);

  const bar = barsHidden && ({ opacity: 0, pointerEvents: 'none' } as const);
  return (
    <ThemeProvider scheme={tone === 'dark' ? 'dark' : 'light'} accent={accent}>
      <SafeAreaView style={{ flex: 1, backgroundColor: pageTones[tone].page }}>
        <View style={bar}>{top}</View>
        <PageTone tone={tone}>{children}</PageTone>
        <View style={bar}>{bottom}</View>
      </SafeAreaView>
    </ThemeProvider>
  );
}
