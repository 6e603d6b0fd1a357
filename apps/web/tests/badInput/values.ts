import fc from 'fast-check';
import * as z from 'zod';

const oneOf = (values) => fc.constantFrom(...values);
export const mostly = (usual, rare, weight = 5) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });

// Without a colon, a dot or an at sign, no generated text can name another host.
const anyText = fc.string({ unit: 'binary' }).map((text) => text.replace(/[:.@]/g, ''));
const oddText = fc.oneof(
  anyText,
  oneOf([
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u0301\u0301\u0301',
    '\u202e\u200b',
    'a\r\nb',
    '📚📚📚',
  ]),
  oneOf(["'", '"', '\\', '%', '_', '*', '$1', '?', '(((', '<b>', '&#0;', '---', 'ﷺ'.repeat(20)]),
  oneOf(['__proto__', 'constructor', 'toString', 'null', 'NaN', '-1', '1e99', '9'.repeat(30)]),
  oneOf(['2027-02-30', '2027-01-01T24:00:00Z', '9999-12-31T23:59:59-23:59', 'İ'.repeat(1500)]),
);
const oddValue = fc.oneof(
  oddText,
  oneOf([undefined, null, true, false, 0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308]),
  oneOf([[], {}, [null], [[]], [{}], { toString: null }, JSON.parse('{"__proto__":{"id":1}}')]),
);

const BY_FORMAT = {
  date: ['2020-01-05', '0000-01-01', '9999-12-31'],
  'date-time': [
    '2020-01-05T10:00:00+03:00',
    '2100-01-01T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
  ],
};
const WORDS = ['Huzur', 'Işık', 'tr', 'TRY', '#aabbcc', '2014', '000000', '9789754180084'];

function textFor({ format, pattern = '', maxLength = 1000 }, { id }) {
  if (format === 'uuid') return oneOf(id);
  if (BY_FORMAT[format]) return oneOf(BY_FORMAT[format]);
  const fitting = WORDS.filter((word) => new RegExp(pattern).test(word));
  const longest = fc.string({ unit: 'grapheme-composite', minLength: 50, maxLength: 50 });
  return mostly(
    oneOf(fitting.length > 0 ? fitting : WORDS),
    fc.oneof(
      oddText,
      longest.map((text) => ''.padEnd(maxLength, text.replace(/[:.@]/g, ''))),
    ),
  );
}

function follow(schema, known, name?) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => follow(choice, known, name)));
  if ('const' in schema || schema.enum) return oneOf(schema.enum ?? [schema.const]);
  const { type, properties = {}, required = [], minimum = 0, maximum = 2 ** 53 - 1 } = schema;
  switch (type) {
    case 'object': {
      const fields = Object.keys(properties).map((key) => [
        key,
        follow(properties[key], known, key),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: required });
    }
    case 'array':
      return fc.array(follow(schema.items, known), { minLength: schema.minItems, maxLength: 3 });
    case 'string':
      return known[name] ? oneOf(known[name]) : textFor(schema, known);
    case 'integer':
    case 'number':
      return oneOf([minimum, 1, maximum]);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return oddValue;
  }
}

/** Values that mostly fit the schema, at its edges. `known` gives real values by field name. */
export const plausible = (schema, known) =>
  follow(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), known);

function replaceAt(value, [step, ...steps], replacement) {
  const keys = typeof value === 'object' && value ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return replacement;
  const key = keys[step % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAt(value[key], steps, replacement);
  return copy;
}

/** Half of the time, one part at any depth is replaced by something that does not belong there. */
export function spoiled(values) {
  const steps = fc.array(fc.nat(99), { minLength: 1, maxLength: 6 });
  return fc.oneof(
    values,
    fc.tuple(values, steps, oddValue).map((parts) => replaceAt(...parts)),
  );
}
