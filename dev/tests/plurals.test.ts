import { flattenObject, mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';
import * as errors from '@/i18n/errors/areas';
import * as shared from '@/i18n/strings';
import * as namespaces from '@/startup/namespaces';

const english: Record<string, string> = flattenObject({
  ...mapValues({ ...shared, ...namespaces }, ({ en }) => en),
  errors: mapValues({ ...errors }, ({ en }) => en),
});
const texts = Object.entries(english);

const NUMBER = String.raw`\{\{(?:\w+, number|count|days|hours|minutes|pages|total)\}\}`;
const NO_NOUN = String.raw`(?!(?:is|was|has|as|its|this|less|stays|needs|goes|of|to|in|on|and)\b)`;
/** A number, at most one adjective, and a word in the plural. */
const COUNTS_A_PLURAL = new RegExp(
  String.raw`${NUMBER}\s(?:(?:more|new|other|unread)\s)?${NO_NOUN}[a-z]+s\b`,
  'i',
);

/** Their number is always above one. */
const FIXED_NUMBERS = [
  'bookForm.add.full',
  'browse.section.pages',
  'circles.create.invalid',
  'circles.join.invalid',
  'community.stats.dash',
  'community.stats.fewText',
  'detail.locked.message',
  'detail.remove.alone',
  'detail.remove.together',
  'importing.plan.fullTitle',
  'library.remove.comeBack',
  'loans.form.needsName',
  'names.suggestions.spellings',
  'reading.weeks.title',
  'report.tooLong',
  'selection.remove.alone',
  'selection.remove.together',
  'signIn.code.text',
  'upNext.full',
];

it('gives every counted text both forms', () => {
  const counted = texts.map(([key]) => key).filter((key) => /_(one|other)$/.test(key));
  const missing = counted
    .flatMap((key) => ['_one', '_other'].map((form) => key.replace(/_(one|other)$/, form)))
    .filter((key) => !(key in english));
  expect(missing).toEqual([]);
});

it('never writes a plural after a number that can be one', () => {
  expect(['{{count}} books', '{{total, number}} more pages']).toEqual([
    expect.stringMatching(COUNTS_A_PLURAL),
    expect.stringMatching(COUNTS_A_PLURAL),
  ]);
  const wrong = texts.filter(([key, text]) => {
    // This form is never chosen for a `count` of one, but says nothing of the text's other numbers.
    const open = key.endsWith('_other') ? text.replaceAll(/\{\{count.*?\}\}/g, '') : text;
    return COUNTS_A_PLURAL.test(open) && !FIXED_NUMBERS.includes(key);
  });
  expect(Object.fromEntries(wrong)).toEqual({});
});
