import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import gestureModule from 'react-native-gesture-handler/lib/module/RNGestureHandlerModule';
import { InputBox } from '@/components/forms/InputBox';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { Sheet, SheetFrame } from '@/components/sheets/Sheet';
import { Toasts } from '@/components/feedback/Toasts';
import { DateTimeInput } from '@/device/DateTimeInput';
import { preloadComponents } from '@/lib/lazyComponent';
import { showToast } from '@/state/toasts';
import { Phone } from './Phone';

jest.useFakeTimers();
// React Native compiles each of its modules on first use, inside the first test.
jest.setTimeout(60_000);

const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const modals = () => screen.UNSAFE_queryAllByType(Modal).length;

function Pair({ first = false, second = false }) {
  return (
    <>
      <Sheet visible={first} onClose={jest.fn()} title={first ? 'First' : 'Forgotten'} />
      <Sheet visible={second} onClose={jest.fn()} title="Second" />
    </>
  );
}

test('a sheet that is closed before its code has loaded leaves no frame behind', async () => {
  render(<Pair first />, { wrapper: Phone });
  expect(modals()).toBe(0);
  screen.rerender(<Pair second />);
  await wait();
  expect(screen.getByText('Second')).toBeTruthy();
  expect(modals()).toBe(1);
});

test('a sheet opens only once the closing one has left', async () => {
  render(<Pair />, { wrapper: Phone });
  await act(() => preloadComponents([SheetFrame]));
  await wait();
  expect(modals()).toBe(0);

  screen.rerender(<Pair first />);
  screen.rerender(<Pair second />);
  expect(screen.getByText('First', { includeHiddenElements: true })).toBeTruthy();
  expect(modals()).toBe(1);

  await wait();
  expect(screen.getByText('Second')).toBeTruthy();
  expect(modals()).toBe(1);
});

test('a sheet steps aside for a newer one and then comes back', async () => {
  render(<Pair first />, { wrapper: Phone });
  await wait();
  screen.rerender(<Pair first second />);
  await wait();
  expect(screen.getByText('Second')).toBeTruthy();
  expect(modals()).toBe(1);

  screen.rerender(<Pair first />);
  await wait();
  expect(screen.getByText('First')).toBeTruthy();
});

test('a sheet removed while open does not hold up the next', async () => {
  render(<Pair key="gone" first />, { wrapper: Phone });
  await wait();
  screen.rerender(<Pair key="new" second />);
  await wait();
  expect(screen.getByText('Second')).toBeTruthy();
});

test('a double tap confirms once', async () => {
  const onConfirm = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  render(
    <ConfirmSheet
      visible
      onClose={jest.fn()}
      title="Sure?"
      confirmLabel="Yes"
      onConfirm={onConfirm}
    />,
    { wrapper: Phone },
  );
  await wait();
  fireEvent.press(screen.getByText('Yes'));
  fireEvent.press(screen.getByText('Yes'));
  await wait();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

describe('a prompt', () => {
  async function open() {
    const handlers = { onClose: jest.fn(), onSubmit: jest.fn() };
    render(
      <PromptSheet
        visible
        title="Rename"
        label="Name"
        initialValue="Salon"
        validate={(text) => (text ? undefined : 'Type a name')}
        {...handlers}
      />,
      { wrapper: Phone },
    );
    await wait();
    return handlers;
  }

  test('shows what is wrong, then submits the trimmed text', async () => {
    const { onSubmit } = await open();
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Type a name');

    fireEvent.changeText(screen.getByLabelText('Name'), ' Hol ');
    await press('Save');
    expect(onSubmit.mock.calls).toEqual([['Hol']]);
  });

  test('closes at once when nothing was typed', async () => {
    const { onClose } = await open();
    await press('Close');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before losing typed text', async () => {
    const { onClose } = await open();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Hol');
    await press('Close');
    await press('Keep editing');
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hol');

    await press('Close');
    await press('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a toast', () => {
  test('gets its full time when it replaces another', async () => {
    render(<Toasts />, { wrapper: Phone });
    act(() => showToast('Saved'));
    await wait(2000);
    act(() => showToast('Moved'));
    await wait(2000);
    expect(screen.getByRole('status')).toHaveTextContent('Moved');
    await wait(1000);
    expect(screen.queryByRole('status')).toBeNull();
  });

  test('shows once over an open sheet, and leaves when its action runs', async () => {
    const onPress = jest.fn();
    render(
      <>
        <Toasts />
        <Pair first />
      </>,
      { wrapper: Phone },
    );
    await wait();
    act(() => showToast('Moved', { action: { label: 'Undo', onPress } }));
    await press('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Moved')).toBeNull();
  });
});

test('the native side is told to let content, a long text and the date wheel scroll', async () => {
  const created = jest.spyOn(gestureModule, 'createGestureHandler');
  const related = jest.spyOn(gestureModule, 'configureRelations');
  render(
    <Sheet visible onClose={jest.fn()} title="Lend">
      <InputBox multiline />
      <DateTimeInput mode="date" label="Due" value="2027-01-07" onChange={jest.fn()}>
        {() => null}
      </DateTimeInput>
    </Sheet>,
    { wrapper: Phone },
  );
  await wait();
  await press('Due');
  await wait();

  const [, swipe] = created.mock.calls.findLast(([, , config]) => config.activeOffsetYEnd);
  const relations = new Map(related.mock.calls);
  const linkedBy = (relation) =>
    created.mock.calls
      .filter(([, tag]) => relations.get(tag)?.[relation].includes(swipe))
      .map(([kind]) => kind);
  expect(linkedBy('simultaneousHandlers')).toEqual(['NativeViewGestureHandler']);
  expect(linkedBy('blocksHandlers')).toEqual(['PanGestureHandler', 'PanGestureHandler']);
});
