import { useIsFocused } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ReadingSounds } from '@/features/sounds/players';
import { SoundChips } from '@/features/sounds/SoundChips';
import { TimerBookPicker } from '@/features/reading/timer/TimerBookPicker';
import { TimerControls } from '@/features/reading/timer/TimerControls';
import { TimerFace } from '@/features/reading/timer/TimerFace';
import { askToStop } from '@/features/reading/timer/timing';
import type { ScreenProps } from '@/lib/navigation';
import { useTimer } from '@/state/timer';

interface Params {
  /** Asks for the page at once, as the lock screen's button does. */
  stop?: string;
}

export function TimerScreen({ navigation, route }: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('timer');
  const { timer, loaded } = useTimer();
  const inFront = useIsFocused();
  const [picking, setPicking] = useState(false);
  // A timer that has ended stays in view while the screen leaves.
  const [shown, setShown] = useState(timer);
  if (timer && timer !== shown) setShown(timer);
  const hasEnded = shown !== null && timer === null;
  const stop = route.params?.stop;

  useEffect(() => {
    if (!stop || !loaded) return;
    navigation.setParams({ stop: undefined });
    void askToStop();
  }, [stop, loaded, navigation]);
  useEffect(() => {
    if (hasEnded && inFront) navigation.goBack();
  }, [hasEnded, inFront, navigation]);

  return (
    <Screen
      width="form"
      header={<TopBar title={t('title')} onClose={navigation.goBack} />}
      footer={shown && <TimerControls timer={shown} />}
    >
      {shown && <TimerFace timer={shown} />}
      {shown && <SoundChips />}
      {shown && <ReadingSounds />}
      {loaded && !shown && (
        <EmptyState
          icon={Timer}
          title={t('idle.title')}
          message={t('idle.message')}
          action={{ label: t('idle.action'), onPress: () => setPicking(true) }}
        />
      )}
      <TimerBookPicker visible={picking} onClose={() => setPicking(false)} />
    </Screen>
  );
}
