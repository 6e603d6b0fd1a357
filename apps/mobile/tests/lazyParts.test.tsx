import 'react-native-gesture-handler/jestSetup';
import { render, screen, waitFor } from '@testing-library/react-native';
import { BarChart } from '@/components/display/Charts';
import { canDraw3D } from '@/device/graphics';
import { lazyScreen } from '@/navigation/screenTable';
import { RoomWalkScreen } from '@/screens/room/RoomWalkScreen';
import { Phone } from './components/Phone';

jest.mock('react-native-gifted-charts', () => {
  throw new Error('404');
});
jest.mock('@/device/graphics', () => ({ canDraw3D: jest.fn() }));
jest.mock('@/features/sounds/players', () => ({}));
jest.mock('@/lib/navigation', () => ({ useNavigation: () => ({ goBack() {}, getState() {} }) }));
jest.mock('@/state/plan', () => ({ useEntitlement: (select) => select({ plan: 'pro' }) }));
jest.mock('@/state/records', () => ({ useRow: () => ({ name: 'Salon' }) }));

jest.useFakeTimers();
jest.spyOn(console, 'error').mockImplementation(() => {});
const logged = jest.spyOn(console, 'warn').mockImplementation(() => {});
const failure = new Error('404');

test('a chart whose code does not load says so', async () => {
  render(<BarChart data={[]} />, { wrapper: Phone });
  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
});

test('so does a screen, which logs the cause and offers a way out', async () => {
  const Lazy = lazyScreen(() => Promise.reject(failure), 'ImportScreen');
  render(<Lazy />, { wrapper: Phone });
  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(logged).toHaveBeenCalledWith(failure);
});

test.each([
  ['unsupported', () => Promise.resolve(false)],
  ['failed', () => Promise.reject(failure)],
])('the 3D room gives "%s" as its own reason', async (notice, probe) => {
  jest.mocked(canDraw3D).mockImplementation(probe);
  const popTo = jest.fn();
  render(<RoomWalkScreen navigation={{ popTo }} route={{ params: { roomId: 'salon' } }} />, {
    wrapper: Phone,
  });
  await waitFor(() =>
    expect(popTo.mock.calls).toEqual([['RoomView', { roomId: 'salon', notice }]]),
  );
});
