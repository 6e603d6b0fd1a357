import { isTimerSaved } from '@rafta/logic/reading';
import { useEffect, type ReactElement } from 'react';
import { currentLibrary, useLoaded } from '@/state/records';
import { dropTimer, useTimer } from '@/state/timer';
import { watchToday } from '@/state/today';
import { StopSheet } from './timer/StopSheet';
import { useStopping } from './timer/timing';
import { endFinishing } from '@/entities/book/finishing';
import { useStatusQuestion } from '@/entities/book/statusQuestion';
import { FinishSheets } from './reads/FinishSheets';
import { StatusQuestionSheet } from './reads/StatusQuestionSheet';
import { watchPages } from './reconcilePages';
import { watchReminder } from './reminder';

/** The app may have died between storing a timer's session and clearing the timer. */
function useSavedTimerCleanup(): void {
  const sessionsLoaded = useLoaded();
  const ready = useTimer(({ loaded }) => loaded) && sessionsLoaded;
  useEffect(() => {
    const { timer } = useTimer.getState();
    if (ready && timer && isTimerSaved(currentLibrary(), timer)) void dropTimer();
  }, [ready]);
}

/** On signing out, so that the next reader does not see them. */
function closeSheets(): void {
  useStopping.setState({ stopping: undefined, visible: false });
  useStatusQuestion.setState({ asked: undefined, visible: false });
  endFinishing();
}

export function ReadingWork(): ReactElement {
  useEffect(() => watchToday(), []);
  useEffect(() => watchReminder(), []);
  useEffect(() => watchPages(), []);
  useEffect(() => closeSheets, []);
  useSavedTimerCleanup();

  return (
    <>
      <StopSheet />
      <FinishSheets />
      <StatusQuestionSheet />
    </>
  );
}
