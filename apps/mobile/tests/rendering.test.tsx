import { transformSync } from '@babel/core';
import { newId } from '@rafta/logic/ids';
import { act, render, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { sessionOf } from './phone/device';
import { i18n } from '@/i18n';
import { useFormat } from '@/i18n/useFormat';
import { useLibrary } from '@/state/records';
import { save } from '@/state/save';
import { beginSession, signOut } from '@/state/signIn';
import compilerOptions from '../react-compiler.json';

describe('useLibrary, under the React Compiler', () => {
  const add = (entity, set) => act(() => save(() => [{ entity, entityId: newId(), set }]));
  const countOf = jest.fn((library, entity) => `${library.count(entity)} of ${entity}`);
  const onRender = jest.fn();

  // It reads in a child, after the hook has returned.
  const Count = ({ library, entity }) => <Text>{countOf(library, entity)}</Text>;
  const Subscriber = ({ entity }) => <Count library={useLibrary()} entity={entity} />;
  const counting = (entity) => (
    <Profiler id="count" onRender={onRender}>
      <Subscriber entity={entity} />
    </Profiler>
  );

  beforeEach(async () => {
    jest.useFakeTimers();
    await beginSession(sessionOf(newId()));
    render(counting('book'));
    countOf.mockClear();
    onRender.mockClear();
  });
  afterEach(() => act(signOut));

  test('redraws for a kind that was read, and for no other', async () => {
    await add('room', { name: 'Salon' });
    expect(onRender).not.toHaveBeenCalled();
    screen.rerender(counting('book'));
    expect(countOf).not.toHaveBeenCalled();
    await add('book', { title: 'Kar' });
    expect(screen.getByText('1 of book')).toBeTruthy();
  });

  test('follows a kind that is first read later', async () => {
    await add('room', { name: 'Salon' });
    screen.rerender(counting('room'));
    expect(screen.getByText('1 of room')).toBeTruthy();
    await add('room', { name: 'Hol' });
    expect(screen.getByText('2 of room')).toBeTruthy();
    await add('book', { title: 'Kar' });
    screen.rerender(counting('book'));
    expect(screen.getByText('1 of book')).toBeTruthy();
  });

  test('shows nothing of an account that has closed', async () => {
    await add('book', { title: 'Kar' });
    await act(signOut);
    expect(screen.getByText('0 of book')).toBeTruthy();
  });
});

test('a formatted number follows the language', async () => {
  function Pages() {
    const { formatNumber } = useFormat();
    return <Text>{formatNumber(10_000)}</Text>;
  }
  render(<Pages />);
  expect(screen.getByText('10,000')).toBeTruthy();
  await act(() => i18n.changeLanguage('tr'));
  expect(screen.getByText('10.000')).toBeTruthy();
});

// A browser runs worklets as plain functions, so only a phone would show this fault.
test('the React Compiler keeps each worklet whole, with all that it calls', () => {
  const src = join(__dirname, '../src');
  const animated = readdirSync(src, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => [join(src, name), readFileSync(join(src, name), 'utf8')])
    .filter(([, code]) => /from 'react-native-(reanimated|gesture-handler|worklets)'/.test(code));

  /** For each worklet, how many functions are written inside it. */
  function worklets(filename, source, ...plugins) {
    const { code } = transformSync(source, {
      filename,
      configFile: false,
      envName: 'production',
      parserOpts: { plugins: ['typescript', ...(filename.endsWith('x') ? ['jsx'] : [])] },
      plugins: [...plugins, 'react-native-worklets/plugin'],
    });
    const bodies = code.match(/^\s*code: "function .*/gm) ?? [];
    return bodies.map((body) => body.match(/function|=>/g).length).sort();
  }

  const plain = animated.map(([name, code]) => [name, worklets(name, code)]);
  const compiler = ['babel-plugin-react-compiler', compilerOptions];
  expect(plain.flatMap(([, found]) => found).length).toBeGreaterThan(20);
  expect(animated.map(([name, code]) => [name, worklets(name, code, compiler)])).toEqual(plain);
});
