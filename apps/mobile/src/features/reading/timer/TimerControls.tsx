import type { ReadingTimer } from '@rafta/logic/reading';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { SideBySide } from '@/components/layout/SideBySide';
import { askToStop, usePauseAction } from './timing';

export function TimerControls({ timer }: { timer: ReadingTimer }): ReactElement {
  const { t } = useTranslation('timer');
  return (
    <SideBySide>
      <Button half variant="muted" {...usePauseAction(timer)} />
      <Button half icon={Square} label={t('stop')} onPress={askToStop} />
    </SideBySide>
  );
}
