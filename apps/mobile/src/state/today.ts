import { instantAt, todayAt, type Today } from '@rafta/logic/dates';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { onForeground } from '@/device/foreground';
import { deviceTimeZone } from '@/device/locale';

const readClock = (): Today => todayAt(Date.now(), deviceTimeZone());

/** The reader's calendar day and time zone. The caller is drawn again at midnight and after travel. */
export const useToday = create<Today>(readClock);

export function currentToday(): Today {
  const today = readClock();
  if (!shallow(today, useToday.getState())) useToday.setState(today);
  return useToday.getState();
}

/** Keeps `useToday` current. Returns a function that stops it. */
export function watchToday(): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function refresh(): void {
    const { day, zone } = currentToday();
    clearTimeout(timeout);
    timeout = setTimeout(refresh, instantAt(day + 1, '00:00', zone) - Date.now());
  }
  refresh();
  const stop = onForeground(refresh);
  return () => {
    clearTimeout(timeout);
    stop();
  };
}
