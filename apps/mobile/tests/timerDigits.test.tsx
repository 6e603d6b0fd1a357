import { act, render, screen } from '@testing-library/react-native';
import { TimerDigits } from '@/features/reading/timer/TimerDigits';

test('a tick draws only the digits, which are right even after the app has slept', async () => {
  jest.useFakeTimers();
  const timer = { stretches: [], runningSince: Date.now() };
  const Around = jest.fn(() => <TimerDigits timer={timer} />);
  render(<Around />);

  await act(() => jest.advanceTimersByTime(61_000));
  expect(screen.getByText('01:01')).toBeTruthy();
  jest.setSystemTime(Date.now() + 3_600_000);
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('1:01:02')).toBeTruthy();
  expect(Around).toHaveBeenCalledTimes(1);
});
