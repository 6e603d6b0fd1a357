import { expect, test } from 'vitest';
import { shorten } from '../src/text';

test.each([
  ['Tutunamayanlar', 'Tutunamayanlar'],
  ['Kürk Mantolu Madonna', 'Kürk Mantolu…'],
  ['Sapiens: Hayvanlardan Tanrılara', 'Sapiens…'],
  ['Bir Çekoslovakyalının Günlüğü', 'Bir Çekoslova…'],
  ['📚'.repeat(15), `${'📚'.repeat(13)}…`],
])('“%s” fits fourteen characters as “%s”', (text, shortened) => {
  expect(shorten(text, 14)).toBe(shortened);
});
