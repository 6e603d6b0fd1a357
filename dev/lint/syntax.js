/** A rule that reports whatever matches a selector, with that selector's message. */
const forbid = (messages) => ({
  create: (context) =>
    Object.fromEntries(
      messages.map(([selector, message]) => [
        selector,
        (node) => context.report({ node, message }),
      ]),
    ),
});

const forbidAll = (message, selectors) => forbid([[selectors.join(', '), message]]);

/** Text that is the value of `parent`, directly or as a branch of a condition. */
const textIn = (parent, pattern) =>
  [parent, `${parent} > :matches(ConditionalExpression, LogicalExpression)`].flatMap((holder) => [
    `${holder} > Literal[raw=/^['"]/][value=${pattern}]`,
    `${holder} > TemplateLiteral > TemplateElement[value.raw=${pattern}]`,
  ]);

const textInProp = (name, pattern) => [
  ...textIn(`JSXAttribute[name.name=${name}]`, pattern),
  ...textIn(`JSXAttribute[name.name=${name}] > JSXExpressionContainer`, pattern),
];

const COLOR = String.raw`/(^|[\s:])#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})($|[\s;])|\b(rgb|hsl|oklch)a?\(/i`;
const COLOR_NAME = '/^(black|white|gr[ae]y|red|green|blue|yellow|orange|purple|pink|brown|gold)$/';
const COLOR_PROP = '/color$|^(fill|stroke)$/i';

const WORDS = '/[A-Za-zÀ-ÖØ-öø-ž]{2}/';
const WORDED_PROP =
  '/(^|-)label$|Label$|^(accessibilityHint|title|message|description|placeholder|hint|note|text|error|meta|parts)$/';

const drizzleImport = (names) =>
  `ImportDeclaration[source.value=/^drizzle-orm/] > ImportSpecifier[imported.name=${names}]`;
const method = (names) => `CallExpression[callee.property.name=${names}]`;
const rawSql = (pattern) =>
  `TaggedTemplateExpression[tag.name="sql"] TemplateElement[value.raw=${pattern}]`;

export const syntaxRules = {
  'no-color-literals': forbidAll('Colours live in packages/tokens.', [
    `Literal[raw=/^['"]/][value=${COLOR}]`,
    `TemplateElement[value.raw=${COLOR}]`,
    'CallExpression[callee.name="hsl"][arguments.0.type="Literal"]',
    `Property[key.name=${COLOR_PROP}] > Literal[raw=/^0x/]`,
    ...textIn(`Property[key.name=${COLOR_PROP}]`, COLOR_NAME),
    ...textInProp(COLOR_PROP, COLOR_NAME),
  ]),

  'no-untranslated-text': forbidAll('Words that readers see or hear live in i18n/strings.', [
    `JSXText[value=${WORDS}]`,
    ...textIn(':matches(JSXElement, JSXFragment) > JSXExpressionContainer', WORDS),
    ...textInProp(WORDED_PROP, WORDS),
    ...textIn(`JSXAttribute Property[key.name=${WORDED_PROP}]`, WORDS),
    ...textIn('CallExpression[callee.name="showToast"]', WORDS),
  ]),

  'portable-columns': forbid([
    [method('/^default(Now|Random)?$/'), 'SQLite ignores an SQL default. Use $defaultFn.'],
  ]),

  'portable-queries': forbid([
    [drizzleImport('"boolean"'), 'SQLite gives 0 and 1. Use the column type in db/columns.ts.'],
    [drizzleImport('/^(not)?i?like$/i'), 'The engines treat case in LIKE differently.'],
    [rawSql(String.raw`/\bi?like\b/i`), 'The engines treat case in LIKE differently.'],
    [rawSql(String.raw`/\bcount\(/i`), 'A raw count is a string on PostgreSQL. Use count().'],
    [
      `${rawSql(String.raw`/\x2f\s*$/`)}[tail=false]`,
      'The engines divide by a parameter differently. Divide in TypeScript.',
    ],
    [
      `${method('"for"')}[arguments.0.value=/update|share/], ${rawSql('/for update/i')}`,
      'SQLite has no FOR UPDATE. Lock a row by updating it.',
    ],
    [
      `${method('/^union(All)?$/')}[callee.object.name!="z"], ${drizzleImport('/^union(All)?$/')}`,
      'Drizzle’s union fails on SQLite.',
    ],
    [
      `${method('"offset"')}[callee.object.callee.property.name!="limit"]`,
      'SQLite needs .limit() before .offset().',
    ],
  ]),
};
