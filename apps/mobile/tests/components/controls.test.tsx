import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Field } from '@/components/forms/Field';
import { Meta } from '@/components/text/Meta';
import { ProgressBar } from '@/components/display/Progress';
import { Stars } from '@/components/controls/Stars';
import { Stepper } from '@/components/controls/Stepper';
import { i18n } from '@/i18n';

jest.setTimeout(60_000);

test('metadata takes the capitals of the language and leaves out empty parts', async () => {
  await i18n.changeLanguage('tr');
  render(<Meta parts={['bitti', null, '', 0, 'ışık']} />);
  expect(screen.getByText('BİTTİ · 0 · IŞIK')).toBeTruthy();
  await act(() => i18n.changeLanguage('en'));
  expect(screen.getByText('BITTI · 0 · IŞIK')).toBeTruthy();
});

test('a field counts text past its limit and keeps it', async () => {
  function Note() {
    const [text, setText] = useState('');
    return <Field label="Note" multiline limit={5} value={text} onChangeText={setText} />;
  }
  render(<Note />);
  await userEvent.type(screen.getByLabelText('Note'), 'too long');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('too long');
  expect(screen.getByText('8/5')).toBeTruthy();
});

test('a stepper stays within its bounds', () => {
  const onChange = jest.fn();
  render(<Stepper label="Shelves" value={1} min={1} max={4} step={5} onChange={onChange} />);
  expect(screen.getByLabelText('Decrease: Shelves')).toBeDisabled();
  fireEvent.press(screen.getByLabelText('Increase: Shelves'));
  expect(onChange.mock.calls).toEqual([[4]]);
});

test('pressing the chosen star clears the rating', () => {
  const onChange = jest.fn();
  render(<Stars value={3} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('5 of 5 stars'));
  fireEvent.press(screen.getByRole('radio', { checked: true }));
  expect(onChange.mock.calls).toEqual([[5], [null]]);
});

test.each([
  [0.424, 42],
  [1.5, 100],
  [-1, 0],
  [NaN, 0],
])('progress of %d reads as %d percent', (value, now) => {
  render(<ProgressBar label="Read" value={value} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
});
